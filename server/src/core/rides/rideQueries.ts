import {
  canViewParticipant,
  canViewParticipants,
  canViewPhone,
  hasJoinedRide,
} from '@ghatline/domain/rides/policy';
import { getExpiryCutoff } from '@ghatline/domain/rides/schedule';
import type { Ride } from '@ghatline/domain/rides/schemas';
import type { Repositories } from '../../ports/Database';
import type { RideFilter } from '../../ports/repositories/RideRepository';
import type { UseCase } from '../common/UseCase';
import { assertVisible, getVisibleRide } from './rideAccess';

const NEARBY_RADIUS_KM = 150;

/**
 * Returns the ride as `userId` may see it. `isAuthorized` skips the visibility check, for the
 * response to a change that ended the caller's own access.
 */
export async function getRideDetail(
  { rides }: Repositories,
  rideId: string,
  userId: string,
  isAuthorized = false,
): Promise<Ride> {
  const ride = await rides.findRideDetail(rideId, userId);
  if (!ride || !isAuthorized) assertVisible(ride, rideId);
  const ownEntry = ride.participants.find((participant) => participant.userId === userId);
  const waitlist = ride.participants.filter(({ status }) => status === 'waitlisted');
  return {
    ...ride,
    expenseTotalMinor: hasJoinedRide(ride) ? ride.expenseTotalMinor : null,
    waitlistCount: waitlist.length,
    participants: ride.participants
      .filter((participant) => canViewParticipant(ride, participant))
      .map((entry) => (canViewPhone(ride, entry) ? entry : { ...entry, phone: null })),
    viewer: {
      ...ride.viewer,
      waitlistPosition: ownEntry?.status === 'waitlisted' ? waitlist.indexOf(ownEntry) + 1 : null,
      bikeId: ownEntry?.bikeId ?? null,
      phoneVisibility: ownEntry?.phoneVisibility ?? 'none',
    },
  };
}

export const getRide: UseCase<'getRide'> = ({ database }, { rideId }, { userId }) =>
  getRideDetail(database, rideId, userId);

export const getRideRoute: UseCase<'getRideRoute'> = async ({ database }, { rideId }, caller) => {
  await getVisibleRide(database, rideId, caller.userId);
  return database.rides.getRoute(rideId);
};

/** Around the given position, or else the rider's city. With neither, the area is unlimited. */
async function findNearbyArea(
  { users }: Repositories,
  userId: string,
  { lat, lng }: { lat?: number; lng?: number },
): Promise<RideFilter['area']> {
  const radiusKm = NEARBY_RADIUS_KM;
  if (lat !== undefined && lng !== undefined) return { center: { lat, lng }, radiusKm };
  const { cityLat, cityLng } = await users.getUser(userId);
  if (cityLat === null || cityLng === null) return undefined;
  return { center: { lat: cityLat, lng: cityLng }, radiusKm };
}

export const listRides: UseCase<'listRides'> = async (
  { database, timeSource },
  input,
  { userId },
) => {
  const { clubId, scope = clubId ? 'discover' : 'mine' } = input;
  const expiryCutoff = getExpiryCutoff(timeSource.getCurrentTime());
  const area =
    scope === 'discover' && !clubId ? await findNearbyArea(database, userId, input) : undefined;
  const { items, nextCursor } = await database.rides.listRides(
    { scope, clubId, viewerId: userId, expiryCutoff, area },
    input,
  );
  return {
    items: items.map((ride) => (canViewParticipants(ride) ? ride : { ...ride, previewRiders: [] })),
    nextCursor,
  };
};
