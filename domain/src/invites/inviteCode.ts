import { normalizeDigits } from '../common/digits';

/** It has no character of a look-alike group: 0 O, 1 I L, 2 Z, 5 S, 8 B, U V. */
const ALPHABET = 'ACDEFHJKMNPQRTWXY34679';
const CODE_LENGTH = 8;
const GROUP_LENGTH = CODE_LENGTH / 2;

/** The length of a whole shared message, which is accepted wherever a code is. */
export const MAX_INVITE_TEXT_LENGTH = 2000;

const LINK_PATTERN = new RegExp(`/(?:I|INVITE)/([${ALPHABET}]{${CODE_LENGTH}})(?![A-Z\\d])`, 'g');
/** A lookahead, so that a rejected candidate does not consume the start of the real code. */
const TYPED_PATTERN = new RegExp(
  `(?<![A-Z\\d])(?=((?:[${ALPHABET}][\\s\\-‐–—]*){${CODE_LENGTH}})(?![A-Z\\d]))`,
  'g',
);

/** Each group mixes letters and digits, which tells a code from the words of a message. */
function hasMixedGroups(code: string): boolean {
  return formatInviteCode(code)
    .split(' ')
    .every((group) => /[A-Z]\d/.test(group));
}

/** `getRandomIndex(length)` returns an unpredictable integer from 0 to `length - 1`. */
export function generateInviteCode(getRandomIndex: (length: number) => number): string {
  for (;;) {
    const code = Array.from({ length: CODE_LENGTH }, () =>
      ALPHABET.charAt(getRandomIndex(ALPHABET.length)),
    ).join('');
    if (hasMixedGroups(code)) return code;
  }
}

/** "K7MQ X4HT" */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`;
}

/** Finds the code in typed text, in a link or in a whole shared message. A link's code wins. */
export function parseInviteCode(text: string): string | null {
  const normalizedText = normalizeDigits(text).toUpperCase();
  const candidates = [LINK_PATTERN, TYPED_PATTERN]
    .flatMap((pattern) => [...normalizedText.matchAll(pattern)])
    .map(([, candidate = '']) => candidate.replace(/[^A-Z\d]/g, ''));
  return candidates.find(hasMixedGroups) ?? null;
}
