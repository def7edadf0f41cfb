import { hasClubPermission } from '@ghatline/domain/clubs/policy';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { Waypoint } from '@ghatline/domain/maps/routeSchemas';
import type { Transaction } from '../../ports/Database';
import type { Dependencies } from '../common/Dependencies';
import { describeCoordinates } from '../maps/places/reverseGeocode';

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

/** Names each waypoint that has no label after its nearest place. */
export async function labelWaypoints(
  { database }: Dependencies,
  waypoints: Waypoint[],
): Promise<Waypoint[]> {
  if (waypoints.every(({ label }) => label)) return waypoints;
  const places = await describeCoordinates(database.places, waypoints);
  return waypoints.map((waypoint, index) => ({
    ...waypoint,
    label: waypoint.label || (places[index]?.label ?? ''),
  }));
}
