import { type Coordinate, KM_PER_DEGREE } from '@ghatline/domain/common/geo';
import Flatbush from 'flatbush';
import type { PlaceRecord } from '../../../ports/repositories/PlaceRepository';
import { joinNames } from './placeOutput';
import { BUSINESS_KINDS, findContainingPlace, TOWN_KINDS } from './placeSize';
import { createSearchKeys, splitWords } from './searchKeys';

const NEAREST_TOWN_COUNT = 16;
const MAX_LOCALITY_DISTANCE_KM = 2;
/** Beyond it, the nearest town says nothing about a place's district and state. */
const MAX_TOWN_DISTANCE_KM = 50;
/** Two places of one name are the same within these distances. */
const DUPLICATE_DISTANCE_KM = { town: 15, business: 0.1, other: 2 };

type NearbySearch = (center: Coordinate, radiusKm: number, limit?: number) => PlaceRecord[];

/** The returned function lists the nearest of `places` first. */
function createNearbySearch(places: PlaceRecord[]): NearbySearch {
  const index = new Flatbush(places.length);
  for (const { lat, lng } of places) index.add(lng, lat);
  index.finish();
  return ({ lat, lng }, radiusKm, limit) =>
    index
      .neighbors(lng, lat, limit, radiusKm / KM_PER_DEGREE)
      .flatMap((placeIndex) => places[placeIndex] ?? []);
}

function getSizeClass({ kind }: PlaceRecord): keyof typeof DUPLICATE_DISTANCE_KM {
  if (TOWN_KINDS.includes(kind)) return 'town';
  return BUSINESS_KINDS.includes(kind) ? 'business' : 'other';
}

/** A café is never a duplicate of the neighbourhood that it is named after. */
function createIdentityKey(place: PlaceRecord, name: string): string {
  const group = getSizeClass(place) === 'business' ? place.kind : '';
  return `${group}:${createSearchKeys(splitWords(name)).phoneticKey}`;
}

/** OSM repeats the bundled towns, and often has both a node and an outline for one place. */
function removeDuplicates(imported: PlaceRecord[], bundled: PlaceRecord[]): PlaceRecord[] {
  const findNearby = createNearbySearch([...bundled, ...imported]);
  const keysByKeptPlace = new Map(
    bundled.map((place) => [
      place,
      [place.name, ...place.alternateNames].map((name) => createIdentityKey(place, name)),
    ]),
  );
  return imported.filter((place) => {
    const key = createIdentityKey(place, place.name);
    const isDuplicate = findNearby(place, DUPLICATE_DISTANCE_KM[getSizeClass(place)]).some(
      (other) => keysByKeptPlace.get(other)?.includes(key),
    );
    if (!isDuplicate) keysByKeptPlace.set(place, [key]);
    return !isDuplicate;
  });
}

/**
 * Returns the imported places that are new, each with the neighbourhood and town that contain it.
 * District and state are those of that town, or else of the nearest: extracts cut boundaries.
 */
export function mergeImportedPlaces(
  imported: PlaceRecord[],
  bundled: PlaceRecord[],
): PlaceRecord[] {
  const newPlaces = removeDuplicates(imported, bundled);
  const findTowns = createNearbySearch(bundled.filter(({ kind }) => TOWN_KINDS.includes(kind)));
  const findLocalities = createNearbySearch(
    [...bundled, ...newPlaces].filter(({ kind }) => kind === 'neighbourhood' || kind === 'village'),
  );

  return newPlaces.map((place) => {
    const towns = findTowns(place, MAX_TOWN_DISTANCE_KM, NEAREST_TOWN_COUNT);
    const isSettlement = getSizeClass(place) === 'town' || place.kind === 'village';
    const town = isSettlement ? undefined : findContainingPlace(place, towns);
    const [neighbourhood] =
      isSettlement || place.kind === 'neighbourhood'
        ? []
        : findLocalities(place, MAX_LOCALITY_DISTANCE_KM, 1);
    const { district = null, state = null } = town ?? towns[0] ?? {};
    return {
      ...place,
      locality: joinNames([neighbourhood?.name, town?.name]) || null,
      district,
      state,
    };
  });
}
