import { calculateDistanceKm } from '@ghatline/domain/common/geo';
import type {
  IndexedPlace,
  PlaceFilter,
  PlaceRepository,
} from '../../../ports/repositories/PlaceRepository';
import { type PlaceMatch, rankCandidates, sortMatches } from './rankCandidates';
import { createSearchKeys, listSingleEdits, splitWords } from './searchKeys';

const MIN_TYPO_KEY_LENGTH = 4;
const MAX_TYPO_KEY_LENGTH = 30;
const MAX_AREA_WORD_COUNT = 3;
const MAX_AREA_DISTANCE_KM = 60;

/** The query is a whole name of the place, in some spelling. */
export function isWholeNameMatch({ matchType, place }: PlaceMatch): boolean {
  return ['exact', 'phonetic'].includes(matchType) && place.nameType !== 'partial';
}

function isLiteralMatch({ matchType }: PlaceMatch): boolean {
  return matchType === 'exact' || matchType === 'prefix';
}

function isConfidentMatch(match: PlaceMatch): boolean {
  return isLiteralMatch(match) || isWholeNameMatch(match);
}

type NameSearch = (
  places: PlaceRepository,
  words: string[],
  filter: PlaceFilter,
) => Promise<PlaceMatch[]>;

const findByPrefix: NameSearch = async (places, words, filter) => {
  const keys = createSearchKeys(words);
  return rankCandidates(keys, await places.listPrefixCandidates(keys, filter), filter.origin);
};

/** The slowest search, so it runs only when the others find nothing as typed. */
const findWithTypos: NameSearch = async (places, words, filter) => {
  const keys = createSearchKeys(words);
  const { length } = keys.spellingKey;
  if (length < MIN_TYPO_KEY_LENGTH || length > MAX_TYPO_KEY_LENGTH) return [];
  const edits = listSingleEdits(keys.spellingKey);
  const candidates = await places.listSimilarCandidates(edits, keys.phoneticKey, filter);
  return rankCandidates(keys, candidates, filter.origin);
};

/** True when `areaKey` starts the place's locality, district or state, or is its initials. */
function isInNamedArea({ locality, district, state }: IndexedPlace, areaKey: string): boolean {
  return [...(locality?.split(',') ?? []), district ?? '', state ?? '']
    .map(splitWords)
    .some(
      (words) =>
        words.join('').startsWith(areaKey) || words.map((word) => word[0]).join('') === areaKey,
    );
}

/** Finds "Aurangabad Bihar" by its state, and "Nandi Hills Bangalore" by a place nearby. */
async function findInArea(
  places: PlaceRepository,
  nameWords: string[],
  areaWords: string[],
  filter: PlaceFilter,
): Promise<PlaceMatch[]> {
  const matches = await findByPrefix(places, nameWords, filter);
  const matchesInArea = matches.filter(({ place }) => isInNamedArea(place, areaWords.join('')));
  if (matches.length === 0 || matchesInArea.some(isLiteralMatch)) return matchesInArea;

  const areaMatches = await findByPrefix(places, areaWords, { origin: filter.origin });
  const area = areaMatches.find(isWholeNameMatch)?.place;
  if (!area) return matchesInArea;
  const matchesNearArea = (
    await findByPrefix(places, nameWords, { ...filter, origin: area })
  ).filter(({ place }) => calculateDistanceKm(area, place) <= MAX_AREA_DISTANCE_KM);
  return sortMatches([...matchesInArea, ...matchesNearArea]);
}

/** The words of each comma-separated part of `query`. */
function splitSegments(query: string): string[][] {
  return query
    .split(',')
    .map(splitWords)
    .filter((words) => words.length > 0);
}

/** Reads `query` as a name or, when no name starts with it, as a name followed by an area. */
export async function findMatchesAsTyped(
  places: PlaceRepository,
  query: string,
  filter: PlaceFilter,
): Promise<PlaceMatch[]> {
  const [words, areaWords] = splitSegments(query);
  if (!words) return [];

  let areaMatches = areaWords ? await findInArea(places, words, areaWords, filter) : [];
  if (areaMatches.some(isConfidentMatch)) return areaMatches;

  const prefixMatches = await findByPrefix(places, words, filter);
  if (prefixMatches.some(isLiteralMatch)) return prefixMatches;

  for (let count = 1; count <= MAX_AREA_WORD_COUNT && count < words.length; count++) {
    areaMatches = await findInArea(places, words.slice(0, -count), words.slice(-count), filter);
    if (areaMatches.some(isConfidentMatch)) return sortMatches([...prefixMatches, ...areaMatches]);
  }
  return prefixMatches;
}

/** Like `findMatchesAsTyped`, then as misspelt, then without the last word. */
export async function findPlaceMatches(
  places: PlaceRepository,
  query: string,
  filter: PlaceFilter,
): Promise<PlaceMatch[]> {
  const typedMatches = await findMatchesAsTyped(places, query, filter);
  if (typedMatches.some(isLiteralMatch)) return typedMatches;

  const [words = []] = splitSegments(query);
  const matches = sortMatches([...typedMatches, ...(await findWithTypos(places, words, filter))]);
  if (matches.length > 0 || words.length <= 1) return matches;

  // "Mysuru Palace" is not indexed, but Mysuru is the best start for it.
  const leadingMatches = await findByPrefix(places, words.slice(0, -1), filter);
  return leadingMatches
    .filter(isWholeNameMatch)
    .map((match) => ({ ...match, matchType: 'similar' }));
}
