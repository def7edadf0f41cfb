import type { Coordinate } from '../common/geo';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const INDIA_BOUNDS: Bounds = { west: 68, south: 6.5, east: 97.5, north: 37.1 };

/** The smallest bounds that hold `coordinates`, which must not be empty. */
export function calculateBounds(coordinates: readonly Coordinate[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lng } of coordinates) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function expandBounds({ west, south, east, north }: Bounds, degrees: number): Bounds {
  return {
    west: west - degrees,
    south: south - degrees,
    east: east + degrees,
    north: north + degrees,
  };
}

export function isInBounds({ lat, lng }: Coordinate, bounds: Bounds): boolean {
  return lng >= bounds.west && lng <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}
