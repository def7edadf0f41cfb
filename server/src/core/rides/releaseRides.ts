import type { ClubRole } from '@ghatline/domain/clubs/membership';
import { isRideCreator } from '@ghatline/domain/rides/policy';
import {
  assignRideRole,
  findSuccessor,
  releaseRider,
  type Roster,
  transferRide,
} from '@ghatline/domain/rides/roster';
import { isRideExpired } from '@ghatline/domain/rides/schedule';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import { awaitInOrder } from '../common/awaitInOrder';
import { notifyAboutRides } from './notifyAboutRides';
import { buildNewCreatorNotification } from './participantNotifications';
import { cancelRides, completeRides } from './rideStates';
import { listTransferredRides, loadRosters, type RosterEdit, saveRosters } from './rosters';

/**
 * Returns a function that chooses a ride's next creator: a participant, except that an upcoming club
 * ride with no other member on it goes to a club admin.
 */
async function createSuccessorFinder(
  { participants, memberships, now }: Transaction,
  rides: RideHeader[],
  creatorId: string,
): Promise<(roster: Roster) => string | undefined> {
  const clubIds = rides.flatMap(({ clubId }) => clubId ?? []);
  const [riderMemberships, admins] =
    clubIds.length === 0
      ? [[], []]
      : await awaitInOrder(
          participants.listMemberships(rides.map(({ id }) => id)),
          memberships.listLongestServing(clubIds, ['admin'], creatorId),
        );
  const members = riderMemberships.filter(({ status }) => status === 'active');

  return (roster) => {
    const { ride } = roster;
    const findClubRole = (userId: string): ClubRole | undefined =>
      members.find((member) => member.rideId === ride.id && member.userId === userId)?.role;
    const successorId = findSuccessor(roster, findClubRole)?.userId;
    const isUpcoming = ride.state === 'planned' && !isRideExpired(ride, now);
    if (ride.visibility === 'private' || !isUpcoming) return successorId;
    if (successorId && findClubRole(successorId)) return successorId;
    return admins.find(({ clubId }) => clubId === ride.clubId)?.userId ?? successorId;
  };
}

async function closeOrphanedRides(transaction: Transaction, rides: RideHeader[]): Promise<void> {
  // Each is announced as a single ride, since other weeks of its series may have a successor.
  const plannedRides = rides
    .filter(({ state }) => state === 'planned')
    .map((ride) => ({ ...ride, seriesId: null }));
  const activeRides = rides.filter(({ state }) => state === 'active');
  await cancelRides(transaction, plannedRides, 'Its organiser is no longer available.');
  await completeRides(transaction, activeRides);
}

/**
 * Applies `release` to each of the locked rides that the rider is signed up for, after putting
 * someone else in charge of those that they created. A ride that nobody can take is closed.
 */
async function releaseRides(
  transaction: Transaction,
  rideIds: string[],
  userId: string,
  release: (roster: Roster) => Roster,
): Promise<void> {
  if (rideIds.length === 0) return;
  const rides = await transaction.rides.findRides(rideIds, userId, { isSignedUp: true });
  const [rosters, findSuccessorId] = await awaitInOrder(
    loadRosters(transaction, rides),
    createSuccessorFinder(transaction, rides.filter(isRideCreator), userId),
  );

  const edits: RosterEdit[] = [];
  const orphanedRides: RideHeader[] = [];
  for (const before of rosters) {
    const successorId = isRideCreator(before.ride) && findSuccessorId(before);
    if (successorId) edits.push({ before, after: release(transferRide(before, successorId)) });
    else if (isRideCreator(before.ride)) orphanedRides.push(before.ride);
    else edits.push({ before, after: release(before) });
  }
  await saveRosters(transaction, ...edits);
  await notifyAboutRides(
    transaction,
    ...listTransferredRides(edits).map(buildNewCreatorNotification),
  );
  await closeOrphanedRides(transaction, orphanedRides);
}

/** Frees the slots of a rider who deletes their account, and passes on the rides they created. */
export async function releaseUserRides(transaction: Transaction, userId: string): Promise<void> {
  const rideIds = await transaction.rides.lockOpenRides({ userId });
  await releaseRides(transaction, rideIds, userId, (roster) =>
    releaseRider(roster, userId, { isRemoval: false }),
  );
}

/**
 * Applies the end of memberships to the clubs' open rides. A rider who left of their own accord
 * keeps their slot on public rides, which are open to outsiders.
 */
export async function releaseClubMemberRides(
  transaction: Transaction,
  { clubIds, userId, isRemoval }: { clubIds: string[]; userId: string; isRemoval: boolean },
): Promise<void> {
  // Every ride is locked, not only the rider's, so that a concurrent join is seen or refused.
  const rideIds = await transaction.rides.lockOpenRides({ clubIds });
  await releaseRides(transaction, rideIds, userId, (roster) =>
    roster.ride.visibility === 'public' && !isRemoval
      ? assignRideRole(roster, userId, 'rider')
      : releaseRider(roster, userId, { isRemoval }),
  );
}

/** Cancels the planned rides of clubs that are about to be deleted. */
export async function cancelClubRides(transaction: Transaction, clubIds: string[]): Promise<void> {
  const { rides } = transaction;
  const clubRides = await rides.findRides(await rides.lockOpenRides({ clubIds }), null);
  const plannedRides = clubRides.filter(({ state }) => state === 'planned');
  await cancelRides(transaction, plannedRides, 'The club was deleted.');
}
