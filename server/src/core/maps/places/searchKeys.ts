import anyAscii from 'any-ascii';
import type {
  PlaceKey,
  PlaceRecord,
  SearchKeys,
} from '../../../ports/repositories/PlaceRepository';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const INDIC_TEXT_PATTERN = /[\u0900-\u0d7f]+/g;
const MIN_PARTIAL_KEY_LENGTH = 3;

/**
 * Removes what romanisations of one name disagree on: aspiration (t, th), vowel length (u, oo),
 * the inherent vowel (Lonavla, Lonavala), the nasal (m, n) and doubled letters.
 */
const PHONETIC_REPLACEMENTS: [RegExp, string][] = [
  [/c(?!c?h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/f/g, 'p'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/[ey]/g, 'i'],
  [/o/g, 'u'],
  [/(?!^)m/g, 'n'],
  [/(?!^)[ah]/g, ''],
  [/([a-z])\1+/g, '$1'],
];

/** The words of `text` in lower-case ASCII, with Indian scripts transliterated. */
export function splitWords(text: string): string[] {
  const letters = text
    .replace(/['’\p{Cf}]/gu, '')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, ' ')
    // any-ascii writes च as "c", which English spellings use for "k".
    .replace(INDIC_TEXT_PATTERN, (word) => anyAscii(word).replace(/c/g, 'ch'));
  return anyAscii(letters)
    .toLowerCase()
    .replace(/[^a-z\d ]/g, '')
    .split(' ')
    .filter(Boolean);
}

export function createSearchKeys(words: string[]): SearchKeys {
  const spellingKey = words.join('');
  const phoneticKey = PHONETIC_REPLACEMENTS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    spellingKey,
  );
  return { spellingKey, phoneticKey };
}

export function listPlaceKeys(place: Pick<PlaceRecord, 'name' | 'alternateNames'>): PlaceKey[] {
  const keysBySpelling = new Map<string, PlaceKey>();
  function addKey(words: string[], nameType: PlaceKey['nameType'], minLength = 1): void {
    const keys = createSearchKeys(words);
    if (keys.spellingKey.length >= minLength && !keysBySpelling.has(keys.spellingKey)) {
      keysBySpelling.set(keys.spellingKey, { ...keys, nameType });
    }
  }

  const nameWords = splitWords(place.name);
  addKey(nameWords, 'primary');
  for (const name of place.alternateNames) addKey(splitWords(name), 'alternate');
  for (let index = 1; index < nameWords.length; index++) {
    addKey(nameWords.slice(index), 'partial', MIN_PARTIAL_KEY_LENGTH);
  }
  return [...keysBySpelling.values()];
}

/** Every string that one deletion, transposition, substitution or insertion makes of `key`. */
export function listSingleEdits(key: string): string[] {
  const edits = new Set<string>();
  for (let index = 0; index <= key.length; index++) {
    const [head, tail] = [key.slice(0, index), key.slice(index)];
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      edits.add(head + letter + tail.slice(1)).add(head + letter + tail);
    }
  }
  return [...edits];
}
