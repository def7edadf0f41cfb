import sql, { type Sql } from 'sql-template-tag';

/** For each word of `text`, a LIKE pattern that matches any value that contains it literally. */
function buildWordPatterns(text: string): string[] {
  return text.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

/** True when `value` contains each word of `text`, in any order and case. */
export function buildWordMatch(value: Sql, text: string): Sql {
  const [firstPattern, ...otherPatterns] = buildWordPatterns(text);
  // A trigram index serves a single pattern, and not ALL.
  return sql`(${value} ILIKE ${firstPattern} AND ${value} ILIKE ALL(${otherPatterns}))`;
}

/** True when `value` contains at least one word of `text`, in any case. */
export function buildAnyWordMatch(value: Sql, text: string): Sql {
  return sql`${value} ILIKE ANY(${buildWordPatterns(text)})`;
}

/** Like `buildWordMatch`, for a lower-case `value`. It is cheaper for each row, but uses no index. */
export function buildLowercaseWordMatch(value: Sql, text: string): Sql {
  return sql`${value} LIKE ALL(ARRAY(
    SELECT lower(pattern) FROM unnest(${buildWordPatterns(text)}::text[]) AS pattern))`;
}

/** Like `buildLowercaseWordMatch`, through a trigram index on `value`. */
export function buildIndexedLowercaseMatch(value: Sql, text: string): Sql {
  const patterns = buildWordPatterns(text);
  return sql`(${value} LIKE (SELECT lower(${patterns[0]}))
    AND ${value} LIKE (SELECT lower(${patterns.at(-1)}))
    AND ${buildLowercaseWordMatch(value, text)})`;
}
