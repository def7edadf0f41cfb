import sql, { join, type Sql } from 'sql-template-tag';
import type {
  IndexedPlace,
  PlaceCandidate,
  PlaceFilter,
  PlaceRepository,
} from '../../../ports/repositories/PlaceRepository';
import { includeIf } from '../fragments';
import type { QueryRunner } from '../queryRunner';

/** A shorter prefix matches too large a share of a country-wide import to be read in time. */
const MIN_SELECTIVE_KEY_LENGTH = 3;
/** Wider bounds hold too many imported places to sort, and enough bundled ones to fill a view. */
const MAX_DETAILED_WIDTH_DEGREES = 1;

/** The condition of a partial index. */
const IS_MAJOR_PLACE = sql`source = 'bundled' AND locality IS NULL`;

const PLACE_COLUMNS = sql`p.id, p.name, p.kind, p.population, p.importance, p.locality,
  p.district, p.state, p.lat, p.lng`;

/** Unlike LIKE, a range uses the index in a prepared statement. `~` sorts after every key. */
function buildPrefixCondition(column: Sql, prefix: string): Sql {
  return sql`(${column} >= ${prefix} AND ${column} < ${`${prefix}~`})`;
}

export function createPlaceRepository(db: QueryRunner): PlaceRepository {
  /** Each condition has its own limit, so that weak matches never displace strong ones. */
  function listCandidates(
    conditions: Sql[],
    { origin, kinds }: PlaceFilter,
  ): Promise<PlaceCandidate[]> {
    const orderings = [sql`importance DESC`];
    if (origin) orderings.push(sql`point(lng, lat) <-> point(${origin.lng}, ${origin.lat})`);
    const selections = conditions.flatMap((condition) =>
      orderings.map(
        (ordering) => sql`(
          SELECT place_id, spelling_key, phonetic_key, name_type FROM place_keys
          WHERE ${condition} ${includeIf(kinds, sql`AND kind = ANY(${kinds})`)}
          ORDER BY ${ordering}, place_id LIMIT 20)`,
      ),
    );
    return db.queryRows(sql`
      SELECT ${PLACE_COLUMNS}, spelling_key, phonetic_key, name_type
      FROM (${join(selections, ' UNION ')}) AS candidates
      JOIN places p ON p.id = place_id`);
  }

  return {
    listPrefixCandidates({ spellingKey, phoneticKey }, filter) {
      const sameSpelling = sql`spelling_key = ${spellingKey}`;
      const samePronunciation = sql`phonetic_key = ${phoneticKey}`;
      if (filter.excludePrefixes) return listCandidates([sameSpelling, samePronunciation], filter);
      const conditions = [
        sameSpelling,
        sql`${buildPrefixCondition(sql`spelling_key`, spellingKey)}
          ${includeIf(spellingKey.length < MIN_SELECTIVE_KEY_LENGTH, sql`AND source = 'bundled'`)}`,
        phoneticKey.length > MIN_SELECTIVE_KEY_LENGTH
          ? buildPrefixCondition(sql`phonetic_key`, phoneticKey)
          : samePronunciation,
      ];
      return listCandidates(conditions, filter);
    },

    listSimilarCandidates(spellingKeys, phoneticKey, filter) {
      const conditions = [
        sql`spelling_key = ANY(${spellingKeys})`,
        sql`phonetic_key % ${phoneticKey} AND source = 'bundled'`,
      ];
      return listCandidates(conditions, filter);
    },

    listNearestPlaces(coordinates, kinds) {
      const selectNearest = (condition: Sql): Sql => sql`(
        SELECT ${PLACE_COLUMNS} FROM places p WHERE kind = ANY(${kinds}) AND ${condition}
        ORDER BY point(p.lng, p.lat) <-> point(origin.lng, origin.lat) LIMIT 8)`;
      return db.queryValues<IndexedPlace[]>(sql`
        SELECT (
          SELECT coalesce(json_agg(nearest), '[]') FROM (
            ${selectNearest(sql`true`)}
            UNION ${selectNearest(IS_MAJOR_PLACE)}
          ) AS nearest)
        FROM unnest(
          ${coordinates.map(({ lat }) => lat)}::float8[],
          ${coordinates.map(({ lng }) => lng)}::float8[]
        ) WITH ORDINALITY AS origin (lat, lng, ordinal)
        ORDER BY ordinal`);
    },

    listPlacesInBounds({ bounds: { west, south, east, north }, kinds, limit }) {
      return db.queryRows(sql`
        SELECT ${PLACE_COLUMNS} FROM places p
        WHERE point(lng, lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))
          AND kind = ANY(${kinds})
          ${includeIf(east - west > MAX_DETAILED_WIDTH_DEGREES, sql`AND ${IS_MAJOR_PLACE}`)}
        ORDER BY importance DESC, id LIMIT ${limit}`);
    },
  };
}
