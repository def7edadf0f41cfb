import {
  calculateDistanceKm,
  type Coordinate,
  coordinateSchema,
} from '@ghatline/domain/common/geo';
import { calculateBounds, expandBounds, INDIA_BOUNDS } from '@ghatline/domain/maps/bounds';
import { placeKindSchema } from '@ghatline/domain/maps/placeSchemas';
import type { IndexedPlace, PlaceRepository } from '../../../ports/repositories/PlaceRepository';
import type { UseCase } from '../../common/UseCase';
import { toPlaceOutput } from './placeOutput';
import { IMPORTANCE } from './placeSize';
import { scoreProximity } from './rankCandidates';

const SUGGESTION_COUNT = 8;
const CANDIDATE_COUNT = 60;
/** About 330 km: a weekend's ride. */
const DESTINATION_RADIUS_DEGREES = 3;
const DESTINATION_KINDS = placeKindSchema.options.filter((kind) => kind !== 'city');

async function listLargeCities(
  places: PlaceRepository,
  origin?: Coordinate,
): Promise<IndexedPlace[]> {
  const getScore = (city: IndexedPlace): number => city.importance + scoreProximity(city, origin);
  const cities = await places.listPlacesInBounds({
    bounds: INDIA_BOUNDS,
    kinds: ['city'],
    limit: CANDIDATE_COUNT,
  });
  return cities.sort((first, second) => getScore(second) - getScore(first));
}

async function listDestinations(
  places: PlaceRepository,
  origin?: Coordinate,
): Promise<IndexedPlace[]> {
  if (!origin) return [];
  const candidates = await places.listPlacesInBounds({
    bounds: expandBounds(calculateBounds([origin]), DESTINATION_RADIUS_DEGREES),
    kinds: DESTINATION_KINDS,
    limit: CANDIDATE_COUNT,
  });
  return candidates
    .filter(({ importance }) => importance >= IMPORTANCE.destination)
    .sort(
      (first, second) => calculateDistanceKm(origin, first) - calculateDistanceKm(origin, second),
    );
}

export const suggestPlaces: UseCase<'suggestPlaces'> = async ({ database }, input) => {
  const listPlaces = input.citiesOnly ? listLargeCities : listDestinations;
  const places = await listPlaces(database.places, coordinateSchema.safeParse(input).data);
  return { items: places.slice(0, SUGGESTION_COUNT).map(toPlaceOutput), nextCursor: null };
};
