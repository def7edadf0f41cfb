import { hasClubPermission } from '@ghatline/domain/clubs/policy';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { SeriesScope } from '@ghatline/domain/rides/inputSchemas';
import { canManageRide, canViewRide, type RideAccess } from '@ghatline/domain/rides/policy';
import type { Roster } from '@ghatline/domain/rides/roster';
import type { RideHeader, RideState } from '@ghatline/domain/rides/schemas';
import type { Repositories, Transaction } from '../../ports/Database';
import type { RideRecord } from '../../ports/repositories/RideRepository';
import { awaitInOrder } from '../common/awaitInOrder';

type RidePermission = (ride: RideAccess) => boolean;

export function assertRideVisible<Ride extends RideAccess>(
  ride: Ride | null,
  rideId: string,
  hasCode = false,
): asserts ride is Ride {
  if (!ride || !canViewRide(ride, hasCode)) {
    throw new ApiError('NOT_FOUND', `ride ${rideId} does not exist or is not visible`);
  }
}

export function assertRidePermission(ride: RideHeader, isAllowed: RidePermission): void {
  if (!isAllowed(ride)) {
    throw new ApiError('FORBIDDEN', `caller fails ${isAllowed.name} for ride ${ride.id}`);
  }
}

export function assertRideState(ride: RideHeader, ...expectedStates: RideState[]): void {
  if (!expectedStates.includes(ride.state)) {
    throw new ApiError(
      'INVALID_RIDE_STATE',
      `ride ${ride.id} has state ${ride.state}, expected ${expectedStates.join(' or ')}`,
    );
  }
}

export async function getVisibleRide(
  { rides }: Repositories,
  rideId: string,
  userId: string,
  hasCode = false,
): Promise<RideRecord> {
  const ride = await rides.findRide(rideId, userId);
  assertRideVisible(ride, rideId, hasCode);
  return ride;
}

export async function lockVisibleRide(
  transaction: Transaction,
  rideId: string,
  userId: string,
): Promise<RideRecord> {
  await transaction.rides.lockRide(rideId);
  return getVisibleRide(transaction, rideId, userId);
}

export async function lockVisibleRoster(
  transaction: Transaction,
  rideId: string,
  userId: string,
): Promise<Roster> {
  const [ride, entries] = await awaitInOrder(
    lockVisibleRide(transaction, rideId, userId),
    transaction.participants.listParticipants(rideId),
  );
  return { ride, entries };
}

/** For a change that also updates the club's totals. It checks no access. */
export async function lockRideAndClub(
  { clubs, rides }: Transaction,
  rideId: string,
  viewerId: string | null,
): Promise<RideRecord | null> {
  const clubId = (await rides.findRide(rideId, viewerId))?.clubId;
  const [, , ride] = await awaitInOrder(
    clubId ? clubs.lockClub(clubId) : Promise.resolve(),
    rides.lockRide(rideId),
    rides.findRide(rideId, viewerId),
  );
  return ride;
}

/** Requires a planned or active ride that its viewer manages. */
export function assertRideManageable(ride: RideHeader): void {
  assertRidePermission(ride, canManageRide);
  assertRideState(ride, 'planned', 'active');
}

export async function lockManagedRoster(
  transaction: Transaction,
  rideId: string,
  userId: string,
): Promise<Roster> {
  const roster = await lockVisibleRoster(transaction, rideId, userId);
  assertRideManageable(roster.ride);
  return roster;
}

/** Returns the locked ride, then the later rides that `scope` covers and `isAllowed` accepts. */
export async function lockRidesInScope(
  transaction: Transaction,
  { rideId, userId, scope }: { rideId: string; userId: string; scope: SeriesScope },
  isAllowed: RidePermission,
): Promise<[RideRecord, ...RideRecord[]]> {
  if (scope === 'this') return [await lockVisibleRide(transaction, rideId, userId)];
  // The series first, since every transaction locks several rides in the order of their ids.
  const rideIds = await transaction.rides.lockOpenRides({ seriesRideId: rideId });
  const [ride, seriesRides] = await awaitInOrder(
    lockVisibleRide(transaction, rideId, userId),
    transaction.rides.findRides(rideIds, userId),
  );
  const laterRides = seriesRides.filter(
    (other) => other.state === 'planned' && other.startAt > ride.startAt && isAllowed(other),
  );
  return [ride, ...laterRides];
}

/** Keeps the rider's right to schedule the club's rides from ending before the commit. */
export async function lockSchedulingClub(
  { clubs, memberships }: Transaction,
  clubId: string,
  userId: string,
): Promise<void> {
  if (!(await clubs.lockClubShared(clubId))) {
    throw new ApiError('NOT_FOUND', `club ${clubId} does not exist`, {
      fields: { clubId: 'This club no longer exists' },
    });
  }
  if (!hasClubPermission(await memberships.findMembership(clubId, userId), 'leadRides')) {
    throw new ApiError('FORBIDDEN', `caller is not a lead or an admin of club ${clubId}`, {
      fields: { clubId: 'Only the club’s leads and admins can schedule its rides' },
    });
  }
}
