import sql from 'sql-template-tag';
import type { SettlementRepository } from '../../../ports/repositories/SettlementRepository';
import { buildAssignments, buildInsertion } from '../fragments';
import type { QueryRunner } from '../queryRunner';

const COLUMNS = sql`id, from_user_id, to_user_id, amount_minor, paid, is_planned`;

export function createSettlementRepository(db: QueryRunner): SettlementRepository {
  return {
    listSettlements(rideId) {
      return db.queryRows(sql`
        SELECT ${COLUMNS} FROM settlements WHERE ride_id = ${rideId} AND (paid OR is_planned)
        ORDER BY sort_order`);
    },

    findSettlement(rideId, settlementId) {
      return db.queryOptionalRow(sql`
        SELECT ${COLUMNS} FROM settlements WHERE ride_id = ${rideId} AND id = ${settlementId}`);
    },

    async upsertSettlement(rideId, { id, ...values }) {
      await db.submitStatement(sql`
        INSERT INTO settlements ${buildInsertion({ rideId, id, ...values })}
        ON CONFLICT (ride_id, id) DO UPDATE SET ${buildAssignments(values)}`);
    },

    async deleteSettlement(rideId, settlementId) {
      await db.submitStatement(sql`
        DELETE FROM settlements WHERE ride_id = ${rideId} AND id = ${settlementId}`);
    },

    async replaceDebts(rideId, debts) {
      const isPlanned = sql`ride_id = ${rideId} AND is_planned`;
      await db.submitStatement(sql`
        WITH payments AS (UPDATE settlements SET is_planned = false WHERE ${isPlanned} AND paid)
        DELETE FROM settlements WHERE ${isPlanned} AND NOT paid`);
      await db.submitStatement(sql`
        INSERT INTO settlements (ride_id, ${COLUMNS})
        SELECT ${rideId}, debt.*, false, true FROM json_to_recordset(${JSON.stringify(debts)})
          AS debt (id uuid, "fromUserId" uuid, "toUserId" uuid, "amountMinor" bigint)`);
    },
  };
}
