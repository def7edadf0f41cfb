import sql, { type Sql } from 'sql-template-tag';

export const BIKE_NAME = sql`make || ' ' || model`;

/** A subquery of the names of a rider's bikes, oldest first. */
export function selectBikeNames(userId: Sql): Sql {
  return sql`SELECT ${BIKE_NAME} FROM bikes WHERE user_id = ${userId} ORDER BY created_at`;
}
