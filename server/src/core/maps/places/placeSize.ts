import { calculateDistanceKm, type Coordinate } from '@ghatline/domain/common/geo';
import type { PlaceKind } from '@ghatline/domain/maps/placeSchemas';
import type { PlaceRecord } from '../../../ports/repositories/PlaceRepository';

type SizedPlace = Pick<PlaceRecord, 'kind' | 'population' | 'locality' | 'lat' | 'lng'>;

export const TOWN_KINDS: PlaceKind[] = ['city', 'town'];
export const BUSINESS_KINDS: PlaceKind[] = ['fuel', 'food', 'hospital', 'hotel', 'workshop'];

/** Importance is log10(population). These stand in for places that have none. */
export const IMPORTANCE = {
  destination: 5.1,
  meetingPoint: 4.6,
  town: 3.7,
  other: 3.2,
  business: 2,
};

const URBAN_POPULATION_PER_KM2 = 8000;
const TOWN_OUTSKIRTS_KM = 3;
const NEIGHBOURHOOD_RADIUS_KM = 1.5;
const URBAN_LANDMARK_RADIUS_KM = 0.4;
const RURAL_PLACE_RADIUS_KM = 2.5;

export function calculateImportance(place: PlaceRecord): number {
  const populationImportance = Math.log10(Math.max(place.population, 1));
  if (place.isDestination) {
    const minImportance = place.locality ? IMPORTANCE.meetingPoint : IMPORTANCE.destination;
    return Math.max(populationImportance, minImportance);
  }
  if (TOWN_KINDS.includes(place.kind)) return Math.max(populationImportance, IMPORTANCE.town);
  return BUSINESS_KINDS.includes(place.kind) ? IMPORTANCE.business : IMPORTANCE.other;
}

/** The distance from a place's centre within which "Near" does not mislead. */
function calculateRadiusKm({ kind, population, locality }: SizedPlace): number {
  if (TOWN_KINDS.includes(kind)) {
    return Math.sqrt(population / URBAN_POPULATION_PER_KM2 / Math.PI) + TOWN_OUTSKIRTS_KM;
  }
  if (kind === 'neighbourhood') return NEIGHBOURHOOD_RADIUS_KM;
  return locality ? URBAN_LANDMARK_RADIUS_KM : RURAL_PLACE_RADIUS_KM;
}

/**
 * The place whose radius holds `coordinate`. Distance counts relative to that radius, so a point
 * inside a city belongs to it and not to a small town that is slightly nearer.
 */
export function findContainingPlace<Candidate extends SizedPlace>(
  coordinate: Coordinate,
  places: Candidate[],
): Candidate | undefined {
  return places
    .map((place) => ({
      place,
      relativeDistance: calculateDistanceKm(coordinate, place) / calculateRadiusKm(place),
    }))
    .filter(({ relativeDistance }) => relativeDistance <= 1)
    .sort((first, second) => first.relativeDistance - second.relativeDistance)[0]?.place;
}
