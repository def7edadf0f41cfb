import { ApiError } from '@ghatline/domain/contract/errors';
import pg from 'pg';
import type { Sql } from 'sql-template-tag';
import { toCamelCase } from '../../core/common/toCamelCase';

/** Runs prepared statements. Column names in rows are converted to camelCase. */
export interface QueryRunner {
  queryRows<Row>(statement: Sql): Promise<Row[]>;
  queryOptionalRow<Row>(statement: Sql): Promise<Row | null>;
  /** Throws if the statement returns no row. */
  queryRow<Row>(statement: Sql): Promise<Row>;
  /** Returns the first column of each row. */
  queryValues<Value>(statement: Sql): Promise<Value[]>;
  /** Returns the number of affected rows. */
  executeStatement(statement: Sql): Promise<number>;
  /**
   * For a statement without a result. In a transaction it resolves at once, so that the statement
   * shares the next round trip, and its failure fails the transaction.
   */
  submitStatement(statement: Sql): Promise<void>;
}

/** Bounds PostgreSQL's memory per connection. Further statements are planned on each call. */
const MAX_PREPARED_STATEMENTS = 1000;

/**
 * Connection exception, insufficient resources, operator intervention, a primary that has become
 * read-only, and the timeout of an idle transaction.
 */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|25006|25P03)/;

const statementNames = new Map<string, string>();
const keysByColumnName = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

function getRowKey(columnName: string): string {
  let key = keysByColumnName.get(columnName);
  if (key === undefined) {
    key = toCamelCase(columnName);
    keysByColumnName.set(columnName, key);
  }
  return key;
}

function toRowObjects<Row>({ fields, rows }: pg.QueryArrayResult<unknown[]>): Row[] {
  const keys = fields.map((field) => getRowKey(field.name));
  return rows.map((values) => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = values[index]));
    return row as Row;
  });
}

/** Rethrows a `pg` error, as SERVICE_UNAVAILABLE unless the statement itself caused it. */
export function rethrowDatabaseError(error: unknown): never {
  if (error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '')) {
    throw error;
  }
  throw new ApiError('SERVICE_UNAVAILABLE', 'database is unavailable', { cause: error });
}

export function createQueryRunner(connection: {
  query(config: pg.QueryArrayConfig): Promise<pg.QueryArrayResult<unknown[]>>;
}): QueryRunner {
  function runStatement({ text, values }: Sql): Promise<pg.QueryArrayResult<unknown[]>> {
    return connection
      .query({ name: getStatementName(text), text, values, rowMode: 'array' })
      .catch(rethrowDatabaseError);
  }

  return {
    async queryRows<Row>(statement: Sql) {
      return toRowObjects<Row>(await runStatement(statement));
    },
    async queryOptionalRow<Row>(statement: Sql) {
      return toRowObjects<Row>(await runStatement(statement))[0] ?? null;
    },
    async queryRow<Row>(statement: Sql) {
      const [row] = toRowObjects<Row>(await runStatement(statement));
      if (row === undefined) throw new Error(`statement returned no row: ${statement.text}`);
      return row;
    },
    async queryValues<Value>(statement: Sql) {
      return (await runStatement(statement)).rows.map(([value]) => value as Value);
    },
    async executeStatement(statement) {
      return (await runStatement(statement)).rowCount ?? 0;
    },
    async submitStatement(statement) {
      await runStatement(statement);
    },
  };
}
