import {
  type Balance,
  calculateBalances,
  createZeroBalance,
} from '@ghatline/domain/expenses/balances';
import { sumAmounts } from '@ghatline/domain/expenses/money';
import type {
  Ledger,
  LedgerEntry,
  LedgerRider,
  Settlement,
} from '@ghatline/domain/expenses/schemas';
import {
  calculateTransfers,
  doDebtsClearBalances,
  haveSameParties,
} from '@ghatline/domain/expenses/transfers';
import { isSuperseded } from '@ghatline/domain/expenses/writeOrder';

export interface PendingWrite {
  entry: LedgerEntry;
  isDelete: boolean;
  /** A `sent` write is kept until the cached ledger includes it. */
  status: 'waiting' | 'sent' | 'rejected';
  rejectionText?: string;
}

export type LedgerHeader = Omit<Ledger, 'entries' | 'settlements'>;

/** One ride's writes, at most one for each expense. `header` lets them outlive the cached ledger. */
export interface WriteQueue {
  header: LedgerHeader;
  writes: PendingWrite[];
}

/** `id` is null for a debt that follows from writes which the server has not seen. */
export type ProjectedSettlement = Omit<Settlement, 'id'> & { id: string | null };

export interface ProjectedLedger extends LedgerHeader {
  entries: LedgerEntry[];
  settlements: ProjectedSettlement[];
  writes: PendingWrite[];
  totalMinor: number;
  balances: Balance[];
  ownBalance: Balance;
}

/** A write may name a rider who has since left, and whom the server no longer lists. */
export function mergeRiders(
  riders: LedgerRider[],
  queuedRiders: LedgerRider[] = [],
): LedgerRider[] {
  const listedIds = new Set(riders.map(({ userId }) => userId));
  const formerRiders = queuedRiders
    .filter(({ userId }) => !listedIds.has(userId))
    .map((rider) => ({ ...rider, isJoined: false, balanceMinor: null }));
  return [...riders, ...formerRiders].sort(
    (first, second) => first.participantNumber - second.participantNumber,
  );
}

function applyWrites(entries: LedgerEntry[], writes: PendingWrite[]): LedgerEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const { entry, isDelete, status } of writes) {
    const stored = entriesById.get(entry.id);
    if (status === 'rejected' || (stored && isSuperseded(entry, stored))) continue;
    if (isDelete) entriesById.delete(entry.id);
    else entriesById.set(entry.id, entry);
  }
  return [...entriesById.values()].sort((first, second) =>
    first.createdAt + first.id < second.createdAt + second.id ? 1 : -1,
  );
}

function projectSettlements(settlements: Settlement[], balances: Balance[]): ProjectedSettlement[] {
  const debts = settlements.filter(({ paid }) => !paid);
  if (doDebtsClearBalances(debts, balances)) return settlements;
  const newDebts = calculateTransfers(balances).map((transfer) => {
    const stored = debts.find((debt) => haveSameParties(debt, transfer));
    return stored?.amountMinor === transfer.amountMinor
      ? stored
      : { ...transfer, id: null, paid: false };
  });
  return [...settlements.filter(({ paid }) => paid), ...newDebts];
}

/** The ledger as the server will have it once `queue` has been sent. */
export function projectLedger(ledger: Ledger, queue: WriteQueue | undefined): ProjectedLedger {
  const writes = queue?.writes ?? [];
  const riders = mergeRiders(ledger.riders, queue?.header.riders);
  const entries = applyWrites(ledger.entries, writes);
  const balances = calculateBalances({ ...ledger, riders, entries });
  const ownId = ledger.viewer.userId;
  return {
    ...ledger,
    riders,
    entries,
    writes,
    balances,
    settlements: projectSettlements(ledger.settlements, balances),
    totalMinor: sumAmounts(entries),
    ownBalance: balances.find(({ userId }) => userId === ownId) ?? createZeroBalance(ownId),
  };
}
