import { getElapsedMs } from '@ghatline/domain/common/time';
import { ApiError } from '@ghatline/domain/contract/errors';
import { hasJoinedRide } from '@ghatline/domain/rides/policy';
import { isPlausibleDistance } from '@ghatline/domain/tracking/distance';
import type { UseCase } from '../common/UseCase';
import {
  assertRidePermission,
  assertRideState,
  assertRideVisible,
  lockRideAndClub,
} from '../rides/rideAccess';
import { reviseRideCredit } from './rideCredit';

export const reportDistance: UseCase<'reportDistance'> = (
  { database },
  { rideId, distanceKm },
  { userId },
) =>
  database.runInTransaction(async (transaction) => {
    const { tracking, now } = transaction;
    const ride = await lockRideAndClub(transaction, rideId, userId);
    assertRideVisible(ride, rideId);
    assertRidePermission(ride, hasJoinedRide);
    assertRideState(ride, 'active', 'completed');

    const { startedAt, endedAt } = await tracking.getTimeline(rideId, now);
    const durationMs = getElapsedMs(startedAt, endedAt);
    if (!isPlausibleDistance(distanceKm, durationMs)) {
      throw new ApiError(
        'IMPLAUSIBLE_DISTANCE',
        `distanceKm ${distanceKm} exceeds the speed limit over a duration of ${durationMs} ms`,
      );
    }
    const isRaised = await tracking.raiseDistance(rideId, userId, distanceKm);
    if (isRaised && ride.state === 'completed') await reviseRideCredit(transaction, ride, userId);
    return tracking.getStatus(rideId, userId);
  });
