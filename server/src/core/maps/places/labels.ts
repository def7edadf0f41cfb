import type { Coordinate } from '@ghatline/domain/common/geo';
import { formatCoordinate } from '@ghatline/domain/maps/coordinateText';
import type { Waypoint } from '@ghatline/domain/maps/routeSchemas';
import type { PlaceRepository } from '../../../ports/repositories/PlaceRepository';
import { describeCoordinates } from './reverseGeocode';

export async function labelCoordinate(
  places: PlaceRepository,
  coordinate: Coordinate,
): Promise<string> {
  const [place] = await describeCoordinates(places, [coordinate]);
  return place?.label ?? formatCoordinate(coordinate);
}

/** Names each waypoint that has no label after its nearest place. */
export async function labelWaypoints(
  places: PlaceRepository,
  waypoints: Waypoint[],
): Promise<Waypoint[]> {
  if (waypoints.every(({ label }) => label)) return waypoints;
  const points = await describeCoordinates(places, waypoints);
  return waypoints.map((waypoint, index) => ({
    ...waypoint,
    label: waypoint.label || (points[index]?.label ?? ''),
  }));
}
