import { calculateRiddenMinutes } from '@ghatline/domain/tracking/completion';
import {
  calculateRiderStats,
  type RiderStats,
  sumDistances,
} from '@ghatline/domain/tracking/stats';
import type { Dependencies } from '../common/Dependencies';
import type { UseCase } from '../common/UseCase';
import { assertRideState, getVisibleRide } from '../rides/rideAccess';

/** Checks no access. The result names no ride. */
export async function loadRiderStats(
  { database, timeSource }: Dependencies,
  userId: string,
): Promise<RiderStats> {
  return calculateRiderStats(
    await database.tracking.listCreditedRides(userId),
    await database.achievements.listAchievements(userId),
    timeSource.getCurrentTime(),
  );
}

export const getStats: UseCase<'getStats'> = (dependencies, _input, { userId }) =>
  loadRiderStats(dependencies, userId);

export const getRideCompletion: UseCase<'getRideCompletion'> = async (
  { database, timeSource },
  { rideId },
  { userId },
) => {
  const { achievements, clubs, tracking } = database;
  const ride = await getVisibleRide(database, rideId, userId);
  assertRideState(ride, 'completed');
  const timeline = await tracking.getTimeline(rideId, timeSource.getCurrentTime());
  const riders = await tracking.listCreditedRiders([rideId]);
  const ownRides = await tracking.listCreditedRides(userId);
  const milestones = ride.clubId ? await clubs.listMilestones(ride.clubId) : [];
  return {
    actualKm: ride.actualKm ?? 0,
    durationMinutes: calculateRiddenMinutes(timeline),
    riderCount: riders.length,
    ownDistanceKm: riders.find((rider) => rider.userId === userId)?.distanceKm ?? null,
    ownTotalKm: sumDistances(ownRides.filter(({ startedAt }) => startedAt <= timeline.startedAt)),
    achievements: await achievements.listAchievements(userId, rideId),
    // The completing transaction gave both the same time.
    clubMilestones: milestones.filter(({ reachedAt }) => reachedAt === timeline.endedAt),
  };
};
