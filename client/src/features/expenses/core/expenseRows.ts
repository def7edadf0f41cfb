import type { LedgerEntry } from '@ghatline/domain/expenses/schemas';
import type { PendingWrite, ProjectedLedger } from './projectLedger';

export interface ExpenseListRow {
  key: string;
  entry: LedgerEntry;
  /** The change that the server has not accepted yet. */
  write?: PendingWrite;
  /** Whether the amount is part of the totals. */
  isCounted: boolean;
}

/** Rejected writes and unsent deletes come first, then the expenses that count. */
export function listExpenseRows({ entries, writes }: ProjectedLedger): ExpenseListRow[] {
  const unsentWrites = writes.filter(({ status }) => status !== 'sent');
  const writesByEntry = new Map(unsentWrites.map((write) => [write.entry, write]));
  return [
    ...unsentWrites
      .filter(({ status, isDelete }) => status === 'rejected' || isDelete)
      .map((write) => ({
        key: `write:${write.entry.id}`,
        entry: write.entry,
        write,
        isCounted: false,
      })),
    ...entries.map((entry) => ({
      key: entry.id,
      entry,
      write: writesByEntry.get(entry),
      isCounted: true,
    })),
  ];
}
