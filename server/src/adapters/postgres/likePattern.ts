import sql, { type Sql } from 'sql-template-tag';

/** For each word of `text`, a LIKE pattern that matches any value that contains it literally. */
export function buildWordPatterns(text: string): string[] {
  return text.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

/** True when `value` contains each word of `text`, in any order and case. */
export function buildWordMatch(value: Sql, text: string): Sql {
  const [firstPattern, ...otherPatterns] = buildWordPatterns(text);
  // A trigram index serves a single pattern, and not ALL.
  return sql`(${value} ILIKE ${firstPattern} AND ${value} ILIKE ALL(${otherPatterns}))`;
}
