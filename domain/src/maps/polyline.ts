import polyline from '@mapbox/polyline';
import { calculateDistanceKm, type Coordinate } from '../common/geo';
import type { RouteLeg } from './routeSchemas';

const POLYLINE_PRECISION = 5;

export interface LineSection {
  coordinates: Coordinate[];
  isDashed: boolean;
}

export function encodePolyline(points: readonly Coordinate[]): string {
  return polyline.encode(
    points.map(({ lat, lng }) => [lat, lng]),
    POLYLINE_PRECISION,
  );
}

export function decodePolyline(encoded: string, precision = POLYLINE_PRECISION): Coordinate[] {
  return polyline.decode(encoded, precision).map(([lat, lng]) => ({ lat, lng }));
}

/** For each point, the distance along the line from its first point. */
export function calculateCumulativeKm(points: readonly Coordinate[]): number[] {
  let totalKm = 0;
  return points.map(
    (point, index) => (totalKm += calculateDistanceKm(points[index - 1] ?? point, point)),
  );
}

/** Splits a route's line into solid sections on roads and dashed sections off the road data. */
export function splitRouteLine(route: {
  routePolyline: string;
  legs: readonly Pick<RouteLeg, 'offRoadRanges'>[];
}): LineSection[] {
  const points = decodePolyline(route.routePolyline);
  const sections: LineSection[] = [];
  let solidStartIndex = 0;
  for (const { startIndex, endIndex } of route.legs.flatMap((leg) => leg.offRoadRanges)) {
    sections.push(
      { coordinates: points.slice(solidStartIndex, startIndex + 1), isDashed: false },
      { coordinates: points.slice(startIndex, endIndex + 1), isDashed: true },
    );
    solidStartIndex = endIndex;
  }
  sections.push({ coordinates: points.slice(solidStartIndex), isDashed: false });
  return sections.filter(({ coordinates }) => coordinates.length > 1);
}

export function calculateLengthKm(points: readonly Coordinate[]): number {
  return calculateCumulativeKm(points).at(-1) ?? 0;
}

/** Drops each point that is within `spacingKm` of the last one kept. Both ends stay. */
export function thinLine<Point extends Coordinate>(
  points: readonly Point[],
  spacingKm: number,
): Point[] {
  const keptPoints: Point[] = [];
  points.forEach((point, index) => {
    const previous = keptPoints.at(-1);
    const gapKm = previous ? calculateDistanceKm(previous, point) : Infinity;
    if (index === points.length - 1 ? gapKm > 0 : gapKm >= spacingKm) keptPoints.push(point);
  });
  return keptPoints;
}

/** Each item with the one that follows it. */
export function listAdjacentPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

/** The point at `fraction` of the way along the straight line from `from` to `to`. */
export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}
