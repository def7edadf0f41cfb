import type { Page, PageInput } from '@ghatline/domain/common/paging';
import { idSchema, timestampSchema } from '@ghatline/domain/common/schemas';
import { createInputError } from '@ghatline/domain/contract/parseInput';
import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { QueryRunner } from './queryRunner';

export const timeAndIdKeySchema = z.tuple([timestampSchema, idSchema]);

interface KeysetQuery<Row, Key> {
  /** Validates the sort key inside a cursor, which is caller input. */
  keySchema: z.ZodType<Key>;
  getKey(row: Row): Key;
  /** An ordered statement without LIMIT that starts after `lastKey`, if there is one. */
  buildStatement(lastKey: Key | undefined): Sql;
}

function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createInputError({ cursor: 'Must be the nextCursor of the previous page' });
  }
}

export async function queryPage<Row, Key>(
  db: QueryRunner,
  { cursor, limit }: PageInput,
  query: KeysetQuery<Row, Key>,
): Promise<Page<Row>> {
  const lastKey = cursor ? decodeCursor(cursor, query.keySchema) : undefined;
  const rows = await db.queryRows<Row>(sql`${query.buildStatement(lastKey)} LIMIT ${limit + 1}`);
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(query.getKey(lastRow))).toString('base64url')
      : null,
  };
}
