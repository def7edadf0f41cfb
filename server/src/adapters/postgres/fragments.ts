import sql, { empty, join, raw, type Sql } from 'sql-template-tag';

function toColumnName(key: string): string {
  if (!/^[a-zA-Z]+$/.test(key)) throw new Error(`key ${key} is not a column name`);
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function listDefinedColumns(record: object): [columnName: string, value: unknown][] {
  return Object.entries(record)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => [toColumnName(key), value]);
}

/** `(a, b) VALUES ($1, $2)` for the defined fields of a record with camelCase keys. */
export function buildInsertion(record: object): Sql {
  const columns = listDefinedColumns(record);
  return sql`(${join(columns.map(([columnName]) => raw(columnName)))})
    VALUES (${join(columns.map(([, value]) => value))})`;
}

/**
 * `a = $1, b = $2` for the defined fields of `changes`. Without any, it assigns `keyColumn` to
 * itself, so that the statement stays valid and still returns its row.
 */
export function buildAssignments(changes: object, keyColumn = sql`id`): Sql {
  const columns = listDefinedColumns(changes);
  if (columns.length === 0) return sql`${keyColumn} = ${keyColumn}`;
  return join(columns.map(([columnName, value]) => sql`${raw(columnName)} = ${value}`));
}

/**
 * For writing several rows of `table` in one statement. `rows` is a FROM item, and `columns` are
 * the defined fields of the first record, which every record must have.
 */
export function buildRecordset(table: Sql, records: object[]): { columns: Sql[]; rows: Sql } {
  const rows = records.map((record) => Object.fromEntries(listDefinedColumns(record)));
  return {
    columns: Object.keys(rows[0] ?? {}).map(raw),
    rows: sql`json_populate_recordset(NULL::${table}, ${JSON.stringify(rows)})`,
  };
}

/** An optional clause. Each variant of the statement is prepared and planned separately. */
export function includeIf(condition: unknown, fragment: Sql): Sql {
  return condition ? fragment : empty;
}
