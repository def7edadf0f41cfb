import { calculateDistanceKm, type Coordinate } from '@ghatline/domain/common/geo';
import { ApiError } from '@ghatline/domain/contract/errors';
import { listAdjacentPairs } from '@ghatline/domain/maps/polyline';
import type { Waypoint } from '@ghatline/domain/maps/routeSchemas';
import type { Geography } from '../../../ports/Geography';
import type { LegDraft } from './assembleRoute';
import { createArrivalStep, createStep } from './instructions';
import { DETAILED_LINE_SPEEDS, estimateRidingMinutes } from './ridingTime';

const MAX_WAYPOINT_GAP_KM = 2;
/** Two passes of a line that differ by less than this are on the same road. */
const SAME_ROAD_TOLERANCE_KM = 0.1;
/** A longer segment is a gap in the recording, or a planner's straight line between two stops. */
const MAX_ROAD_SEGMENT_KM = 5;
/** A file does not say which of its roads are highways. */
const MIXED_ROAD_SPEED_KMH = 50;

interface LinePosition {
  index: number;
  /** The distance between the point and the line. */
  gapKm: number;
}

/** The point of `line` nearest to `target`, on the first pass by it from `startIndex` on. */
export function locateOnLine(line: Coordinate[], target: Coordinate, startIndex = 0): LinePosition {
  const gapsKm = line.slice(startIndex).map((point) => calculateDistanceKm(point, target));
  const gapKm = gapsKm.reduce((minimum, value) => Math.min(minimum, value));
  let offset = gapsKm.findIndex((value) => value <= gapKm + SAME_ROAD_TOLERANCE_KM);
  while ((gapsKm[offset + 1] ?? Infinity) < (gapsKm[offset] ?? 0)) offset++;
  return { index: startIndex + offset, gapKm };
}

function assertOnLine(waypoint: Waypoint, waypointIndex: number, linePoint?: Coordinate): void {
  if (linePoint && calculateDistanceKm(waypoint, linePoint) <= MAX_WAYPOINT_GAP_KM) return;
  const field = `waypoints.${waypointIndex}`;
  throw new ApiError(
    'INVALID_INPUT',
    `${field} is over ${MAX_WAYPOINT_GAP_KM} km from its part of routePolyline`,
    { fields: { [field]: 'This point isn’t on the imported route' } },
  );
}

function createLineLeg(geography: Geography, points: Coordinate[], to: Waypoint): LegDraft {
  return {
    roadDataLevel: 'unmapped',
    points,
    durationMinutes: estimateRidingMinutes(
      geography,
      points,
      DETAILED_LINE_SPEEDS,
      MIXED_ROAD_SPEED_KMH,
    ),
    offRoadRanges: listAdjacentPairs(points).flatMap((segment, startIndex) =>
      calculateDistanceKm(...segment) > MAX_ROAD_SEGMENT_KM
        ? { startIndex, endIndex: startIndex + 1 }
        : [],
    ),
    steps: [createStep('depart', 'along the route', 0), createArrivalStep(to, points.length - 1)],
  };
}

/** Splits a given line into legs at `waypoints`. The line stays as it is, and gets no turns. */
export function createLineLegs(
  geography: Geography,
  line: Coordinate[],
  waypoints: Waypoint[],
): LegDraft[] {
  let startIndex = 0;
  return listAdjacentPairs(waypoints).map(([from, to], legIndex) => {
    const isLastLeg = legIndex === waypoints.length - 2;
    const endIndex = isLastLeg ? line.length - 1 : locateOnLine(line, to, startIndex).index;
    const points = line.slice(startIndex, endIndex + 1);
    assertOnLine(from, legIndex, points[0]);
    assertOnLine(to, legIndex + 1, points.at(-1));
    startIndex = endIndex;
    return createLineLeg(geography, points, to);
  });
}
