import { calculateDistanceKm } from '@ghatline/domain/common/geo';
import { ApiError } from '@ghatline/domain/contract/errors';
import { canViewProfile } from '@ghatline/domain/profile/policy';
import { getExpiryCutoff } from '@ghatline/domain/rides/schedule';
import type { Repositories } from '../../ports/Database';
import type { RiderProfileRecord } from '../../ports/repositories/RiderProfileRepository';
import type { UseCase } from '../common/UseCase';
import { resolveCity } from '../maps/places/resolveCity';
import { loadRidePage } from '../rides/rideQueries';
import { loadRiderStats } from '../tracking/stats';
import { DEFAULT_SEARCH_ORIGIN, findSearchOrigin } from './searchOrigin';

async function getVisibleProfile(
  { riderProfiles }: Repositories,
  userId: string,
  viewerId: string,
): Promise<RiderProfileRecord> {
  const profile = await riderProfiles.findProfile(userId, viewerId);
  if (profile && canViewProfile(profile, viewerId)) return profile;
  throw new ApiError('NOT_FOUND', `user ${userId} does not exist or is not visible to the caller`);
}

export const getRiderProfile: UseCase<'getRiderProfile'> = async (
  dependencies,
  { userId },
  caller,
) => {
  const { database } = dependencies;
  const profile = await getVisibleProfile(database, userId, caller.userId);
  const stats = await loadRiderStats(dependencies, userId);
  // The endpoint's output schema removes the private fields of the bikes and the statistics.
  return {
    ...profile,
    bikes: await database.bikes.listBikes(userId),
    stats,
    achievementCodes: stats.achievements.map(({ code }) => code),
  };
};

export const listRiderRides: UseCase<'listRiderRides'> = async (
  { database, timeSource },
  { userId: participantId, ...page },
  { userId: viewerId },
) => {
  await getVisibleProfile(database, participantId, viewerId);
  const expiryCutoff = getExpiryCutoff(timeSource.getCurrentTime());
  return loadRidePage(database, { scope: 'discover', viewerId, participantId, expiryCutoff }, page);
};

export const listNearbyRiders: UseCase<'listNearbyRiders'> = async (
  { database },
  input,
  { userId },
) => {
  const origin = await findSearchOrigin(database, userId, input);
  const city = input.q ? await resolveCity(database.places, input.q) : null;
  const searchTexts = [...new Set([input.q, city?.label])].flatMap((text) => text || []);
  const { items, nextCursor } = await database.riderProfiles.listNearbyRiders(
    { viewerId: userId, origin: origin ?? DEFAULT_SEARCH_ORIGIN, searchTexts },
    input,
  );
  return {
    items: items.map((rider) => ({
      ...rider,
      distanceKm:
        origin && rider.lat !== null ? Math.round(calculateDistanceKm(origin, rider)) : null,
    })),
    nextCursor,
  };
};
