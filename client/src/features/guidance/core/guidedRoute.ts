import { calculateDistanceKm, type Coordinate } from '@ghatline/domain/common/geo';
import {
  calculateCumulativeKm,
  decodePolyline,
  interpolateCoordinate,
  listAdjacentPairs,
} from '@ghatline/domain/maps/polyline';
import type { RoadDataLevel, Route, RouteStep } from '@ghatline/domain/maps/routeSchemas';

const SEGMENTS_PER_CHUNK = 32;
const ROUND_TRIP_GAP_RATIO = 0.05;
const STREET_ARRIVAL_RADIUS_KM = 0.04;
/** Off street-level roads a waypoint is often a town, which a rider reaches before its centre. */
const TOWN_ARRIVAL_RADIUS_KM = 0.4;

export interface RouteSegment {
  from: Coordinate;
  to: Coordinate;
  startKm: number;
  endKm: number;
  /** `street` follows imported roads, `track` a GPX file, and `coarse` may be kilometres out. */
  precision: 'street' | 'track' | 'coarse';
}

/** Consecutive segments inside a circle, which a search for a distant position skips. */
interface SegmentChunk {
  center: Coordinate;
  radiusKm: number;
  startKm: number;
  segments: RouteSegment[];
}

interface GuidedLeg {
  startKm: number;
  endKm: number;
  /** The leg counts as ridden from here on. */
  arrivalKm: number;
  durationMinutes: number;
}

export interface GuidedStep extends RouteStep {
  roadDataLevel: RoadDataLevel;
  alongKm: number;
}

/** A route prepared for guidance. Every `...Km` position is measured from its start. */
export interface GuidedRoute {
  source: Route;
  lengthKm: number;
  isRoundTrip: boolean;
  chunks: SegmentChunk[];
  legs: GuidedLeg[];
  steps: GuidedStep[];
}

function getPrecision(route: Route, index: number): RouteSegment['precision'] {
  if (route.source === 'gpx') return 'track';
  const containsIndex = (range: { startIndex: number; endIndex: number }): boolean =>
    index >= range.startIndex && index < range.endIndex;
  const leg = route.legs.find(containsIndex);
  const isStreet = leg?.roadDataLevel === 'street' && !leg.offRoadRanges.some(containsIndex);
  return isStreet ? 'street' : 'coarse';
}

function groupIntoChunks(segments: RouteSegment[]): SegmentChunk[] {
  return segments.flatMap(({ from: center, startKm }, index) => {
    if (index % SEGMENTS_PER_CHUNK !== 0) return [];
    const members = segments.slice(index, index + SEGMENTS_PER_CHUNK);
    const radiusKm = (members.at(-1)?.endKm ?? startKm) - startKm;
    return { center, radiusKm, startKm, segments: members };
  });
}

export function buildGuidedRoute(route: Route): GuidedRoute {
  const points = decodePolyline(route.routePolyline);
  const cumulativeKm = calculateCumulativeKm(points);
  const getAlongKm = (index: number): number => cumulativeKm[index] ?? 0;
  const lengthKm = getAlongKm(points.length - 1);
  const [start, end] = [points[0], points.at(-1)];
  const endGapKm = start && end ? calculateDistanceKm(start, end) : 0;
  const segments = listAdjacentPairs(points).map(([from, to], index) => ({
    from,
    to,
    startKm: getAlongKm(index),
    endKm: getAlongKm(index + 1),
    precision: getPrecision(route, index),
  }));

  return {
    source: route,
    lengthKm,
    isRoundTrip: endGapKm < lengthKm * ROUND_TRIP_GAP_RATIO,
    chunks: groupIntoChunks(segments.filter(({ startKm, endKm }) => endKm > startKm)),
    legs: route.legs.map(({ startIndex, endIndex, roadDataLevel, durationMinutes }) => {
      const [startKm, endKm] = [getAlongKm(startIndex), getAlongKm(endIndex)];
      const radiusKm =
        roadDataLevel === 'street' ? STREET_ARRIVAL_RADIUS_KM : TOWN_ARRIVAL_RADIUS_KM;
      const arrivalKm = endKm - Math.min(radiusKm, (endKm - startKm) / 4);
      return { startKm, endKm, arrivalKm, durationMinutes };
    }),
    steps: route.legs.flatMap(({ steps, roadDataLevel }) =>
      steps
        .filter(({ maneuver }) => maneuver !== 'depart')
        .map((step) => ({ ...step, roadDataLevel, alongKm: getAlongKm(step.polylineIndex) })),
    ),
  };
}

/** The point of the route at `alongKm`, or undefined beyond its end. */
export function findPointAt({ chunks }: GuidedRoute, alongKm: number): Coordinate | undefined {
  const segment = chunks
    .findLast(({ startKm }) => startKm <= alongKm)
    ?.segments.find(({ endKm }) => endKm >= alongKm);
  if (!segment) return undefined;
  const { from, to, startKm, endKm } = segment;
  return interpolateCoordinate(from, to, (alongKm - startKm) / (endKm - startKm));
}
