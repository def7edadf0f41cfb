import { getElapsedMs, HOUR_MS } from '@ghatline/domain/common/time';
import { ApiError } from '@ghatline/domain/contract/errors';
import { listUserIds } from '@ghatline/domain/rides/participants';
import { canManageRide, hasJoinedRide, isRideCreator } from '@ghatline/domain/rides/policy';
import { getStartWindowOpening, isStartWindowOpen } from '@ghatline/domain/rides/schedule';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import type { UseCase } from '../common/UseCase';
import { creditRide } from '../tracking/rideCredit';
import {
  assertRidePermission,
  assertRideState,
  assertRideVisible,
  lockRideAndClub,
  lockRidesInScope,
  lockVisibleRide,
} from './rideAccess';
import { notifyCancellations, notifyRideStart } from './rideNotifications';
import { getRideDetail } from './rideQueries';

/** After a longer wait for a signal, the ride may be over, so its start is recorded silently. */
const MAX_START_NOTIFICATION_DELAY_MS = HOUR_MS;

export const startRide: UseCase<'startRide'> = ({ database }, { rideId, startedAt }, { userId }) =>
  database.runInTransaction(async (transaction) => {
    const { rides, participants, now } = transaction;
    const ride = await lockVisibleRide(transaction, rideId, userId);
    assertRidePermission(ride, canManageRide);
    if (ride.state !== 'active') {
      assertRideState(ride, 'planned');
      const startTime = startedAt && new Date(startedAt) < now ? new Date(startedAt) : now;
      if (!isStartWindowOpen(ride, startTime)) {
        const opensAt = getStartWindowOpening(ride).toISOString();
        throw new ApiError('START_WINDOW_NOT_OPEN', `ride ${rideId} can start from ${opensAt}`);
      }
      await rides.updateRide(rideId, {
        state: 'active',
        startedAt: startTime,
      });
      if (hasJoinedRide(ride)) {
        await participants.updateParticipants(rideId, [userId], { isCheckedIn: true });
        await transaction.tracking.beginSharing(rideId, userId);
      }
      transaction.publishEvent({ type: 'ride_state_changed', rideId, state: 'active' });
      if (getElapsedMs(startTime, now) <= MAX_START_NOTIFICATION_DELAY_MS) {
        await notifyRideStart(transaction, ride);
      }
    }
    return getRideDetail(transaction, rideId, userId);
  });

/**
 * Completes an active ride. The caller holds its club's lock and its own. The ride counts for each
 * joined rider outside `absentUserIds`.
 */
export async function completeRide(
  transaction: Transaction,
  ride: RideHeader,
  absentUserIds: string[],
): Promise<void> {
  const { rides, participants, now } = transaction;
  const joinedIds = listUserIds(await participants.listParticipants(ride.id), 'joined');
  const absentIds = joinedIds.filter((userId) => absentUserIds.includes(userId));
  await transaction.tracking.clearSharing(ride.id, joinedIds);
  await participants.updateParticipants(ride.id, absentIds, { isAbsent: true });
  await rides.updateRide(ride.id, { state: 'completed', endedAt: now });
  transaction.publishEvent({ type: 'ride_state_changed', rideId: ride.id, state: 'completed' });
  await creditRide(transaction, ride);
}

export const endRide: UseCase<'endRide'> = async (
  { database, pingRelay },
  { rideId, absentUserIds },
  { userId },
) => {
  await pingRelay.flushRide(rideId);
  return database.runInTransaction(async (transaction) => {
    const ride = await lockRideAndClub(transaction, rideId, userId);
    assertRideVisible(ride, rideId);
    assertRidePermission(ride, canManageRide);
    if (ride.state !== 'completed') {
      assertRideState(ride, 'active');
      await completeRide(transaction, ride, absentUserIds);
    }
    return getRideDetail(transaction, rideId, userId);
  });
};

/** Cancels locked, planned rides. Their participants stay, so that expenses can be settled. */
export async function cancelRides(
  transaction: Transaction,
  rides: RideHeader[],
  reason: string,
): Promise<void> {
  for (const { id: rideId } of rides) {
    await transaction.rides.updateRide(rideId, {
      state: 'cancelled',
      cancelReason: reason || null,
    });
    transaction.publishEvent({ type: 'ride_state_changed', rideId, state: 'cancelled' });
  }
  await notifyCancellations(transaction, rides, reason);
}

export const cancelRide: UseCase<'cancelRide'> = (
  { database },
  { rideId, reason, scope },
  { userId },
) =>
  database.runInTransaction(async (transaction) => {
    const ride = await lockVisibleRide(transaction, rideId, userId);
    assertRidePermission(ride, isRideCreator);
    assertRideState(ride, 'planned', 'cancelled');
    const rides = await lockRidesInScope(transaction, ride, scope, isRideCreator);
    const plannedRides = rides.filter(({ state }) => state === 'planned');
    await cancelRides(transaction, plannedRides, reason);
    return getRideDetail(transaction, rideId, userId);
  });
