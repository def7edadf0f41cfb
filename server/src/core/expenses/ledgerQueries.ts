import { isLedgerMember } from '@ghatline/domain/expenses/policy';
import type { Expense, LedgerEntry } from '@ghatline/domain/expenses/schemas';
import { createShareDecoder } from '@ghatline/domain/expenses/shares';
import type { UseCase } from '../common/UseCase';
import { getLedgerContext, type LedgerContext, lockLedgerContext } from './ledgerAccess';

export function decodeExpense({ rideId, riders }: LedgerContext, entry: LedgerEntry): Expense {
  return {
    ...entry,
    rideId,
    currency: 'INR',
    split: entry.customSharesMinor ? 'custom' : 'equal',
    shares: createShareDecoder(riders)(entry),
    isDeleted: entry.amountMinor === 0,
  };
}

export const listExpenses: UseCase<'listExpenses'> = async ({ database }, input, { userId }) => {
  // The riders are read last, so that they include everyone whom the page names.
  const { items, nextCursor } = await database.expenses.listEntryPage(input.rideId, input);
  const context = await getLedgerContext(database, input.rideId, userId);
  return { items: items.map((entry) => decodeExpense(context, entry)), nextCursor };
};

/** Reads under the ride's lock, so that the riders, expenses and settlements agree. */
export const getLedger: UseCase<'getLedger'> = ({ database }, { rideId }, { userId }) =>
  database.runInTransaction(async (transaction) => {
    const context = await lockLedgerContext(transaction, rideId, userId);
    const entries = await transaction.expenses.listEntries(rideId);
    const settlements = await transaction.settlements.listSettlements(rideId);
    const writerIds = new Set(entries.flatMap(({ authorId, editorId }) => [authorId, editorId]));
    const riders = context.riders.filter(
      (rider) => isLedgerMember(rider) || writerIds.has(rider.userId),
    );
    return { ...context, riders, entries, settlements };
  });

export const listSettlements: UseCase<'listSettlements'> = ({ database }, { rideId }, caller) =>
  database.runInTransaction(async (transaction) => {
    const { riders } = await lockLedgerContext(transaction, rideId, caller.userId);
    return {
      items: await transaction.settlements.listSettlements(rideId),
      balances: riders
        .filter(isLedgerMember)
        .map(({ userId, balanceMinor }) => ({ userId, amountMinor: balanceMinor ?? 0 })),
    };
  });

export const listOwnBalances: UseCase<'listOwnBalances'> = ({ database }, page, { userId }) =>
  database.expenses.listOwnBalances(userId, page);
