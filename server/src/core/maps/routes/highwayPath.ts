import { calculateDistanceKm, type Coordinate } from '@ghatline/domain/common/geo';
import { calculateLengthKm, interpolateCoordinate } from '@ghatline/domain/maps/polyline';
import type { Geography } from '../../../ports/Geography';
import type { RoadPath, RoutingEngine } from '../../../ports/RoutingEngine';

/** A path this many times the straight distance suggests that the data lacks a real road. */
const MAX_PLAUSIBLE_DETOUR_RATIO = 1.5;
/** How many kilometres of highway one kilometre off the road data is worth. */
const OFF_ROAD_COST_FACTOR = 2;
/** Where to join and leave the highways, as fractions of the straight line between the ends. */
const ACCESS_FRACTIONS = [
  [0, 0.7],
  [0.3, 1],
  [0, 0.4],
  [0.6, 1],
  [0.3, 0.7],
] as const;
const BARRIER_SAMPLE_KM = 2;

/** Whether minor roads are likely along a straight line: it crosses no sea and no mountains. */
function isTraversable(geography: Geography, from: Coordinate, to: Coordinate): boolean {
  const sampleCount = Math.floor(calculateDistanceKm(from, to) / BARRIER_SAMPLE_KM);
  for (let index = 1; index < sampleCount; index++) {
    const point = interpolateCoordinate(from, to, index / sampleCount);
    if (!geography.isNearLand(point, 0) || geography.getTerrain(point) === 'mountains')
      return false;
  }
  return true;
}

/** The straight stretches from `from` to the path, and from the path to `to`. */
export function listConnectors(
  { points }: RoadPath,
  from: Coordinate,
  to: Coordinate,
): [Coordinate, Coordinate][] {
  return [
    [from, points[0] ?? from],
    [points.at(-1) ?? to, to],
  ];
}

/**
 * Finds a path on the bundled highways. They are so sparse that the ones nearest to the two ends can
 * meet hundreds of kilometres away. The path then leaves them earlier, or is null if none helps.
 */
export async function findHighwayPath(
  geography: Geography,
  routingEngine: RoutingEngine,
  from: Coordinate,
  to: Coordinate,
): Promise<RoadPath | null> {
  function calculateCost({ points }: RoadPath): number {
    const roadKm = calculateLengthKm(points);
    return roadKm + (calculateLengthKm([from, ...points, to]) - roadKm) * OFF_ROAD_COST_FACTOR;
  }

  const straightKm = calculateDistanceKm(from, to);
  let bestPath = await routingEngine.findPath(from, to);
  if (!bestPath) return null;
  const lengthKm = calculateLengthKm([from, ...bestPath.points, to]);
  if (lengthKm <= straightKm * MAX_PLAUSIBLE_DETOUR_RATIO) return bestPath;

  for (const [entryFraction, exitFraction] of ACCESS_FRACTIONS) {
    const path = await routingEngine.findPath(
      interpolateCoordinate(from, to, entryFraction),
      interpolateCoordinate(from, to, exitFraction),
    );
    if (!path || calculateCost(path) >= calculateCost(bestPath)) continue;
    const connectors = listConnectors(path, from, to);
    if (connectors.every((connector) => isTraversable(geography, ...connector))) bestPath = path;
  }
  const isWorseThanStraight = calculateCost(bestPath) > straightKm * OFF_ROAD_COST_FACTOR;
  return isWorseThanStraight && isTraversable(geography, from, to) ? null : bestPath;
}
