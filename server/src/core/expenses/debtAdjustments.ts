import { randomUUID } from 'node:crypto';
import {
  areDebtsSimplified,
  haveSameEffect,
  haveSameParties,
} from '@ghatline/domain/expenses/transfers';
import type {
  SettlementRecord,
  SettlementRepository,
} from '../../ports/repositories/SettlementRepository';

/** Offsets an unplanned payment against its riders' own debt, so that no other debt changes. */
export async function deductPayment(
  settlements: SettlementRepository,
  rideId: string,
  payment: SettlementRecord,
): Promise<void> {
  await settlements.saveDebtSnapshot(rideId, payment.id);
  const debt = (await settlements.listSettlements(rideId)).find(
    (other) => !other.paid && haveSameParties(other, payment),
  );
  if (!debt) return;
  const amountMinor = debt.amountMinor - payment.amountMinor;
  if (amountMinor > 0) await settlements.upsertSettlement(rideId, { ...debt, amountMinor });
  else await settlements.deleteSettlement(rideId, debt.id);
}

/**
 * Restores the debts from before an unplanned payment. If balances have changed since, its amount is
 * owed again between its riders, unless fewer transfers would do: `reconcileLedger` then finds them.
 */
export async function revertPayment(
  settlements: SettlementRepository,
  rideId: string,
  payment: SettlementRecord,
): Promise<void> {
  const debts = (await settlements.listSettlements(rideId)).filter(({ paid }) => !paid);
  const snapshot = await settlements.findDebtSnapshot(rideId, payment.id);
  const debt = debts.find((other) => haveSameParties(other, payment));
  if (snapshot && haveSameEffect(snapshot, [...debts, payment])) {
    await settlements.restoreDebtSnapshot(rideId, payment.id);
  } else if (debt) {
    const amountMinor = debt.amountMinor + payment.amountMinor;
    await settlements.upsertSettlement(rideId, { ...debt, amountMinor });
  } else if (areDebtsSimplified([...debts, payment])) {
    // A recorded payment keeps its own row, by which a retry of its request is recognised.
    const id = snapshot ? randomUUID() : payment.id;
    await settlements.upsertSettlement(rideId, { ...payment, id, isPlanned: true });
  }
}
