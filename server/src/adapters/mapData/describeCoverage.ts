import { type Bounds, isInBounds } from '@ghatline/domain/maps/bounds';
import type { PlaceRecord } from '../../ports/repositories/PlaceRepository';

const MAX_LISTED_TOWN_COUNT = 5;

/** "latitude 12.62 to 13.28, longitude 77.31 to 77.91 (Bengaluru, Hosur)" */
export function describeCoverage(bounds: Bounds, places: PlaceRecord[]): string {
  const { west, south, east, north } = bounds;
  const latitudes = `latitude ${south.toFixed(2)} to ${north.toFixed(2)}`;
  const longitudes = `longitude ${west.toFixed(2)} to ${east.toFixed(2)}`;
  const townNames = places
    .filter((place) => isInBounds(place, bounds))
    .sort((first, second) => second.population - first.population)
    .slice(0, MAX_LISTED_TOWN_COUNT)
    .map(({ name }) => name);
  return `${latitudes}, ${longitudes} (${townNames.join(', ') || 'no known Indian town'})`;
}
