import { ApiError } from '@ghatline/domain/contract/errors';
import { isSignedUp } from '@ghatline/domain/rides/policy';
import { findRosterEntry, releaseRider } from '@ghatline/domain/rides/roster';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import { awaitInOrder } from '../common/awaitInOrder';
import type { UseCase } from '../common/UseCase';
import { notifyAboutRides } from './notifyAboutRides';
import { buildRemovalNotification } from './participantNotifications';
import { assertRideState, assertRideVisible, lockManagedRoster } from './rideAccess';
import { saveRosters } from './rosters';

function assertNotCreator(ride: RideHeader, userId: string): void {
  if (ride.creatorId === userId) {
    throw new ApiError('HANDOVER_REQUIRED', `user ${userId} is the creator of ride ${ride.id}`);
  }
}

export const leaveRide: UseCase<'leaveRide'> = ({ database }, { rideId }, { userId }) =>
  database.runInTransaction(async (transaction) => {
    await transaction.rides.lockRide(rideId);
    const [ride, entries] = await awaitInOrder(
      transaction.rides.findRide(rideId, userId),
      transaction.participants.listParticipants(rideId),
    );
    // Checked first, because leaving hides a private ride and a retry must still succeed.
    if (ride?.viewer.status === 'left') return { status: 'left' };
    assertRideVisible(ride, rideId);
    assertRideState(ride, 'planned', 'active');
    assertNotCreator(ride, userId);
    if (isSignedUp(ride)) {
      const before = { ride, entries };
      const after = releaseRider(before, userId, { isRemoval: false });
      await saveRosters(transaction, { before, after });
    }
    return { status: 'left' };
  });

export const removeParticipant: UseCase<'removeParticipant'> = (
  { database },
  { rideId, userId },
  caller,
) =>
  database.runInTransaction(async (transaction) => {
    const before = await lockManagedRoster(transaction, rideId, caller.userId);
    const { ride } = before;
    assertNotCreator(ride, userId);
    if (findRosterEntry(before, userId)) {
      const isRemoval = userId !== caller.userId;
      await saveRosters(transaction, {
        before,
        after: releaseRider(before, userId, { isRemoval }),
      });
      if (isRemoval) await notifyAboutRides(transaction, buildRemovalNotification(ride, userId));
    }
    return { status: 'left' };
  });
