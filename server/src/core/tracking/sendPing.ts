import { ApiError } from '@ghatline/domain/contract/errors';
import { hasJoinedRide } from '@ghatline/domain/rides/policy';
import type { UseCase } from '../common/UseCase';
import { assertRidePermission, getVisibleRide } from '../rides/rideAccess';

export const sendPing: UseCase<'sendPing'> = async (
  { database, pingRelay, pushRelay },
  input,
  { userId },
) => {
  try {
    await pingRelay.acceptPing(userId, input);
  } catch (error) {
    // The relay knows only who has joined, and a caller who can see the ride is due a 403.
    if (error instanceof ApiError && error.code === 'NOT_FOUND') {
      assertRidePermission(await getVisibleRide(database, input.rideId, userId), hasJoinedRide);
    }
    throw error;
  }
  return { pushes: await pushRelay.listMissedPushes(userId, input) };
};
