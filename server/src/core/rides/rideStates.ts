import { getElapsedMs, HOUR_MS } from '@ghatline/domain/common/time';
import { ApiError } from '@ghatline/domain/contract/errors';
import { canManageRide, hasJoinedRide, isRideCreator } from '@ghatline/domain/rides/policy';
import { getStartWindowOpening, isStartWindowOpen } from '@ghatline/domain/rides/schedule';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import type { RideChanges } from '../../ports/repositories/RideRepository';
import type { UseCase } from '../common/UseCase';
import { creditRides, loadRideCredits } from '../tracking/rideCredit';
import {
  assertRidePermission,
  assertRideState,
  assertRideVisible,
  lockRideAndClub,
  lockRidesInScope,
  lockVisibleRoster,
} from './rideAccess';
import { notifyCancellations, notifyRideStart } from './rideNotifications';
import { getRideDetail } from './rideQueries';

/** After a longer wait for a signal, the ride may be over, so its start is recorded silently. */
const MAX_START_NOTIFICATION_DELAY_MS = HOUR_MS;

export const startRide: UseCase<'startRide'> = ({ database }, { rideId, startedAt }, { userId }) =>
  database.runInTransaction(async (transaction) => {
    const { rides, participants, now } = transaction;
    const roster = await lockVisibleRoster(transaction, rideId, userId);
    const { ride } = roster;
    assertRidePermission(ride, canManageRide);
    if (ride.state !== 'active') {
      assertRideState(ride, 'planned');
      const startTime = startedAt && new Date(startedAt) < now ? new Date(startedAt) : now;
      if (!isStartWindowOpen(ride, startTime)) {
        const opensAt = getStartWindowOpening(ride).toISOString();
        throw new ApiError('START_WINDOW_NOT_OPEN', `ride ${rideId} can start from ${opensAt}`);
      }
      await rides.updateRides({ id: rideId, state: 'active', startedAt: startTime });
      if (hasJoinedRide(ride)) {
        await participants.updateParticipants(rideId, [userId], { isCheckedIn: true });
        await transaction.tracking.beginSharing(rideId, userId);
      }
      transaction.publishEvent({ type: 'ride_state_changed', rideId, state: 'active' });
      if (getElapsedMs(startTime, now) <= MAX_START_NOTIFICATION_DELAY_MS) {
        await notifyRideStart(transaction, roster);
      }
    }
    return getRideDetail(transaction, rideId, userId);
  });

/** Completes active rides. The caller holds their locks, and those of their clubs. */
export async function completeRides(transaction: Transaction, rides: RideHeader[]): Promise<void> {
  if (rides.length === 0) return;
  const { tracking, now } = transaction;
  await tracking.clearAllSharing(rides.map(({ id }) => id));
  const credits = await loadRideCredits(transaction, rides);
  await transaction.rides.updateRides(
    ...credits.map(({ ride, actualKm }) => ({
      id: ride.id,
      state: 'completed' as const,
      endedAt: now,
      actualKm,
    })),
  );
  for (const { id: rideId } of rides) {
    transaction.publishEvent({ type: 'ride_state_changed', rideId, state: 'completed' });
  }
  await creditRides(transaction, credits);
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
      if (absentUserIds.length > 0) await transaction.tracking.markAbsent(rideId, absentUserIds);
      await completeRides(transaction, [ride]);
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
  const changes: RideChanges = { state: 'cancelled', cancelReason: reason || null };
  await transaction.rides.updateRides(...rides.map(({ id }) => ({ id, ...changes })));
  for (const { id: rideId } of rides) {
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
    const rides = await lockRidesInScope(transaction, { rideId, userId, scope }, isRideCreator);
    const [firstRide] = rides;
    assertRidePermission(firstRide, isRideCreator);
    assertRideState(firstRide, 'planned', 'cancelled');
    const plannedRides = rides.filter(({ state }) => state === 'planned');
    await cancelRides(transaction, plannedRides, reason);
    return getRideDetail(transaction, rideId, userId);
  });
