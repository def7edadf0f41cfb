import type { Settlement } from './schemas';
import { createShareDecoder, type EntryContent, type NumberedRider } from './shares';

export interface Balance {
  userId: string;
  /** The sum of the expenses that the rider paid for. */
  paidMinor: number;
  shareMinor: number;
  /** `paidMinor` less `shareMinor`, after payments. Positive if the rider gets money back. */
  amountMinor: number;
}

interface BalanceSource {
  riders: NumberedRider[];
  entries: EntryContent[];
  settlements: Settlement[];
}

export function createZeroBalance(userId: string): Balance {
  return { userId, paidMinor: 0, shareMinor: 0, amountMinor: 0 };
}

/** The balance of each rider that an expense or a payment names, in the order of `riders`. */
export function calculateBalances({ riders, entries, settlements }: BalanceSource): Balance[] {
  const decodeShares = createShareDecoder(riders);
  const balancesByUserId = new Map<string, Balance>();
  function getBalance(userId: string): Balance {
    let balance = balancesByUserId.get(userId);
    if (!balance) balancesByUserId.set(userId, (balance = createZeroBalance(userId)));
    return balance;
  }

  for (const entry of entries) {
    getBalance(entry.payerId).paidMinor += entry.amountMinor;
    for (const share of decodeShares(entry))
      getBalance(share.userId).shareMinor += share.amountMinor;
  }
  for (const balance of balancesByUserId.values()) {
    balance.amountMinor = balance.paidMinor - balance.shareMinor;
  }
  for (const payment of settlements.filter(({ paid }) => paid)) {
    getBalance(payment.fromUserId).amountMinor += payment.amountMinor;
    getBalance(payment.toUserId).amountMinor -= payment.amountMinor;
  }
  return riders.flatMap(({ userId }) => balancesByUserId.get(userId) ?? []);
}
