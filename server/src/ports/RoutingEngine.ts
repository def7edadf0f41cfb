import type { Coordinate } from '@ghatline/domain/common/geo';
import type { RouteStep } from '@ghatline/domain/maps/routeSchemas';

export type PathStep = Omit<RouteStep, 'instruction' | 'distanceKm'>;

/** A path along roads. Its indexes refer to its own `points`. */
export interface RoadPath {
  /** Starts and ends on a road, which can be far from the requested coordinates. */
  points: Coordinate[];
  /** The departure and each turn, without the arrival. */
  steps: PathStep[];
  /** The stretches between turns. Their times allow for road class and junctions, not for bends. */
  sections: { startIndex: number; endIndex: number; durationMinutes: number }[];
}

export interface RoutingEngine {
  /** The fastest motorcycle path between the roads nearest to two points, if roads join them. */
  findPath(from: Coordinate, to: Coordinate): Promise<RoadPath | null>;
}
