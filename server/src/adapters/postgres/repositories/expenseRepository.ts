import type { LedgerEntry, LedgerRider, OwnBalance } from '@ghatline/domain/expenses/schemas';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import type { ExpenseRepository } from '../../../ports/repositories/ExpenseRepository';
import { createBatchQuery } from '../batchQuery';
import { buildAssignments, buildInsertion } from '../fragments';
import { queryPage, timeAndIdKeySchema } from '../paging';
import type { QueryRunner } from '../queryRunner';

const ENTRY_COLUMNS = sql`id, description, amount_minor, payer_id, participant_ranges,
  custom_shares_minor, author_id, editor_id, created_at, updated_at`;

function buildEntryQuery(rideId: string, lastKey?: [string, string]): Sql {
  return sql`
    SELECT ${ENTRY_COLUMNS} FROM expenses WHERE ride_id = ${rideId} AND NOT is_deleted
      ${lastKey ? sql`AND (created_at, id) < (${join(lastKey)})` : empty}
    ORDER BY created_at DESC, id DESC`;
}

export function createExpenseRepository(db: QueryRunner): ExpenseRepository {
  const findRiders = createBatchQuery<{ rideId: string }, { riders: LedgerRider[] | null }>(
    db,
    sql`"rideId" uuid`,
    sql`
      SELECT json_agg(rider) AS riders FROM (
        SELECT user_id AS "userId", name, photo_url AS "photoUrl", status = 'joined' AS "isJoined",
          participant_number AS "participantNumber", is_absent AS "isAbsent",
          balance_minor AS "balanceMinor"
        FROM ride_participants JOIN users ON users.id = user_id
        WHERE ride_id = key."rideId" ORDER BY participant_number) AS rider`,
  );

  return {
    listRiders: async (rideId) => (await findRiders({ rideId }))?.riders ?? [],

    listEntries: (rideId) => db.queryRows(buildEntryQuery(rideId)),

    listEntryPage(rideId, page) {
      return queryPage(db, page, {
        keySchema: timeAndIdKeySchema,
        getKey: (entry: LedgerEntry): [string, string] => [entry.createdAt, entry.id],
        buildStatement: (lastKey) => buildEntryQuery(rideId, lastKey),
      });
    },

    findExpense(rideId, expenseId) {
      return db.queryOptionalRow(sql`
        SELECT ${ENTRY_COLUMNS}, future_write_at FROM expenses
        WHERE ride_id = ${rideId} AND id = ${expenseId}`);
    },

    countExpenses(rideId) {
      return db.queryRow(sql`
        SELECT count(*) FILTER (WHERE NOT is_deleted) AS active_count,
          count(*) FILTER (WHERE is_deleted) AS deleted_count
        FROM expenses WHERE ride_id = ${rideId}`);
    },

    async upsertExpense(rideId, { id, participantRanges, customSharesMinor, ...fields }) {
      const values = {
        ...fields,
        participantRanges: JSON.stringify(participantRanges),
        customSharesMinor: customSharesMinor && JSON.stringify(customSharesMinor),
      };
      await db.submitStatement(sql`
        INSERT INTO expenses ${buildInsertion({ rideId, id, ...values })}
        ON CONFLICT (ride_id, id) DO UPDATE SET ${buildAssignments(values)}`);
    },

    async updateTotals(rideId, totalMinor, balances) {
      const newBalance = sql`(${balances.map(({ amountMinor }) => amountMinor)}::bigint[])
        [array_position(${balances.map(({ userId }) => userId)}::uuid[], user_id)]`;
      await db.submitStatement(sql`
        WITH total AS (UPDATE rides SET expense_total_minor = ${totalMinor} WHERE id = ${rideId})
        UPDATE ride_participants SET balance_minor = ${newBalance}
        WHERE ride_id = ${rideId} AND balance_minor IS DISTINCT FROM ${newBalance}`);
    },

    listOwnBalances(userId, page) {
      return queryPage(db, page, {
        keySchema: timeAndIdKeySchema,
        getKey: (balance: OwnBalance) => [balance.startAt, balance.rideId],
        buildStatement: (lastKey) => sql`
          SELECT ride_id, title, start_at, balance_minor, status = 'joined' AS is_joined
          FROM ride_participants JOIN rides ON rides.id = ride_id
          WHERE user_id = ${userId}
            AND (balance_minor <> 0 OR balance_minor = 0 AND status <> 'joined')
            ${lastKey ? sql`AND (start_at, ride_id) < (${join(lastKey)})` : empty}
          ORDER BY start_at DESC, ride_id DESC`,
      });
    },
  };
}
