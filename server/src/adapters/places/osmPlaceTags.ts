import { createRequiredTextSchema } from '@ghatline/domain/common/schemas';
import type { PlaceKind } from '@ghatline/domain/maps/placeSchemas';
import { TOWN_KINDS } from '../../core/maps/places/placeSize';
import type { PlaceRecord } from '../../ports/repositories/PlaceRepository';
import type { OsmTags } from '../osm/OsmCollector';

const TAG_RULES: [key: string, values: string[], kind: PlaceKind][] = [
  ['place', ['city'], 'city'],
  ['place', ['town'], 'town'],
  ['place', ['village', 'hamlet'], 'village'],
  ['place', ['suburb', 'quarter', 'neighbourhood', 'locality'], 'neighbourhood'],
  ['amenity', ['fuel'], 'fuel'],
  ['amenity', ['restaurant', 'cafe', 'fast_food', 'food_court'], 'food'],
  ['amenity', ['hospital'], 'hospital'],
  ['shop', ['motorcycle', 'motorcycle_repair', 'tyres'], 'workshop'],
  ['tourism', ['hotel', 'motel', 'guest_house', 'camp_site'], 'hotel'],
  ['mountain_pass', ['yes'], 'pass'],
  ['natural', ['peak'], 'hill'],
  ['natural', ['beach'], 'water'],
  ['waterway', ['waterfall', 'dam'], 'water'],
  ['historic', ['fort', 'castle'], 'fort'],
  ['leisure', ['park', 'nature_reserve'], 'park'],
  ['historic', ['monument'], 'landmark'],
  ['tourism', ['attraction', 'viewpoint', 'museum', 'theme_park', 'zoo'], 'landmark'],
  ['shop', ['mall'], 'landmark'],
  ['barrier', ['toll_booth'], 'landmark'],
];

/** What riders type to find the nearest of a kind. The first also labels an unnamed fuel station. */
const CATEGORY_NAMES: Partial<Record<PlaceKind, string[]>> = {
  fuel: ['Petrol pump', 'Petrol bunk', 'Fuel'],
  food: ['Food', 'Restaurant'],
  hospital: ['Hospital'],
  hotel: ['Hotel'],
  workshop: ['Mechanic', 'Workshop'],
};

const LANGUAGE_CODES = ['hi', 'mr', 'bn', 'as', 'pa', 'gu', 'or', 'ta', 'te', 'kn', 'ml', 'ur'];
/** The first that is present is the display name. */
const NAME_KEYS = [
  ...['name:en', 'name', 'brand', 'alt_name', 'old_name', 'short_name'],
  ...LANGUAGE_CODES.map((code) => `name:${code}`),
];

const nameSchema = createRequiredTextSchema(80, 'name is empty');

function listNames(tags: OsmTags): string[] {
  return NAME_KEYS.flatMap((key) => tags[key]?.split(';') ?? []).flatMap((text) => {
    const plainText = text
      .normalize('NFD')
      .replace(/\u0304/g, '')
      .replace(/\s+/g, ' ');
    return nameSchema.safeParse(plainText.normalize('NFC')).data ?? [];
  });
}

/** Returns null for an element that riders would not search for. */
export function parsePlaceTags(tags: OsmTags): Omit<PlaceRecord, 'lat' | 'lng'> | null {
  const kind = TAG_RULES.find(([key, values]) => values.includes(tags[key] ?? ''))?.[2];
  if (!kind) return null;

  const ownNames = listNames(tags);
  const [name, ...alternateNames] = new Set([...ownNames, ...(CATEGORY_NAMES[kind] ?? [])]);
  if (!name || (ownNames.length === 0 && kind !== 'fuel')) return null;

  const hasPopulation = TOWN_KINDS.includes(kind) && /^\d{1,8}$/.test(tags.population ?? '');
  return {
    name,
    alternateNames,
    kind,
    population: hasPopulation ? Number(tags.population) : 0,
    isDestination: false,
    locality: null,
    district: null,
    state: null,
  };
}
