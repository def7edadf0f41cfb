import { ApiError } from '@ghatline/domain/contract/errors';
import { hasJoinedRide } from '@ghatline/domain/rides/policy';
import type { TrackingStatus } from '@ghatline/domain/tracking/status';
import type { Database, Transaction } from '../../ports/Database';
import type { UseCase } from '../common/UseCase';
import {
  assertRidePermission,
  assertRideState,
  getVisibleRide,
  lockVisibleRide,
} from '../rides/rideAccess';
import { publishParticipantChange } from '../rides/rideEvents';
import { stopSharing } from './consent';

/** Applies a rider's own change to an open ride that they have joined. */
function changeTrackingStatus(
  database: Database,
  rideId: string,
  userId: string,
  applyChange: (transaction: Transaction) => Promise<void>,
): Promise<TrackingStatus> {
  return database.runInTransaction(async (transaction) => {
    const ride = await lockVisibleRide(transaction, rideId, userId);
    assertRidePermission(ride, hasJoinedRide);
    assertRideState(ride, 'planned', 'active');
    const previous = await transaction.tracking.getStatus(rideId, userId);
    await applyChange(transaction);
    const status = await transaction.tracking.getStatus(rideId, userId);
    if (status.sharing !== previous.sharing || status.hasFinished !== previous.hasFinished) {
      publishParticipantChange(transaction, { rideId, userId });
    }
    return status;
  });
}

export const getTrackingStatus: UseCase<'getTrackingStatus'> = async (
  { database },
  { rideId },
  { userId },
) => {
  assertRidePermission(await getVisibleRide(database, rideId, userId), hasJoinedRide);
  return database.tracking.getStatus(rideId, userId);
};

export const beginTracking: UseCase<'beginTracking'> = ({ database }, { rideId }, { userId }) =>
  changeTrackingStatus(database, rideId, userId, async ({ participants, tracking }) => {
    await participants.updateParticipants(rideId, [userId], { hasFinished: false });
    await tracking.beginSharing(rideId, userId);
  });

export const finishTracking: UseCase<'finishTracking'> = ({ database }, { rideId }, { userId }) =>
  changeTrackingStatus(database, rideId, userId, async (transaction) => {
    await transaction.participants.updateParticipants(rideId, [userId], { hasFinished: true });
    await stopSharing(transaction, { rideId, userId });
  });

export const setSharing: UseCase<'setSharing'> = ({ database }, { rideId, sharing }, { userId }) =>
  changeTrackingStatus(database, rideId, userId, async (transaction) => {
    const { participants, users } = transaction;
    if (!sharing) {
      await participants.updateParticipants(rideId, [userId], { hasDeclinedSharing: true });
      return stopSharing(transaction, { rideId, userId });
    }
    if (!(await users.getUser(userId)).locationSharing) {
      throw new ApiError('LOCATION_SHARING_DISABLED', `user ${userId} has locationSharing false`);
    }
    const changes = { sharing, hasDeclinedSharing: false, hasFinished: false };
    await participants.updateParticipants(rideId, [userId], changes);
  });
