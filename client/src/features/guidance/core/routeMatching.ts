import {
  calculateBearing,
  calculateLongitudeScale,
  type Coordinate,
  KM_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@ghatline/domain/common/geo';
import { interpolateCoordinate } from '@ghatline/domain/maps/polyline';
import type { Fix } from '@ghatline/domain/tracking/pings';
import type { GuidedRoute, RouteSegment } from './guidedRoute';

/** How far from the line a rider can be who is on the road that it describes. */
const TOLERANCES_KM = { street: 0.05, track: 0.1, coarse: 2 };
/** With the tolerance, the distance along the route within which a match continues the last. */
const CONTINUITY_KM = 0.15;
const MIN_HEADING_SPEED_KMH = 8;
const FORWARD_COST_PER_KM = 0.25;
const BACKWARD_COST_PER_KM = 0.75;

export type MovingPosition = Coordinate & Pick<Fix, 'speedKmh' | 'heading'>;

/** The point of one segment that is nearest to a position. */
interface Projection {
  segment: RouteSegment;
  fraction: number;
  alongKm: number;
  offsetKm: number;
}

export interface RouteMatch {
  alongKm: number;
  point: Coordinate;
  /** From the position to `point`. */
  offsetKm: number;
  toleranceKm: number;
  /** The direction of the route at `point`. */
  bearing: number;
  precision: RouteSegment['precision'];
}

function getToleranceKm({ segment }: Projection): number {
  return TOLERANCES_KM[segment.precision];
}

/** One projection for each time that the route passes `position`: the local minima of the offset. */
function listPasses(route: GuidedRoute, position: Coordinate, maxAlongKm: number): Projection[] {
  const kmPerLongitude = KM_PER_DEGREE * calculateLongitudeScale(position.lat);
  const getX = ({ lng }: Coordinate): number => (lng - position.lng) * kmPerLongitude;
  const getY = ({ lat }: Coordinate): number => (lat - position.lat) * KM_PER_DEGREE;
  const getDistanceKm = (point: Coordinate): number => Math.hypot(getX(point), getY(point));

  function projectOnto(segment: RouteSegment): Projection {
    const [x, y] = [getX(segment.from), getY(segment.from)];
    const [deltaX, deltaY] = [getX(segment.to) - x, getY(segment.to) - y];
    const ratio = -(x * deltaX + y * deltaY) / (deltaX ** 2 + deltaY ** 2);
    const fraction = Math.max(0, Math.min(1, ratio));
    return {
      segment,
      fraction,
      alongKm: segment.startKm + (segment.endKm - segment.startKm) * fraction,
      offsetKm: Math.hypot(x + deltaX * fraction, y + deltaY * fraction),
    };
  }

  const chunks = route.chunks.filter(({ startKm }) => startKm <= maxAlongKm);
  const searchRadiusKm =
    chunks.reduce((minimum, { center }) => Math.min(minimum, getDistanceKm(center)), Infinity) +
    TOLERANCES_KM.coarse;
  return chunks
    .filter(({ center, radiusKm }) => getDistanceKm(center) - radiusKm <= searchRadiusKm)
    .flatMap(({ segments }) => segments.filter(({ startKm }) => startKm <= maxAlongKm))
    .map(projectOnto)
    .filter(
      ({ fraction }, index, projections) =>
        (fraction > 0 || index === 0) && (fraction < 1 || !projections[index + 1]?.fraction),
    );
}

/** The passes that satisfy the first predicate that any of them does, or else all. */
function preferPasses(
  passes: Projection[],
  ...predicates: ((pass: Projection) => boolean)[]
): Projection[] {
  const predicate = predicates.find((candidate) => passes.some(candidate));
  return predicate ? passes.filter(predicate) : passes;
}

function isHeadingAlong({ segment }: Projection, { heading, speedKmh }: MovingPosition): boolean {
  if (heading === null || (speedKmh ?? Infinity) < MIN_HEADING_SPEED_KMH) return false;
  return Math.cos((calculateBearing(segment.from, segment.to) - heading) * RADIANS_PER_DEGREE) > 0;
}

/**
 * Finds a position on the route. Where the route passes it more than once, the pass that continues
 * from `previousKm` wins, and failing that one in the direction of travel. `alongKm` ignores small
 * steps backwards, which are GPS noise or bends that the line lacks. Null if the route has no length.
 */
export function matchToRoute(
  route: GuidedRoute,
  position: MovingPosition,
  previousKm: number,
  maxAlongKm = Infinity,
): RouteMatch | null {
  const isContinuous = (pass: Projection): boolean =>
    Math.abs(pass.alongKm - previousKm) <= getToleranceKm(pass) + CONTINUITY_KM;
  const calculateCost = ({ alongKm, offsetKm }: Projection): number =>
    offsetKm +
    (alongKm - previousKm) * (alongKm < previousKm ? -BACKWARD_COST_PER_KM : FORWARD_COST_PER_KM);

  const passes = preferPasses(
    listPasses(route, position, maxAlongKm),
    ({ alongKm }) => alongKm <= maxAlongKm,
  );
  const minOffsetKm = Math.min(...passes.map(({ offsetKm }) => offsetKm));
  const nearPasses = preferPasses(
    passes,
    (pass) => pass.offsetKm <= getToleranceKm(pass),
    (pass) => pass.offsetKm <= getToleranceKm(pass) + minOffsetKm,
  );
  const [best] = preferPasses(nearPasses, isContinuous, (pass) =>
    isHeadingAlong(pass, position),
  ).sort((first, second) => calculateCost(first) - calculateCost(second));
  if (!best) return null;

  const { from, to, precision } = best.segment;
  return {
    alongKm: isContinuous(best) ? Math.max(previousKm, best.alongKm) : best.alongKm,
    point: interpolateCoordinate(from, to, best.fraction),
    offsetKm: best.offsetKm,
    toleranceKm: getToleranceKm(best),
    bearing: calculateBearing(from, to),
    precision,
  };
}
