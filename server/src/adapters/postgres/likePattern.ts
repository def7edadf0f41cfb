/** For each word of `text`, a LIKE pattern that matches any value that contains it literally. */
export function buildWordPatterns(text: string): string[] {
  return text.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
