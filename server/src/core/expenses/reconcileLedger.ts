import { randomUUID } from 'node:crypto';
import { calculateBalances } from '@ghatline/domain/expenses/balances';
import { sumAmounts } from '@ghatline/domain/expenses/money';
import {
  calculateTransfers,
  doDebtsClearBalances,
  haveSameParties,
} from '@ghatline/domain/expenses/transfers';
import type { Transaction } from '../../ports/Database';
import { awaitInOrder } from '../common/awaitInOrder';
import type { LedgerContext } from './ledgerAccess';

/** Derives the total, the balances and the debts of a locked ride from its expenses and payments. */
export async function reconcileLedger(
  transaction: Transaction,
  { rideId, riders }: LedgerContext,
): Promise<void> {
  const [entries, settlements] = await awaitInOrder(
    transaction.expenses.listEntries(rideId),
    transaction.settlements.listSettlements(rideId),
  );
  const balances = calculateBalances({ riders, entries, settlements });
  await transaction.expenses.updateTotals(rideId, sumAmounts(entries), balances);

  const debts = settlements.filter(({ paid }) => !paid);
  if (!doDebtsClearBalances(debts, balances)) {
    // A pair of riders keeps its id, so that marking the old amount is answered with the new one.
    const newDebts = calculateTransfers(balances).map((transfer) => ({
      ...transfer,
      id: debts.find((debt) => haveSameParties(debt, transfer))?.id ?? randomUUID(),
    }));
    await transaction.settlements.replaceDebts(rideId, newDebts);
  }
  transaction.publishEvent({ type: 'expenses_changed', rideId });
}
