import {
  calculateBearing,
  calculateDistanceKm,
  type Coordinate,
} from '@ghatline/domain/common/geo';
import { calculateLengthKm, listAdjacentPairs, thinLine } from '@ghatline/domain/maps/polyline';
import type { Geography, Terrain } from '../../../ports/Geography';

/** Average km/h, without breaks. */
export type TerrainSpeeds = Record<Terrain, number>;

/** Along a line that follows every bend of the road. */
export const DETAILED_LINE_SPEEDS: TerrainSpeeds = {
  plains: 58,
  city: 30,
  hills: 42,
  mountains: 35,
};
/** Along a bundled highway, whose line cuts the bends and so is shorter than the road. */
export const COARSE_LINE_SPEEDS: TerrainSpeeds = { plains: 54, city: 27, hills: 30, mountains: 24 };
/** Along a straight line that stands for unknown, probably minor, roads. */
export const STRAIGHT_LINE_SPEEDS: TerrainSpeeds = {
  plains: 40,
  city: 18,
  hills: 22,
  mountains: 17,
};

const WINDOW_KM = 1;
/** Longer than GPS noise, and shorter than a hairpin. */
const BEND_SAMPLE_KM = 0.04;
const STRAIGHT_ROAD_SPEED_KMH = 70;
/** The curvature at which a rider averages half of `STRAIGHT_ROAD_SPEED_KMH`. */
const HALF_SPEED_DEGREES_PER_KM = 320;

function splitIntoWindows(points: Coordinate[]): Coordinate[][] {
  const windows: Coordinate[][] = [];
  let windowKm = Infinity;
  for (const [from, to] of listAdjacentPairs(points)) {
    if (windowKm >= WINDOW_KM) {
      windows.push([from]);
      windowKm = 0;
    }
    windows.at(-1)?.push(to);
    windowKm += calculateDistanceKm(from, to);
  }
  return windows;
}

function sumBendDegrees(points: Coordinate[]): number {
  const bearings = listAdjacentPairs(thinLine(points, BEND_SAMPLE_KM)).map(([from, to]) =>
    calculateBearing(from, to),
  );
  return listAdjacentPairs(bearings).reduce(
    (sum, [before, after]) => sum + Math.abs(((after - before + 540) % 360) - 180),
    0,
  );
}

/** The time to ride along `points`. Terrain, bends and `maxSpeedKmh` each limit the speed. */
export function estimateRidingMinutes(
  geography: Pick<Geography, 'getTerrain'>,
  points: Coordinate[],
  speeds: TerrainSpeeds,
  maxSpeedKmh = Infinity,
): number {
  let hours = 0;
  for (const window of splitIntoWindows(points)) {
    const lengthKm = calculateLengthKm(window);
    if (lengthKm === 0) continue;
    const curvature = sumBendDegrees(window) / lengthKm;
    const bendSpeedKmh = STRAIGHT_ROAD_SPEED_KMH / (1 + curvature / HALF_SPEED_DEGREES_PER_KM);
    // One long segment can end in other terrain than it starts in, so each end stands for half.
    for (const end of [...window.slice(0, 1), ...window.slice(-1)]) {
      const speedKmh = Math.min(speeds[geography.getTerrain(end)], bendSpeedKmh, maxSpeedKmh);
      hours += lengthKm / 2 / speedKmh;
    }
  }
  return hours * 60;
}
