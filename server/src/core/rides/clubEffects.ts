import { isSignedUp } from '@ghatline/domain/rides/policy';
import type { Transaction } from '../../ports/Database';
import { releaseParticipant } from './leaveRide';
import { passOnRide } from './releaseRides';
import { revokeRole } from './rideRoles';
import { cancelRides } from './rideStates';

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
    const ride = await passOnRide(transaction, clubRide);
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
