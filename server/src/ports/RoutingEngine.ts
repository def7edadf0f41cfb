import type { Coordinate } from '@ghatline/domain/common/geo';
import type { RouteStep } from '@ghatline/domain/maps/routeSchemas';

/** A decision point of a path. `polylineIndex` refers to the path's own points. */
export type PathStep = Omit<RouteStep, 'distanceKm'>;

export interface RoadPath {
  /** Starts and ends on a road, which can be far from the requested coordinates. */
  points: Coordinate[];
  durationMinutes: number;
  /** The departure and each turn, without the arrival. */
  steps: PathStep[];
}

export interface RoutingEngine {
  /** The fastest motorcycle path between the roads nearest to two points, if roads join them. */
  findPath(from: Coordinate, to: Coordinate): Promise<RoadPath | null>;
}
