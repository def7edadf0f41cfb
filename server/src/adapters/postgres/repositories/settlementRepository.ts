import type { Transfer } from '@ghatline/domain/expenses/schemas';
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

    async saveDebtSnapshot(rideId, paymentId) {
      await db.submitStatement(sql`
        UPDATE settlements SET debt_snapshot = (
          SELECT coalesce(json_agg(json_build_object(
            'id', id, 'fromUserId', from_user_id, 'toUserId', to_user_id,
            'amountMinor', amount_minor, 'sortOrder', sort_order)), '[]')
          FROM settlements WHERE ride_id = ${rideId} AND is_planned AND NOT paid)
        WHERE ride_id = ${rideId} AND id = ${paymentId}`);
    },

    async findDebtSnapshot(rideId, paymentId) {
      const row = await db.queryOptionalRow<{ debtSnapshot: Transfer[] | null }>(sql`
        SELECT debt_snapshot FROM settlements WHERE ride_id = ${rideId} AND id = ${paymentId}`);
      return row?.debtSnapshot ?? null;
    },

    async restoreDebtSnapshot(rideId, paymentId) {
      await db.submitStatement(sql`
        DELETE FROM settlements WHERE ride_id = ${rideId} AND is_planned AND NOT paid`);
      // A debt that has become a payment since the snapshot stays a payment.
      await db.submitStatement(sql`
        INSERT INTO settlements (ride_id, sort_order, ${COLUMNS}) OVERRIDING SYSTEM VALUE
        SELECT payment.ride_id, debt.*, false, true
        FROM settlements AS payment, json_to_recordset(payment.debt_snapshot) AS debt (
          "sortOrder" bigint, id uuid, "fromUserId" uuid, "toUserId" uuid, "amountMinor" bigint)
        WHERE payment.ride_id = ${rideId} AND payment.id = ${paymentId}
        ON CONFLICT DO NOTHING`);
    },
  };
}
