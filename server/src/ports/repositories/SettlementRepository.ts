import type { Settlement, Transfer } from '@ghatline/domain/expenses/schemas';

export interface SettlementRecord extends Settlement {
  /** Whether it is one of the current transfers. An undone payment is neither planned nor paid. */
  isPlanned: boolean;
}

export interface SettlementRepository {
  /** Debts and payments in order of insertion, without undone payments. */
  listSettlements(rideId: string): Promise<SettlementRecord[]>;
  findSettlement(rideId: string, settlementId: string): Promise<SettlementRecord | null>;
  upsertSettlement(rideId: string, settlement: SettlementRecord): Promise<void>;
  deleteSettlement(rideId: string, settlementId: string): Promise<void>;
  /** Makes `debts` the current transfers. Payments stay, and are no longer planned. */
  replaceDebts(rideId: string, debts: Omit<Settlement, 'paid'>[]): Promise<void>;
  /** Stores the ride's current debts with a payment. */
  saveDebtSnapshot(rideId: string, paymentId: string): Promise<void>;
  findDebtSnapshot(rideId: string, paymentId: string): Promise<Transfer[] | null>;
  /** Replaces the ride's debts with those of the snapshot, with their former ids and order. */
  restoreDebtSnapshot(rideId: string, paymentId: string): Promise<void>;
}
