import type { Coordinate } from '@ghatline/domain/common/geo';
import { ApiError } from '@ghatline/domain/contract/errors';
import { type Bounds, expandBounds, isInBounds } from '@ghatline/domain/maps/bounds';
import { mapErrors } from '@ghatline/domain/maps/errors';
import type { Geography } from '../../../ports/Geography';

/** About 55 km. A point this near the road data is joined to it by a dashed line. */
const BOUNDS_MARGIN_DEGREES = 0.5;
/** Takes in the emptiest parts of Ladakh and the Thar, and tours of Nepal and Bhutan. */
const MAX_PLACE_DISTANCE_KM = 200;
/** The coastline is coarse, and lacks small islands altogether. */
const COAST_TOLERANCE_KM = 10;
const SOUTH_ASIA_BOUNDS = { west: 60, south: 0, east: 105, north: 40 };

type CoverageErrorCode = 'POINT_AT_SEA' | 'POINT_NOT_COVERED';

/** Whether `point` is in India or near its border. */
function isInServiceArea(geography: Geography, point: Coordinate): boolean {
  // The small radius answers for most points, without listing hundreds of places.
  return [COAST_TOLERANCE_KM, MAX_PLACE_DISTANCE_KM].some(
    (radiusKm) => geography.findPlacesWithin(point, radiusKm).length > 0,
  );
}

function findCoverageError(
  geography: Geography,
  bounds: Bounds,
  point: Coordinate,
): CoverageErrorCode | null {
  if (!isInBounds(point, expandBounds(bounds, BOUNDS_MARGIN_DEGREES))) return 'POINT_NOT_COVERED';
  if (geography.findPlacesWithin(point, COAST_TOLERANCE_KM).length > 0) return null;
  if (!geography.isNearLand(point, COAST_TOLERANCE_KM)) return 'POINT_AT_SEA';
  return isInServiceArea(geography, point) ? null : 'POINT_NOT_COVERED';
}

/** Refuses waypoints in the sea or far outside `bounds`, with a message beside each of them. */
export function assertWaypointsCovered(
  geography: Geography,
  bounds: Bounds,
  waypoints: Coordinate[],
): void {
  const problems = waypoints.flatMap((waypoint, index) => {
    const code = findCoverageError(geography, bounds, waypoint);
    return code ? { code, field: `waypoints.${index}` } : [];
  });
  if (!problems[0]) return;

  const { code, field } = problems[0];
  const reason = code === 'POINT_AT_SEA' ? 'in the sea, outside' : 'outside';
  throw new ApiError(code, `${field} is ${reason} the area that the map covers`, {
    fields: Object.fromEntries(
      problems.map((problem) => [problem.field, mapErrors[problem.code].displayText]),
    ),
  });
}

/** Refuses a given line that is not in or near India. It needs no road data, so none is required. */
export function assertLineCovered(geography: Geography, line: Coordinate[]): void {
  const isCovered =
    line.every((point) => isInBounds(point, SOUTH_ASIA_BOUNDS)) &&
    [...line.slice(0, 1), ...line.slice(-1)].some((end) => isInServiceArea(geography, end));
  if (isCovered) return;
  throw new ApiError('ROUTE_NOT_COVERED', 'the line is outside the area that the map covers', {
    fields: { routePolyline: mapErrors.ROUTE_NOT_COVERED.displayText },
  });
}
