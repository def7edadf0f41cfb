import { calculateDistanceKm } from '@ghatline/domain/common/geo';
import type {
  IndexedPlace,
  PlaceFilter,
  PlaceRepository,
} from '../../../ports/repositories/PlaceRepository';
import { type PlaceMatch, rankCandidates } from './rankCandidates';
import { createSearchKeys, listSingleEdits, splitWords } from './searchKeys';

/** Ranking needs more candidates than it returns, since the database orders by one factor. */
const MIN_CANDIDATE_COUNT = 20;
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

async function findByName(
  places: PlaceRepository,
  words: string[],
  filter: PlaceFilter,
): Promise<PlaceMatch[]> {
  const keys = createSearchKeys(words);
  const { length } = keys.spellingKey;
  if (length === 0) return [];

  const candidates = await places.listPrefixCandidates(keys, filter);
  const matches = rankCandidates(keys, candidates, filter.origin);
  const allowsTypos = length >= MIN_TYPO_KEY_LENGTH && length <= MAX_TYPO_KEY_LENGTH;
  if (!allowsTypos || matches.some(isLiteralMatch)) return matches;

  const edits = listSingleEdits(keys.spellingKey);
  const similarCandidates = await places.listSimilarCandidates(edits, keys.phoneticKey, filter);
  return rankCandidates(keys, [...candidates, ...similarCandidates], filter.origin);
}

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
  const areaMatches = await findByName(places, areaWords, { ...filter, kinds: undefined });
  const area = areaMatches.find(isWholeNameMatch)?.place;
  const matches = await findByName(places, nameWords, { ...filter, origin: area ?? filter.origin });
  return matches.filter(
    ({ place }) =>
      isInNamedArea(place, areaWords.join('')) ||
      (area && calculateDistanceKm(area, place) <= MAX_AREA_DISTANCE_KM),
  );
}

/** Reads `query` as a name or, when no name starts with it, as a name followed by an area. */
export async function findPlaceMatches(
  places: PlaceRepository,
  query: string,
  { limit = 0, ...criteria }: Partial<PlaceFilter>,
): Promise<PlaceMatch[]> {
  const filter = { ...criteria, limit: Math.max(limit, MIN_CANDIDATE_COUNT) };
  const [words = [], areaWords] = query
    .split(',')
    .map(splitWords)
    .filter((segment) => segment.length > 0);

  if (areaWords) {
    const areaMatches = await findInArea(places, words, areaWords, filter);
    if (areaMatches.length > 0) return areaMatches;
  }

  const matches = await findByName(places, words, filter);
  if (matches.some((match) => isLiteralMatch(match) || isWholeNameMatch(match))) return matches;

  for (let count = 1; count <= MAX_AREA_WORD_COUNT && count < words.length; count++) {
    const areaMatches = await findInArea(
      places,
      words.slice(0, -count),
      words.slice(-count),
      filter,
    );
    if (areaMatches.length > 0) return areaMatches;
  }
  if (matches.length > 0) return matches;

  // "Mysuru Palace" is not indexed, but Mysuru is the best start for it.
  const leadingMatches = await findByName(places, words.slice(0, -1), filter);
  return leadingMatches
    .filter(isWholeNameMatch)
    .map((match) => ({ ...match, matchType: 'similar' }));
}
