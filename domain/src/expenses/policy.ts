import { canManageRide, hasJoinedRide, type RideAccess } from '../rides/policy';
import type { LedgerEntry, LedgerRider, LedgerViewer, Transfer } from './schemas';
import { isTransferParty } from './transfers';

/** Whether a rider sees the ledger and can be named in it. A share outlasts leaving the ride. */
export function isLedgerMember(rider: Pick<LedgerRider, 'isJoined' | 'balanceMinor'>): boolean {
  return rider.isJoined || rider.balanceMinor !== null;
}

export function isParticipatingLead(ride: RideAccess): boolean {
  return hasJoinedRide(ride) && canManageRide(ride);
}

export function canChangeExpense(
  { userId, isLead }: LedgerViewer,
  { authorId, payerId }: Pick<LedgerEntry, 'authorId' | 'payerId'>,
): boolean {
  return isLead || userId === authorId || userId === payerId;
}

export function canSettleTransfer({ userId, isLead }: LedgerViewer, transfer: Transfer): boolean {
  return isLead || isTransferParty(transfer, userId);
}

/** Who shares a new expense unless its author chooses otherwise. */
export function listDefaultParticipantIds(riders: LedgerRider[]): string[] {
  return riders.filter((rider) => rider.isJoined && !rider.isAbsent).map(({ userId }) => userId);
}
