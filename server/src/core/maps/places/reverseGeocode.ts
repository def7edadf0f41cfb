import {
  calculateBearing,
  calculateDistanceKm,
  type Coordinate,
} from '@ghatline/domain/common/geo';
import { formatCompassDirection } from '@ghatline/domain/maps/compass';
import { formatCoordinate } from '@ghatline/domain/maps/coordinateText';
import { type Place, placeKindSchema } from '@ghatline/domain/maps/placeSchemas';
import type { IndexedPlace, PlaceRepository } from '../../../ports/repositories/PlaceRepository';
import type { UseCase } from '../../common/UseCase';
import { joinNames } from './placeOutput';
import { BUSINESS_KINDS, findContainingPlace } from './placeSize';

const MAX_REFERENCE_DISTANCE_KM = 200;

/** A business is too small to locate a point by, and a region too large. */
const REFERENCE_KINDS = placeKindSchema.options.filter(
  (kind) => kind !== 'region' && !BUSINESS_KINDS.includes(kind),
);

/** Prefers a well-known place to an obscure one that is a little nearer. */
function findReferencePlace(point: Coordinate, places: IndexedPlace[]): IndexedPlace | undefined {
  const getWeightedDistance = (place: IndexedPlace): number =>
    calculateDistanceKm(point, place) / place.importance ** 2;
  return places
    .filter(
      (place) => !place.locality && calculateDistanceKm(point, place) <= MAX_REFERENCE_DISTANCE_KM,
    )
    .sort((first, second) => getWeightedDistance(first) - getWeightedDistance(second))[0];
}

function describePoint({ lat, lng }: Coordinate, nearestPlaces: IndexedPlace[]): Place {
  const point = { kind: 'point', description: '', district: null, state: null, lat, lng } as const;

  const partsOfTowns = nearestPlaces.filter((place) => place.locality);
  const container =
    findContainingPlace(point, partsOfTowns) ?? findContainingPlace(point, nearestPlaces);
  if (container) {
    const { name, locality, district, state } = container;
    const townName = locality?.split(', ').at(-1);
    const label = `Near ${joinNames([name, townName])}`;
    return { ...point, label, description: joinNames([district, state]), district, state };
  }

  const reference = findReferencePlace(point, nearestPlaces);
  if (!reference)
    return { ...point, label: formatCoordinate(point), description: 'Far from any place we know' };
  const distanceKm = Math.round(calculateDistanceKm(reference, point));
  const direction = formatCompassDirection(calculateBearing(reference, point));
  return { ...point, label: `${distanceKm} km ${direction} of ${reference.name}` };
}

/** Labels each coordinate "Near Hosur" or "40 km north of Hosur", in one query. */
export async function describeCoordinates(
  places: PlaceRepository,
  coordinates: Coordinate[],
): Promise<Place[]> {
  const nearestPlaces = await places.listNearestPlaces(coordinates, REFERENCE_KINDS);
  return coordinates.map((point, index) => describePoint(point, nearestPlaces[index] ?? []));
}

export const reverseGeocode: UseCase<'reverseGeocode'> = async ({ database }, coordinate) => ({
  items: await describeCoordinates(database.places, [coordinate]),
  nextCursor: null,
});
