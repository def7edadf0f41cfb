import type { Page, PageInput } from '@ghatline/domain/common/paging';
import { isLedgerMember } from '@ghatline/domain/expenses/policy';
import {
  canViewParticipant,
  canViewParticipants,
  canViewPhone,
  hasJoinedRide,
} from '@ghatline/domain/rides/policy';
import { getExpiryCutoff } from '@ghatline/domain/rides/schedule';
import type { Ride, RideSummary } from '@ghatline/domain/rides/schemas';
import type { Repositories } from '../../ports/Database';
import type { RideFilter } from '../../ports/repositories/RideRepository';
import type { UseCase } from '../common/UseCase';
import { findSearchOrigin } from '../profile/searchOrigin';
import { assertRideVisible, getVisibleRide } from './rideAccess';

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
  if (!ride || !isAuthorized) assertRideVisible(ride, rideId);
  const ownEntry = ride.participants.find((participant) => participant.userId === userId);
  const waitlist = ride.participants.filter(({ status }) => status === 'waitlisted');
  const canViewExpenses = isLedgerMember({
    isJoined: hasJoinedRide(ride),
    balanceMinor: ride.viewerBalanceMinor,
  });
  return {
    ...ride,
    expenseTotalMinor: canViewExpenses ? ride.expenseTotalMinor : null,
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

/** Lists rides, without the riders whom the filter's viewer may not see. */
export async function loadRidePage(
  { rides }: Repositories,
  filter: RideFilter,
  page: PageInput,
): Promise<Page<RideSummary>> {
  const { items, nextCursor } = await rides.listRides(filter, page);
  return {
    items: items.map((ride) => (canViewParticipants(ride) ? ride : { ...ride, previewRiders: [] })),
    nextCursor,
  };
}

export const listRides: UseCase<'listRides'> = async (
  { database, timeSource },
  input,
  { userId },
) => {
  const { clubId, scope = clubId ? 'discover' : 'mine' } = input;
  const expiryCutoff = getExpiryCutoff(timeSource.getCurrentTime());
  const center =
    scope === 'discover' && !clubId ? await findSearchOrigin(database, userId, input) : null;
  const area = center ? { center, radiusKm: NEARBY_RADIUS_KM } : undefined;
  return loadRidePage(database, { scope, clubId, viewerId: userId, expiryCutoff, area }, input);
};
