/** Each has a contrast of at least 4.5 with white initials. */
const IDENTITY_COLORS = [
  '#0f766e',
  '#c2410c',
  '#4f46e5',
  '#be185d',
  '#0369a1',
  '#7e22ce',
  '#4d7c0f',
  '#a16207',
] as const;

const INDIC_SCRIPT_PATTERN = /^[\u0904-\u0d7f]/;
const VIRAMA_PATTERN = /\u094d|\u09cd|\u0a4d|\u0acd|\u0b4d|\u0bcd|\u0c4d|\u0ccd|\u0d4d/;

/**
 * The first letters of the first two words of `name`. In Indian scripts two letters side by side
 * read as a word, so those names give one letter with its vowel sign, and never a dangling virama.
 */
export function getInitials(name: string): string {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]\p{M}*/u.exec(word) ?? []);
  const [firstLetter = ''] = letters;
  if (INDIC_SCRIPT_PATTERN.test(firstLetter)) return firstLetter.replace(VIRAMA_PATTERN, '');
  return letters.slice(0, 2).join('').toUpperCase();
}

/** The colour of a rider's avatar, or of a club's emblem and cover, in both themes. */
export function getIdentityColor(id: string): string {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return IDENTITY_COLORS[checksum % IDENTITY_COLORS.length] ?? IDENTITY_COLORS[0];
}
