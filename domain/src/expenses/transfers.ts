import type { RiderAmount, Transfer } from './schemas';

/** Of equal balances the first is taken, so that every phone and the server agree. */
function findLargest(balances: RiderAmount[], sign: 1 | -1): RiderAmount | undefined {
  let largest: RiderAmount | undefined;
  for (const balance of balances) {
    if (sign * balance.amountMinor > sign * (largest?.amountMinor ?? 0)) largest = balance;
  }
  return largest;
}

/** The largest debtor pays the largest creditor, until every balance is zero. */
export function calculateTransfers(balances: readonly RiderAmount[]): Transfer[] {
  const remainders = balances.map((balance) => ({ ...balance }));
  const transfers: Transfer[] = [];
  for (;;) {
    const debtor = findLargest(remainders, -1);
    const creditor = findLargest(remainders, 1);
    if (!debtor || !creditor) return transfers;
    const amountMinor = Math.min(-debtor.amountMinor, creditor.amountMinor);
    transfers.push({ fromUserId: debtor.userId, toUserId: creditor.userId, amountMinor });
    debtor.amountMinor += amountMinor;
    creditor.amountMinor -= amountMinor;
  }
}

/** Whether paying `debts` would leave every balance at zero. While it would, they are kept. */
export function doDebtsClearBalances(
  debts: readonly Transfer[],
  balances: readonly RiderAmount[],
): boolean {
  const remainders = new Map(balances.map(({ userId, amountMinor }) => [userId, amountMinor]));
  for (const { fromUserId, toUserId, amountMinor } of debts) {
    remainders.set(fromUserId, (remainders.get(fromUserId) ?? 0) + amountMinor);
    remainders.set(toUserId, (remainders.get(toUserId) ?? 0) - amountMinor);
  }
  return [...remainders.values()].every((remainderMinor) => remainderMinor === 0);
}

/** Whether paying `first` and paying `second` would change every balance by the same amount. */
export function haveSameEffect(first: readonly Transfer[], second: readonly Transfer[]): boolean {
  const refunds = second.map((transfer) => ({ ...transfer, amountMinor: -transfer.amountMinor }));
  return doDebtsClearBalances([...first, ...refunds], []);
}

/** Like a result of `calculateTransfers`: fewer debts than riders, and nobody pays and receives. */
export function areDebtsSimplified(debts: readonly Transfer[]): boolean {
  const debtorIds = new Set(debts.map(({ fromUserId }) => fromUserId));
  const creditorIds = new Set(debts.map(({ toUserId }) => toUserId));
  return (
    debts.length < debtorIds.size + creditorIds.size &&
    debts.every(({ toUserId }) => !debtorIds.has(toUserId))
  );
}

export function haveSameParties(first: Transfer, second: Omit<Transfer, 'amountMinor'>): boolean {
  return first.fromUserId === second.fromUserId && first.toUserId === second.toUserId;
}

export function isTransferParty({ fromUserId, toUserId }: Transfer, userId: string): boolean {
  return fromUserId === userId || toUserId === userId;
}
