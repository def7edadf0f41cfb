import { findSuccessor } from '@ghatline/domain/rides/participants';
import { isRideCreator, isSignedUp } from '@ghatline/domain/rides/policy';
import { isRideExpired } from '@ghatline/domain/rides/schedule';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import { releaseParticipant } from './leaveRide';
import { notifyNewCreator } from './participantNotifications';
import { revokeRole } from './rideRoles';
import { cancelRides, completeRide } from './rideStates';
import { transferRide } from './transferRide';

/** A participant. An upcoming club ride with no other member on it goes to a club admin. */
async function findSuccessorId(
  { participants, memberships, now }: Transaction,
  ride: RideHeader,
): Promise<string | undefined> {
  const successor = findSuccessor(ride, await participants.listParticipants(ride.id));
  if (!ride.clubId || ride.visibility === 'private') return successor?.userId;
  if (successor?.clubRole) return successor.userId;
  if (ride.state === 'active' || isRideExpired(ride, now)) return successor?.userId;
  const adminId = await memberships.findLongestServingId(ride.clubId, ['admin'], ride.creatorId);
  return adminId ?? successor?.userId;
}

/**
 * Puts someone else in charge of a locked ride, if its viewer is the creator. With nobody left to
 * take it, the ride is closed and null is returned.
 */
async function reassignRide(
  transaction: Transaction,
  ride: RideHeader,
): Promise<RideHeader | null> {
  if (!isRideCreator(ride)) return ride;
  const successorId = await findSuccessorId(transaction, ride);
  if (!successorId) {
    if (ride.state === 'active') await completeRide(transaction, ride, []);
    else await cancelRides(transaction, [ride], 'Its organiser is no longer available.');
    return null;
  }
  const transferredRide = await transferRide(transaction, ride, successorId);
  await notifyNewCreator(transaction, transferredRide);
  return transferredRide;
}

/** Frees the slots of a rider who deletes their account, and passes on the rides they created. */
export async function releaseUserRides(transaction: Transaction, userId: string): Promise<void> {
  const { rides } = transaction;
  const openRides = await rides.findRides(await rides.lockOpenRides({ userId }), userId);
  for (const openRide of openRides.filter(isSignedUp)) {
    const ride = await reassignRide(transaction, openRide);
    if (ride) await releaseParticipant(transaction, ride, userId, { isRemoval: false });
  }
}

interface MembershipEnd {
  clubId: string;
  userId: string;
  reason: 'left' | 'removed' | 'banned';
}

/**
 * Applies the end of a membership to the club's open rides. A rider who left of their own accord
 * keeps their slot on public rides, which are open to outsiders.
 */
export async function releaseClubMemberRides(
  transaction: Transaction,
  { clubId, userId, reason }: MembershipEnd,
): Promise<void> {
  const { rides } = transaction;
  // Every ride is locked, not only the rider's, so that a concurrent join is seen or refused.
  const clubRides = await rides.findRides(await rides.lockOpenRides({ clubId }), userId);
  for (const clubRide of clubRides.filter(isSignedUp)) {
    const ride = await reassignRide(transaction, clubRide);
    if (!ride) continue;
    const isRemoval = reason !== 'left';
    if (ride.visibility === 'public' && !isRemoval) await revokeRole(transaction, ride, userId);
    else await releaseParticipant(transaction, ride, userId, { isRemoval });
  }
}

/** Cancels the planned rides of a club that is about to be deleted. */
export async function cancelClubRides(transaction: Transaction, clubId: string): Promise<void> {
  const { rides } = transaction;
  const clubRides = await rides.findRides(await rides.lockOpenRides({ clubId }), null);
  const plannedRides = clubRides.filter(({ state }) => state === 'planned');
  await cancelRides(transaction, plannedRides, 'The club was deleted.');
}
