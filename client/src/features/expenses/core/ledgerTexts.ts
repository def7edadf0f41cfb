import { formatCount, getFirstName } from '@ghatline/domain/common/format';
import { formatMoney } from '@ghatline/domain/expenses/money';
import type { LedgerEntry, LedgerRider } from '@ghatline/domain/expenses/schemas';
import { createShareDecoder } from '@ghatline/domain/expenses/shares';
import type {
  LedgerHeader,
  PendingWrite,
  ProjectedLedger,
  ProjectedSettlement,
} from './projectLedger';

const MAX_NAMED_PARTICIPANT_COUNT = 2;

export function getRider({ riders, rideId }: LedgerHeader, userId: string): LedgerRider {
  const rider = riders.find((candidate) => candidate.userId === userId);
  if (!rider) throw new Error(`ledger of ride ${rideId} has no rider ${userId}`);
  return rider;
}

/** `ownName` for the viewer, else a first name, or the full name where that could be mistaken. */
export function getShortName(ledger: LedgerHeader, userId: string, ownName = 'You'): string {
  if (userId === ledger.viewer.userId) return ownName;
  const { name, isJoined } = getRider(ledger, userId);
  const firstName = getFirstName(name);
  const isAmbiguous = ledger.riders.some(
    (other) =>
      other.userId !== userId &&
      other.name.includes(firstName) &&
      getFirstName(other.name) === firstName,
  );
  return isAmbiguous || !isJoined ? name : firstName;
}

/** A comma or a decimal point is half as wide as a digit. */
export function countDigitWidths(amountText: string): number {
  return amountText.length - (amountText.match(/[,.]/g)?.length ?? 0) / 2;
}

export function getBalanceLabel(balanceMinor: number): string {
  if (balanceMinor === 0) return 'Your balance';
  return balanceMinor > 0 ? 'You get back' : 'You owe';
}

/** "You get back ₹4,500" */
export function describeBalance(balanceMinor: number): string {
  if (balanceMinor === 0) return 'You’re settled up';
  return `${getBalanceLabel(balanceMinor)} ${formatMoney(balanceMinor)}`;
}

/** "Divya paid · 5 equal shares", "Kiran paid · for Rohan" */
export function describeEntry(ledger: LedgerHeader, entry: LedgerEntry): string {
  const shares = createShareDecoder(ledger.riders)(entry);
  const splitText =
    shares.length > MAX_NAMED_PARTICIPANT_COUNT
      ? formatCount(shares.length, entry.customSharesMinor ? 'custom share' : 'equal share')
      : `for ${shares.map(({ userId }) => getShortName(ledger, userId, 'you')).join(' and ')}`;
  return `${getShortName(ledger, entry.payerId)} paid · ${splitText}`;
}

/** "Added by you", "Edited by Farhan" */
export function describeLastWrite(ledger: LedgerHeader, entry: LedgerEntry): string {
  const verb = entry.updatedAt === entry.createdAt ? 'Added' : 'Edited';
  return `${verb} by ${getShortName(ledger, entry.editorId, 'you')}`;
}

/** "Rohan owes you", "Divya paid Farhan" */
export function describeSettlement(
  ledger: LedgerHeader,
  { fromUserId, toUserId, paid }: ProjectedSettlement,
): string {
  const debtVerb = fromUserId === ledger.viewer.userId ? 'owe' : 'owes';
  const creditorName = getShortName(ledger, toUserId, 'you');
  return `${getShortName(ledger, fromUserId)} ${paid ? 'paid' : debtVerb} ${creditorName}`;
}

/** For a group chat, so it uses full names and never "you". */
export function buildLedgerMessage(ledger: ProjectedLedger): string {
  function listLines(paid: boolean): string[] {
    return ledger.settlements
      .filter((settlement) => settlement.paid === paid)
      .map(({ fromUserId, toUserId, amountMinor }) =>
        [
          getRider(ledger, fromUserId).name,
          paid ? 'paid' : 'owes',
          getRider(ledger, toUserId).name,
          formatMoney(amountMinor),
        ].join(' '),
      );
  }
  const { title, totalMinor, entries } = ledger;
  return [
    `${title}: ${formatMoney(totalMinor)} in ${formatCount(entries.length, 'expense')}`,
    listLines(false).join('\n') || 'Everyone is settled up.',
    listLines(true).join('\n'),
  ]
    .join('\n\n')
    .trim();
}

export function describeRejection(write: PendingWrite | undefined): string | undefined {
  if (!write?.rejectionText) return undefined;
  return `${write.isDelete ? 'Not deleted' : 'Not saved'}: ${write.rejectionText}`;
}
