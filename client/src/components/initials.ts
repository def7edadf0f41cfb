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
