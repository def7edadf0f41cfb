import { formatMoney } from './money';
import type { ExpenseFields, LedgerEntry, LedgerRider, RiderAmount } from './schemas';

export type NumberedRider = Pick<LedgerRider, 'userId' | 'participantNumber'>;
export type EntryContent = Omit<
  LedgerEntry,
  'id' | 'authorId' | 'editorId' | 'createdAt' | 'updatedAt'
>;

/** The remainder goes to the payer, or one paisa each to the first riders if the payer has no share. */
function splitEqually(
  amountMinor: number,
  userIds: readonly string[],
  payerId: string,
): RiderAmount[] {
  const baseMinor = Math.floor(amountMinor / userIds.length);
  const remainderMinor = amountMinor % userIds.length;
  const payerIndex = userIds.indexOf(payerId);
  function getExtraMinor(index: number): number {
    if (payerIndex === -1) return index < remainderMinor ? 1 : 0;
    return index === payerIndex ? remainderMinor : 0;
  }
  return userIds.map((userId, index) => ({
    userId,
    amountMinor: baseMinor + getExtraMinor(index),
  }));
}

/** "₹100 left to assign", "₹0.01 over" */
export function describeUnassigned(unassignedMinor: number): string {
  return `${formatMoney(unassignedMinor)} ${unassignedMinor < 0 ? 'over' : 'left to assign'}`;
}

function encodeRanges(sortedRiders: NumberedRider[]): LedgerEntry['participantRanges'] {
  const ranges: LedgerEntry['participantRanges'] = [];
  for (const { participantNumber } of sortedRiders) {
    const lastRange = ranges.at(-1);
    if (lastRange?.[1] === participantNumber - 1) lastRange[1] = participantNumber;
    else ranges.push([participantNumber, participantNumber]);
  }
  return ranges;
}

/** The riders that `fields` gives a share, or undefined if it leaves them to the default. */
export function findParticipantIds(fields: ExpenseFields): string[] | undefined {
  const shareUserIds = fields.shares?.map(({ userId }) => userId);
  return fields.split === 'custom' ? (shareUserIds ?? []) : (fields.participantIds ?? shareUserIds);
}

/** The result follows the order of `riders`, so the order within `fields` never moves a paisa. */
export function encodeExpense(fields: ExpenseFields, riders: NumberedRider[]): EntryContent {
  const { description, amountMinor, payerId, split, shares } = fields;
  const participantIds = new Set(findParticipantIds(fields));
  const participants = riders.filter(({ userId }) => participantIds.has(userId));
  const amountsByUserId = new Map(shares?.map((share) => [share.userId, share.amountMinor]));
  return {
    description,
    amountMinor,
    payerId,
    participantRanges: encodeRanges(participants),
    customSharesMinor:
      split === 'custom'
        ? participants.map(({ userId }) => amountsByUserId.get(userId) ?? 0)
        : null,
  };
}

/** Returns a function that lists the shares of an entry. */
export function createShareDecoder(
  riders: NumberedRider[],
): (entry: EntryContent) => RiderAmount[] {
  const userIdsByNumber = new Map(riders.map((rider) => [rider.participantNumber, rider.userId]));
  return ({ amountMinor, payerId, participantRanges, customSharesMinor }) => {
    const userIds: string[] = [];
    for (const [first, last] of participantRanges) {
      for (let participantNumber = first; participantNumber <= last; participantNumber++) {
        const userId = userIdsByNumber.get(participantNumber);
        if (!userId) throw new Error(`riders has no participantNumber ${participantNumber}`);
        userIds.push(userId);
      }
    }
    return customSharesMinor
      ? userIds.map((userId, index) => ({ userId, amountMinor: customSharesMinor[index] ?? 0 }))
      : splitEqually(amountMinor, userIds, payerId);
  };
}
