import sql, { type Sql } from 'sql-template-tag';
import { createBatchLoader } from '../../core/common/batchLoader';
import type { QueryRunner } from './queryRunner';

/**
 * Returns a function that finds the first row of `query` for one key. Concurrent calls share a
 * statement. `query` reads the key's fields, which `keyColumns` declares, from the row named `key`.
 */
export function createBatchQuery<Key extends object, Row>(
  db: QueryRunner,
  keyColumns: Sql,
  query: Sql,
): (key: Key) => Promise<Row | null> {
  return createBatchLoader(async (keys) => {
    const rows = await db.queryRows<Row & { keyNumber: number }>(sql`
      SELECT ordinality AS key_number, result.*
      FROM ROWS FROM (json_to_recordset(${JSON.stringify(keys)}) AS (${keyColumns}))
        WITH ORDINALITY AS key, LATERAL (${query} LIMIT 1) AS result`);
    const results = keys.map((): Row | null => null);
    for (const { keyNumber, ...row } of rows) results[keyNumber - 1] = row as Row;
    return results;
  });
}
