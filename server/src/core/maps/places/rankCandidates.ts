import { calculateDistanceKm, type Coordinate } from '@ghatline/domain/common/geo';
import calculateEditDistance from 'damerau-levenshtein';
import type {
  PlaceCandidate,
  PlaceKey,
  SearchKeys,
} from '../../../ports/repositories/PlaceRepository';

/** Scores share the scale of importance: 1 outweighs a tenfold difference in population. */
const MATCH_SCORES = { exact: 6, phonetic: 4, prefix: 3.5, typo: 3, similar: 1.5 };
const NAME_TYPE_PENALTIES = { primary: 0, alternate: 0.6, partial: 2 };
const MAX_UNTYPED_PENALTY = 2;
const EDIT_PENALTY = 0.5;
const MAX_PROXIMITY_SCORE = 3;
/** Shorter keys are shared by too many unrelated names to count as one pronunciation. */
const MIN_PHONETIC_KEY_LENGTH = 3;
const LETTERS_PER_TYPO = 4;
const MAX_TYPO_COUNT = 2;

type MatchType = keyof typeof MATCH_SCORES;

export interface PlaceMatch {
  place: PlaceCandidate;
  matchType: MatchType;
  score: number;
}

function countEdits(first: string, second: string): number {
  return calculateEditDistance(first, second).steps;
}

/** Indian scripts do not write the inherent vowel, so their transliterations lack most of its a's. */
function removeInherentVowels(key: string): string {
  return key.replaceAll('a', '');
}

function classifyMatch(query: SearchKeys, key: SearchKeys): [MatchType, editCount: number] | null {
  if (key.spellingKey === query.spellingKey) return ['exact', 0];
  if (key.spellingKey.startsWith(query.spellingKey)) return ['prefix', 0];

  const queryLength = query.spellingKey.length;
  const maxTypoCount = Math.min(MAX_TYPO_COUNT, Math.floor(queryLength / LETTERS_PER_TYPO));
  const editCount = countEdits(query.spellingKey, key.spellingKey);
  const hasPhoneticPrefix =
    query.phoneticKey.length >= MIN_PHONETIC_KEY_LENGTH &&
    key.phoneticKey.startsWith(query.phoneticKey);

  if (hasPhoneticPrefix && key.phoneticKey === query.phoneticKey) {
    const differenceCount = countEdits(
      removeInherentVowels(query.spellingKey),
      removeInherentVowels(key.spellingKey),
    );
    const matchType = differenceCount <= maxTypoCount + 1 ? 'phonetic' : 'typo';
    return [matchType, Math.min(editCount, MAX_TYPO_COUNT)];
  }
  if (editCount <= maxTypoCount) return ['typo', editCount];

  const prefixEditCount = countEdits(query.spellingKey, key.spellingKey.slice(0, queryLength));
  const isSimilarlyPronounced =
    query.phoneticKey.length > LETTERS_PER_TYPO &&
    (hasPhoneticPrefix || countEdits(query.phoneticKey, key.phoneticKey) <= 1);
  return prefixEditCount <= maxTypoCount || isSimilarlyPronounced
    ? ['similar', Math.min(prefixEditCount, MAX_TYPO_COUNT + 1)]
    : null;
}

/** An alternate name counts for less the less of it is typed: "b" is not yet Bombay. */
function calculateNamePenalty(query: SearchKeys, { nameType, spellingKey }: PlaceKey): number {
  const untypedRatio = Math.max(0, 1 - query.spellingKey.length / spellingKey.length);
  const untypedPenalty = nameType === 'alternate' ? untypedRatio * MAX_UNTYPED_PENALTY : 0;
  return NAME_TYPE_PENALTIES[nameType] + untypedPenalty;
}

/** Falls by 1 for each tenfold distance, from its maximum at the origin to 0 at 1,000 km. */
export function scoreProximity(place: Coordinate, origin: Coordinate | undefined): number {
  if (!origin) return 0;
  return Math.max(0, MAX_PROXIMITY_SCORE - Math.log10(1 + calculateDistanceKm(origin, place)));
}

/** Best first, each place once. */
export function sortMatches(matches: PlaceMatch[]): PlaceMatch[] {
  const listedIds = new Set<number>();
  return matches
    .toSorted((first, second) => second.score - first.score || first.place.id - second.place.id)
    .filter(({ place }) => !listedIds.has(place.id) && listedIds.add(place.id));
}

/** Orders places by match, size and proximity, and drops the ones that do not match. */
export function rankCandidates(
  query: SearchKeys,
  candidates: PlaceCandidate[],
  origin?: Coordinate,
): PlaceMatch[] {
  const matches = candidates.flatMap((place) => {
    const classification = classifyMatch(query, place);
    if (!classification) return [];
    const [matchType, editCount] = classification;
    const matchScore =
      MATCH_SCORES[matchType] - editCount * EDIT_PENALTY - calculateNamePenalty(query, place);
    return {
      place,
      matchType,
      score: matchScore + place.importance + scoreProximity(place, origin),
    };
  });
  return sortMatches(matches);
}
