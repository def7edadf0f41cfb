/** A LIKE pattern that matches any value that contains `text` literally. */
export function buildContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
