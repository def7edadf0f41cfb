import { type ClubPermission, hasClubPermission } from '../clubs/policy';
import { getElapsedMs } from '../common/time';
import type { Participant, PhoneVisibility, RideHeader } from './schemas';

/** What the policy reads. Every ride that the API returns has these fields. */
export type RideAccess = Pick<
  RideHeader,
  'creatorId' | 'visibility' | 'state' | 'startedAt' | 'viewer'
>;

/** What decides a request to join. */
export type RideAdmission = RideAccess &
  Pick<RideHeader, 'capacity' | 'joinedCount' | 'requiresApproval'>;

/** Whether the ride is planned or active. */
export function isRideOpen({ state }: Pick<RideHeader, 'state'>): boolean {
  return state === 'planned' || state === 'active';
}

export function hasJoinedRide({ viewer }: RideAccess): boolean {
  return viewer.status === 'joined';
}

/** Whether the viewer is joined, waitlisted or pending. */
export function isSignedUp({ viewer }: RideAccess): boolean {
  return viewer.status !== null && viewer.status !== 'left';
}

export function isRideCreator({ creatorId, viewer }: RideAccess): boolean {
  return creatorId === viewer.userId;
}

/** A private ride stays private even when it names a club. */
function hasClubAccess(
  { visibility, viewer }: RideAccess,
  permission: ClubPermission = 'viewRides',
): boolean {
  if (visibility === 'private' || !viewer.clubRole) return false;
  return hasClubPermission({ role: viewer.clubRole, status: 'active' }, permission);
}

/** `hasCode` opens a private ride. A club ride's code leads an outsider to the club instead. */
export function canViewRide(ride: RideAccess, hasCode = false): boolean {
  if (ride.visibility === 'public' || isSignedUp(ride) || hasClubAccess(ride)) return true;
  return hasCode && ride.visibility === 'private';
}

export function canViewParticipants(ride: RideAccess): boolean {
  return hasJoinedRide(ride) || hasClubAccess(ride);
}

/** Covers editing, starting, ending, approving, removing and assigning roles. */
export function canManageRide(ride: RideAccess): boolean {
  return isRideCreator(ride) || ride.viewer.role === 'lead' || hasClubAccess(ride, 'leadRides');
}

export function canTakeOverRide(ride: RideAccess): boolean {
  return hasClubAccess(ride, 'manageClub');
}

export function canCheckInOthers(ride: RideAccess): boolean {
  return canManageRide(ride) || ride.viewer.role === 'sweep';
}

function isMemberSinceBeforeStart(ride: RideAccess): boolean {
  const { clubJoinedAt } = ride.viewer;
  if (!hasClubAccess(ride) || !clubJoinedAt) return false;
  return !ride.startedAt || getElapsedMs(clubJoinedAt, ride.startedAt) > 0;
}

/** The code admits its holder after the start, so it goes only to those who need none. */
export function canShareRideInvite(ride: RideAccess): boolean {
  return hasJoinedRide(ride) || canManageRide(ride) || isMemberSinceBeforeStart(ride);
}

/** Returns why the viewer cannot join a ride that they can see, or null if they can. */
export function findJoinRefusal(
  ride: RideAccess,
  hasCode = false,
): 'BANNED' | 'INVALID_RIDE_STATE' | 'RIDE_CODE_REQUIRED' | null {
  if (!isRideOpen(ride)) return 'INVALID_RIDE_STATE';
  if (ride.viewer.isBanned) return 'BANNED';
  // Joining an active ride reveals live positions.
  const isAdmitted = hasCode || isSignedUp(ride) || isMemberSinceBeforeStart(ride);
  return ride.state === 'active' && !isAdmitted ? 'RIDE_CODE_REQUIRED' : null;
}

export function countFreeSlots(ride: Pick<RideHeader, 'capacity' | 'joinedCount'>): number {
  return ride.capacity - ride.joinedCount;
}

/** The status that the viewer would get by joining now. */
export function getJoinStatus(ride: RideAdmission): 'joined' | 'waitlisted' | 'pending' {
  if (!canManageRide(ride) && (ride.requiresApproval || ride.viewer.needsApproval)) {
    return 'pending';
  }
  return countFreeSlots(ride) > 0 ? 'joined' : 'waitlisted';
}

export function canViewParticipant(
  ride: RideAccess,
  { userId, status }: Pick<Participant, 'userId' | 'status'>,
): boolean {
  if (userId === ride.viewer.userId) return true;
  return status === 'pending' ? canManageRide(ride) : canViewParticipants(ride);
}

/** A number is shown only between joined riders, and only until the ride is over. */
export function canViewPhone(
  ride: RideAccess,
  owner: Pick<Participant, 'role' | 'status'> & { phoneVisibility: PhoneVisibility },
): boolean {
  if (owner.phoneVisibility === 'none' || owner.status !== 'joined') return false;
  if (!isRideOpen(ride) || !hasJoinedRide(ride)) return false;
  const isShownToAll = owner.phoneVisibility === 'all' && owner.role !== 'rider';
  return isShownToAll || ride.viewer.role !== 'rider';
}
