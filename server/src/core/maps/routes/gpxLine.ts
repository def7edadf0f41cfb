import { calculateDistanceKm, type Coordinate } from '@ghatline/domain/common/geo';
import { ApiError } from '@ghatline/domain/contract/errors';
import {
  calculateLengthKm,
  decodePolyline,
  encodePolyline,
  listAdjacentPairs,
  thinLine,
} from '@ghatline/domain/maps/polyline';
import { MAX_WAYPOINT_COUNT } from '@ghatline/domain/maps/routeSchemas';
import { isPlaceholderCoordinate } from '@ghatline/domain/tracking/pings';
import type { GpxRoute } from '../../../ports/FileProcessor';
import type { GpxDocument, GpxLine, GpxPoint } from '../../../ports/GpxParser';
import { locateOnLine } from './lineLegs';

/** Closer points add only rounding noise to the length. */
const MIN_POINT_SPACING_KM = 0.005;
/** Keeps the polyline of any route within `MAX_POLYLINE_LENGTH`. */
const MAX_POINT_COUNT = 60_000;
/** The days of one tour meet at a hotel. Tracks that are farther apart are separate rides. */
const MAX_TRACK_GAP_KM = 25;
/** A named point this near the line is a stop on it. */
const STOP_TOLERANCE_KM = 0.3;

/** The file's tracks, else its routes, else its waypoints in order. */
function selectGpxLines({ tracks, routes, waypoints }: GpxDocument): GpxLine[] {
  const candidates: GpxLine[][] = [tracks, routes, [{ points: waypoints }]];
  for (const candidate of candidates) {
    const lines = candidate
      .map((line) => ({
        ...line,
        points: line.points.filter((point) => !isPlaceholderCoordinate(point)),
      }))
      .filter(({ points }) => points.length > 1);
    // Some exporters write one track twice.
    const distinctLines = new Map(lines.map((line) => [encodePolyline(line.points), line]));
    if (lines.length > 0) return [...distinctLines.values()];
  }
  throw new ApiError('GPX_NO_POINTS', 'file has no track or route with at least 2 points');
}

/** Joins `lines` into one encoded polyline. */
function joinGpxLines(lines: GpxLine[]): string {
  for (const [before, after] of listAdjacentPairs(lines)) {
    const gapKm = calculateLengthKm([...before.points.slice(-1), ...after.points.slice(0, 1)]);
    if (gapKm > MAX_TRACK_GAP_KM) {
      throw new ApiError(
        'GPX_SEPARATE_TRACKS',
        `a track starts ${Math.round(gapKm)} km from the end of the previous track`,
      );
    }
  }
  const points = lines.flatMap((line) => line.points);
  const spacingKm =
    points.length > MAX_POINT_COUNT ? calculateLengthKm(points) / MAX_POINT_COUNT : 0;
  return encodePolyline(thinLine(points, Math.max(MIN_POINT_SPACING_KM, spacingKm)));
}

function isSameStop(first: Coordinate, second: Coordinate): boolean {
  return calculateDistanceKm(first, second) <= STOP_TOLERANCE_KM;
}

function listNamedPoints({ routes, waypoints }: GpxDocument): GpxPoint[] {
  return (
    [waypoints, routes.flatMap((route) => route.points)]
      .map((points) => points.filter(({ name }) => name?.trim()))
      // More names than a ride has stops are turn cues or points of interest.
      .filter((points) => points.length <= MAX_WAYPOINT_COUNT)
      .flat()
  );
}

function findFarthestPoint(line: Coordinate[], origin: Coordinate): Coordinate {
  return line.reduce((farthest, point) =>
    calculateDistanceKm(origin, point) > calculateDistanceKm(origin, farthest) ? point : farthest,
  );
}

/** The ends of `line`, and between them the file's named points that lie on it, in riding order. */
function selectGpxStops(document: GpxDocument, line: Coordinate[]): GpxPoint[] {
  const namedPoints = listNamedPoints(document);
  const [start, end] = [...line.slice(0, 1), ...line.slice(-1)].map((point) => ({
    ...point,
    name: namedPoints.find((namedPoint) => isSameStop(namedPoint, point))?.name,
  }));
  if (!start || !end) return [];

  const stops: GpxPoint[] = namedPoints
    .filter((point, index) =>
      [start, end, ...namedPoints.slice(0, index)].every((other) => !isSameStop(point, other)),
    )
    .map((point) => ({ ...point, ...locateOnLine(line, point) }))
    .filter(({ gapKm }) => gapKm <= STOP_TOLERANCE_KM)
    .sort((first, second) => first.index - second.index)
    .slice(0, MAX_WAYPOINT_COUNT - 2);
  // Its start and end alone would not say where a loop goes.
  if (stops.length === 0 && isSameStop(start, end)) stops.push(findFarthestPoint(line, start));
  return [start, ...stops, end];
}

export function selectGpxRoute(document: GpxDocument): GpxRoute {
  const lines = selectGpxLines(document);
  const routePolyline = joinGpxLines(lines);
  const stops = selectGpxStops(document, decodePolyline(routePolyline));
  return { names: [document.name, lines[0]?.name], routePolyline, stops };
}
