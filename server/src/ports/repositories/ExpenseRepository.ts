import type { Page, PageInput } from '@ghatline/domain/common/paging';
import type {
  LedgerEntry,
  LedgerRider,
  OwnBalance,
  RiderAmount,
} from '@ghatline/domain/expenses/schemas';

/** A deleted expense has an `amountMinor` of 0. */
export interface ExpenseRecord extends LedgerEntry {
  /** The `updatedAt` of the last request that was dated in the future. */
  futureWriteAt: string | null;
}

export interface ExpenseCounts {
  activeCount: number;
  deletedCount: number;
}

export interface ExpenseRepository {
  /** Everyone who has ever signed up for the ride, by participant number. */
  listRiders(rideId: string): Promise<LedgerRider[]>;
  /** Newest first, without deleted expenses. */
  listEntries(rideId: string): Promise<LedgerEntry[]>;
  listEntryPage(rideId: string, page: PageInput): Promise<Page<LedgerEntry>>;
  findExpense(rideId: string, expenseId: string): Promise<ExpenseRecord | null>;
  countExpenses(rideId: string): Promise<ExpenseCounts>;
  upsertExpense(rideId: string, expense: ExpenseRecord): Promise<void>;
  /** A rider who is missing from `balances` gets a null balance. */
  updateTotals(rideId: string, totalMinor: number, balances: RiderAmount[]): Promise<void>;
  listOwnBalances(userId: string, page: PageInput): Promise<Page<OwnBalance>>;
}
