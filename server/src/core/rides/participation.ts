import { ApiError } from '@ghatline/domain/contract/errors';
import { createInputError } from '@ghatline/domain/contract/parseInput';
import { canCheckInOthers, hasJoinedRide, isSignedUp } from '@ghatline/domain/rides/policy';
import { getStartWindowOpening, isStartWindowOpen } from '@ghatline/domain/rides/schedule';
import { awaitInOrder } from '../common/awaitInOrder';
import type { UseCase } from '../common/UseCase';
import { stopSharing } from '../tracking/consent';
import {
  assertRidePermission,
  assertRideState,
  lockVisibleRide,
  lockVisibleRoster,
} from './rideAccess';
import { publishParticipantChange } from './rideEvents';
import { getRideDetail } from './rideQueries';
import { getJoinedEntry } from './rosters';

export const updateParticipation: UseCase<'updateParticipation'> = (
  { database },
  { rideId, ...changes },
  { userId },
) =>
  database.runInTransaction(async (transaction) => {
    // The rider's lock keeps the chosen bike from being deleted meanwhile.
    const [, ride] = await awaitInOrder(
      transaction.users.lockUser(userId),
      lockVisibleRide(transaction, rideId, userId),
    );
    assertRidePermission(ride, isSignedUp);
    assertRideState(ride, 'planned', 'active');
    if (changes.bikeId) {
      const bikes = await transaction.bikes.listBikes(userId);
      if (!bikes.some(({ id }) => id === changes.bikeId)) {
        throw createInputError({ bikeId: 'Choose a bike from your garage' });
      }
    }
    await transaction.participants.updateParticipants(rideId, [userId], changes);
    publishParticipantChange(transaction, { rideId, userId });
    return getRideDetail(transaction, rideId, userId);
  });

export const setCheckIn: UseCase<'setCheckIn'> = (
  { database },
  { rideId, userId, isCheckedIn },
  caller,
) =>
  database.runInTransaction(async (transaction) => {
    const roster = await lockVisibleRoster(transaction, rideId, caller.userId);
    const { ride } = roster;
    assertRidePermission(ride, userId === caller.userId ? hasJoinedRide : canCheckInOthers);
    assertRideState(ride, 'planned', 'active');
    if (!isStartWindowOpen(ride, transaction.now)) {
      const opensAt = getStartWindowOpening(ride).toISOString();
      throw new ApiError('CHECK_IN_NOT_OPEN', `check-in of ride ${rideId} opens at ${opensAt}`);
    }
    getJoinedEntry(roster, userId);
    await transaction.participants.updateParticipants(rideId, [userId], { isCheckedIn });
    if (userId === caller.userId) {
      if (isCheckedIn) await transaction.tracking.beginSharing(rideId, userId);
      else await stopSharing(transaction, { rideId, userId });
    }
    publishParticipantChange(transaction, { rideId, userId });
    return getRideDetail(transaction, rideId, caller.userId);
  });
