// Merges the two GeoNames extracts that server/data/README.md names into places/geonames.json.
// Usage: node --import tsx dev/data/convertGeonames.ts PLACES.json CITIES500.tsv
import { readFileSync, writeFileSync } from 'node:fs';
import { calculateDistanceKm, type Coordinate } from '@ghatline/domain/common/geo';
import { removeDiacritics } from '@ghatline/domain/common/text';
import * as corrections from './geonamesCorrections';

const OUTPUT_URL = new URL('../../server/data/places/geonames.json', import.meta.url);
const MIN_CITY_POPULATION = 100_000;
const MAX_RECORD_OFFSET_KM = 15;

/** Skips airport codes, machine transliterations (in lower case) and scripts not used in India. */
const SEARCHABLE_NAME_PATTERN =
  /^(?:[A-Z][a-z][A-Za-z .-]*|[\u0900-\u0d7f\u0600-\u06ff\p{Cf} ]+)$/u;

interface SourcePlace extends Coordinate {
  name: string;
  state: string;
  district?: string;
}

interface SourceCity extends Coordinate {
  names: string[];
  population: number;
}

function readWithoutDiacritics(filePath: string): string {
  return removeDiacritics(readFileSync(filePath, 'utf8'));
}

function parseCity(line: string): SourceCity {
  const columns = line.split('\t');
  return {
    names: `${columns[1]},${columns[3]}`.split(','),
    lat: Number(columns[4]),
    lng: Number(columns[5]),
    population: Number(columns[14]),
  };
}

/** The extracts share no id, and GeoNames moved or renamed some records between them. */
function findCity(place: SourcePlace, cities: SourceCity[]): SourceCity | undefined {
  return (
    cities.find(({ lat, lng }) => lat === place.lat && lng === place.lng) ??
    cities.find(
      (city) =>
        city.names.includes(place.name) && calculateDistanceKm(city, place) < MAX_RECORD_OFFSET_KM,
    )
  );
}

function formatDistrict({ district = '', state }: SourcePlace): string {
  const name = district.replace(/^District | (district|division)$/gi, '').replace(/ +/g, ' ');
  const { DISTRICT_NAMES } = corrections;
  return DISTRICT_NAMES.get(`${name}/${state}`) ?? DISTRICT_NAMES.get(name) ?? name;
}

function convertPlace(place: SourcePlace, city: SourceCity | undefined): object[] {
  const { lat, lng, state } = place;
  const districtKey = `${place.name}/${place.district}`;
  const keys = [place.name, districtKey, `${districtKey}/${state}`];
  const isListedIn = (list: Set<string>): boolean => keys.some((key) => list.has(key));
  const findValue = <Value>(map: Map<string, Value>): Value | undefined =>
    keys.map((key) => map.get(key)).find(Boolean);
  if (isListedIn(corrections.EXCLUDED_PLACES) || place.name.includes('?')) return [];

  const name = findValue(corrections.PLACE_NAMES) ?? place.name;
  const alternateNames = new Set([
    ...[place.name, ...(city?.names ?? [])].filter((text) => SEARCHABLE_NAME_PATTERN.test(text)),
    ...(findValue(corrections.ADDITIONAL_NAMES)?.split(', ') ?? []),
  ]);
  alternateNames.delete(name);
  alternateNames.delete(findValue(corrections.EXCLUDED_NAMES) ?? name);

  const isPartOfDelhi = state === 'Delhi' && !name.endsWith('Delhi');
  const locality = isPartOfDelhi ? 'Delhi' : findValue(corrections.NEIGHBOURHOOD_CITIES);
  const population =
    locality || isListedIn(corrections.UNKNOWN_POPULATION_PLACES)
      ? 0
      : (findValue(corrections.POPULATIONS) ?? city?.population ?? 0);
  const townKind = population >= MIN_CITY_POPULATION ? 'city' : 'town';

  // JSON.stringify omits the undefined fields, for which the reader has defaults.
  return [
    {
      name,
      kind: locality ? 'neighbourhood' : townKind,
      lat,
      lng,
      locality,
      district: formatDistrict(place) || undefined,
      state,
      population: population || undefined,
      isDestination: isListedIn(corrections.DESTINATION_TOWNS) || undefined,
      alternateNames: alternateNames.size > 0 ? [...alternateNames] : undefined,
    },
  ];
}

const [placesPath, citiesPath] = process.argv.slice(2);
if (!placesPath || !citiesPath) throw new Error('expected arguments PLACES.json CITIES500.tsv');

const cities = readWithoutDiacritics(citiesPath).trim().split('\n').map(parseCity);
const lines = (JSON.parse(readWithoutDiacritics(placesPath)) as SourcePlace[])
  .flatMap((place) => convertPlace(place, findCity(place, cities)))
  .map((place) => JSON.stringify(place));
writeFileSync(OUTPUT_URL, `[\n${lines.sort().join(',\n')}\n]\n`);
