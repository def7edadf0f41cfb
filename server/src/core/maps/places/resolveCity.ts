import type { Place, PlaceKind } from '@ghatline/domain/maps/placeSchemas';
import type { PlaceRepository } from '../../../ports/repositories/PlaceRepository';
import { findMatchesAsTyped, isWholeNameMatch } from './findPlaceMatches';
import { toPlaceOutput } from './placeOutput';
import { TOWN_KINDS } from './placeSize';

/** Riders give regions such as Goa and Coorg as their city. */
export const CITY_KINDS: PlaceKind[] = [...TOWN_KINDS, 'region'];

/**
 * The city that `name` is a name of, in any spelling: "bangalore" is Bengaluru. Of several, the
 * largest. A prefix or a typo gives null, since nobody confirms the result.
 */
export async function resolveCity(places: PlaceRepository, name: string): Promise<Place | null> {
  const matches = await findMatchesAsTyped(places, name, {
    kinds: CITY_KINDS,
    excludePrefixes: true,
  });
  // Thousands of small towns sound alike, so only a large city is matched by pronunciation.
  const match = matches
    .filter(isWholeNameMatch)
    .find(({ matchType, place }) => matchType === 'exact' || place.kind === 'city');
  return match ? toPlaceOutput(match.place) : null;
}
