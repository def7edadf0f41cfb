import type { Coordinate } from '@ghatline/domain/common/geo';
import type { PlaceRecord } from './repositories/PlaceRepository';

export type Terrain = 'plains' | 'city' | 'hills' | 'mountains';

/** In-memory lookups on the bundled data, cheap enough to run at every kilometre of a route. */
export interface Geography {
  /** Whether `point` is on land, or within about `toleranceKm` of a coast. */
  isNearLand(point: Coordinate, toleranceKm: number): boolean;
  getTerrain(point: Coordinate): Terrain;
  /** Nearest first. */
  findPlacesWithin(point: Coordinate, radiusKm: number): PlaceRecord[];
}
