import sql, { empty, join, raw, type Sql } from 'sql-template-tag';

function listDefinedColumns(record: object): [column: Sql, value: unknown][] {
  return Object.entries(record)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => {
      if (!/^[a-zA-Z]+$/.test(key)) throw new Error(`key ${key} is not a column name`);
      return [raw(key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)), value];
    });
}

/** `(a, b) VALUES ($1, $2)` for the defined fields of a record with camelCase keys. */
export function buildInsertion(record: object): Sql {
  const columns = listDefinedColumns(record);
  return sql`(${join(columns.map(([column]) => column))})
    VALUES (${join(columns.map(([, value]) => value))})`;
}

/**
 * `a = $1, b = $2` for the defined fields of `changes`. Without any, it assigns `keyColumn` to
 * itself, so that the statement stays valid and still returns its row.
 */
export function buildAssignments(changes: object, keyColumn = sql`id`): Sql {
  const columns = listDefinedColumns(changes);
  if (columns.length === 0) return sql`${keyColumn} = ${keyColumn}`;
  return join(columns.map(([column, value]) => sql`${column} = ${value}`));
}

/** An optional clause. Each variant of the statement is prepared and planned separately. */
export function includeIf(condition: unknown, fragment: Sql): Sql {
  return condition ? fragment : empty;
}
