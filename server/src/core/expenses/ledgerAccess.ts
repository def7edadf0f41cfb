import { ApiError } from '@ghatline/domain/contract/errors';
import { isLedgerMember, isParticipatingLead } from '@ghatline/domain/expenses/policy';
import type { Ledger, LedgerRider } from '@ghatline/domain/expenses/schemas';
import type { Repositories, Transaction } from '../../ports/Database';
import { awaitInOrder } from '../common/awaitInOrder';
import { assertRideVisible } from '../rides/rideAccess';

/** `riders` includes those who are not members of the ledger. */
export type LedgerContext = Omit<Ledger, 'entries' | 'settlements'>;

function hasMember(riders: LedgerRider[], userId: string): boolean {
  return riders.some((rider) => rider.userId === userId && isLedgerMember(rider));
}

/** A member of the ledger has access even if they can no longer see the ride. */
export async function getLedgerContext(
  { rides, expenses }: Repositories,
  rideId: string,
  userId: string,
): Promise<LedgerContext> {
  const [ride, riders] = await awaitInOrder(
    rides.findRide(rideId, userId),
    expenses.listRiders(rideId),
  );
  if (!ride || !hasMember(riders, userId)) {
    assertRideVisible(ride, rideId);
    throw new ApiError('FORBIDDEN', `caller is not a participant of ride ${rideId}`);
  }
  const viewer = { userId, isLead: isParticipatingLead(ride) };
  return { rideId, title: ride.title, startAt: ride.startAt, viewer, riders };
}

export async function lockLedgerContext(
  transaction: Transaction,
  rideId: string,
  userId: string,
): Promise<LedgerContext> {
  await transaction.rides.lockRide(rideId);
  return getLedgerContext(transaction, rideId, userId);
}

export function assertLedgerMembers(
  { rideId, riders }: LedgerContext,
  userIds: string[],
  fieldName: string,
  displayText: string,
): void {
  const outsiderId = userIds.find((userId) => !hasMember(riders, userId));
  if (outsiderId === undefined) return;
  throw new ApiError(
    'INVALID_INPUT',
    `user ${outsiderId} in ${fieldName} is not a participant of ride ${rideId}`,
    { fields: { [fieldName]: displayText } },
  );
}
