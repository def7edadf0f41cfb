import type { Coordinate } from '@ghatline/domain/common/geo';
import { idSchema } from '@ghatline/domain/common/schemas';
import { profileInputSchema } from '@ghatline/domain/profile/schemas';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type {
  NearbyRiderRecord,
  RiderProfileRepository,
} from '../../../ports/repositories/RiderProfileRepository';
import {
  buildAnyWordMatch,
  buildIndexedLowercaseMatch,
  buildLowercaseWordMatch,
} from '../likePattern';
import { queryPage } from '../paging';
import type { QueryRunner } from '../queryRunner';
import { selectBikeNames } from './bikeFragments';

/** A search with this many matches is read by city, instead of sorting them all. */
const MAX_SORTED_MATCH_COUNT = 250;
/** Matches from this few cities, as for a city's name, are not looked for in every nearer city. */
const MAX_CLUSTERED_CITY_COUNT = 3;

type RankedRider = NearbyRiderRecord & { chordLength: number };

/** The distinct values of `columns` among public riders, found with one index probe each. */
function selectDistinctValues(columns: Sql): Sql {
  const publicValues = sql`SELECT ${columns} FROM users WHERE visibility = 'public'`;
  return sql`
    WITH RECURSIVE found AS (
      (${publicValues} ORDER BY ${columns} LIMIT 1)
      UNION ALL
      SELECT next_row.* FROM found, LATERAL (
        ${publicValues} AND (${columns}) > ROW(found.*) ORDER BY ${columns} LIMIT 1) AS next_row)
    SELECT * FROM found`;
}

const PUBLIC_CITY_CENTRES = selectDistinctValues(sql`city_lat, city_lng`);
const PUBLIC_CITIES = selectDistinctValues(sql`city_lat, city_lng, city`);

/** The active memberships, as `peer`, of the clubs in which the viewer is active. */
function buildPeerMemberships(viewerId: string): Sql {
  return sql`memberships viewer JOIN memberships peer
    ON peer.club_id = viewer.club_id AND peer.status = 'active'
    AND viewer.user_id = ${viewerId} AND viewer.status = 'active'`;
}

/** A chord is at most 2 long, so 3 puts a rider without a city centre last. */
function buildCityChordLength({ lat, lng }: Coordinate): Sql {
  return sql`CASE WHEN city_lat IS NOT NULL
    THEN to_unit_vector(city_lat, city_lng) <-> (SELECT to_unit_vector(${lat}, ${lng})) ELSE 3 END`;
}

function buildRiderTextFilter(searchTexts: string[], buildMatch = buildLowercaseWordMatch): Sql {
  const matches = searchTexts.map((text) => buildMatch(sql`search_text`, text));
  return sql`(${join(matches, ' OR ')})`;
}

/** Reads `candidates` city by city, nearest first, so that a large city costs only one page. */
function selectByCity(
  candidates: Sql,
  chordLength: Sql,
  rowCount: number,
  centres = PUBLIC_CITY_CENTRES,
): Sql {
  return sql`
    SELECT residents.* FROM (
      SELECT *, ${chordLength} AS chord_length FROM (${centres}) AS centres
      ORDER BY chord_length
    ) AS centre, LATERAL (
      ${candidates} AND city_lat = centre.city_lat AND city_lng = centre.city_lng
      ORDER BY name, id LIMIT ${rowCount}
    ) AS residents
    ORDER BY centre.chord_length FETCH FIRST (${rowCount}) ROWS WITH TIES`;
}

/** A match has a word in its city, or every word in its name. Neither reads a city's riders. */
function selectMatchCentres(searchTexts: string[]): Sql {
  const cityMatches = searchTexts.map((text) => buildAnyWordMatch(sql`city`, text));
  const nameMatches = searchTexts.map((text) => buildIndexedLowercaseMatch(sql`lower(name)`, text));
  return sql`
    SELECT city_lat, city_lng FROM (${PUBLIC_CITIES}) AS cities WHERE ${join(cityMatches, ' OR ')}
    UNION
    SELECT city_lat, city_lng FROM users
    WHERE visibility = 'public' AND (${join(nameMatches, ' OR ')})`;
}

/** The trigram index suits a rare text. A common text fills a page within the nearest cities. */
function selectMatches(
  candidates: Sql,
  searchTexts: string[],
  chordLength: Sql,
  rowCount: number,
): Sql {
  const scannedMatches = sql`${candidates} AND ${buildRiderTextFilter(searchTexts)}`;
  const indexedMatches = sql`${candidates} AND ${buildRiderTextFilter(searchTexts, buildIndexedLowercaseMatch)}`;
  const isCommon = sql`(SELECT count(*) FROM sample) = ${MAX_SORTED_MATCH_COUNT}`;
  const isClustered = sql`(SELECT count(DISTINCT city_lat) FROM sample) <= ${MAX_CLUSTERED_CITY_COUNT}`;
  const centres = sql`
    SELECT * FROM (${selectMatchCentres(searchTexts)}) AS match_centres WHERE ${isClustered}
    UNION ALL
    SELECT * FROM (${PUBLIC_CITY_CENTRES}) AS all_centres WHERE NOT ${isClustered}`;
  return sql`
    WITH sample AS (${indexedMatches} LIMIT ${MAX_SORTED_MATCH_COUNT})
    SELECT * FROM sample WHERE NOT ${isCommon}
    UNION ALL
    SELECT * FROM (
      (${selectByCity(scannedMatches, chordLength, rowCount, centres)})
      UNION ALL
      (${scannedMatches} AND city_lat IS NULL ORDER BY city_lat, city_lng, name, id LIMIT ${rowCount})
    ) AS nearest WHERE ${isCommon}`;
}

export function createRiderProfileRepository(db: QueryRunner): RiderProfileRepository {
  return {
    findProfile(userId, viewerId) {
      return db.queryOptionalRow(sql`
        SELECT id, name, city, photo_url, visibility, ARRAY(
          SELECT clubs.name FROM ${buildPeerMemberships(viewerId)}
          JOIN clubs ON clubs.id = peer.club_id
          WHERE peer.user_id = users.id ORDER BY clubs.name
        ) AS shared_club_names
        FROM users WHERE id = ${userId} AND deletion_requested_at IS NULL`);
    },

    listNearbyRiders({ viewerId, origin, searchTexts }, page) {
      const chordLength = buildCityChordLength(origin);
      const rowCount = page.limit + 1;
      const isSearch = searchTexts.length > 0;
      return queryPage(db, page, {
        keySchema: z.tuple([z.number(), profileInputSchema.shape.name, idSchema]),
        getKey: (row: RankedRider) => [row.chordLength, row.name, row.id],
        buildStatement(lastKey) {
          // Only columns of the index, so that a skipped rider's row is not read.
          const candidates = sql`
            SELECT id, name, city_lat, city_lng FROM users
            WHERE id <> ${viewerId} AND name <> ''
              ${lastKey ? sql`AND (${chordLength}, name, id) > (${join(lastKey)})` : empty}`;
          const publicRiders = sql`${candidates} AND visibility = 'public'`;
          const nearestPublicRiders = isSearch
            ? selectMatches(publicRiders, searchTexts, chordLength, rowCount)
            : selectByCity(publicRiders, chordLength, rowCount);
          return sql`
            SELECT nearest.*, city, photo_url,
              (${selectBikeNames(sql`nearest.id`)} LIMIT 1) AS bike_name
            FROM (
              SELECT id, name, city_lat AS lat, city_lng AS lng, ${chordLength} AS chord_length
              FROM (
                (${nearestPublicRiders})
                UNION ALL
                (${candidates} AND visibility = 'clubs'
                  AND ${isSearch ? buildRiderTextFilter(searchTexts) : sql`city_lat IS NOT NULL`}
                  AND id = ANY(ARRAY(SELECT peer.user_id FROM ${buildPeerMemberships(viewerId)})))
              ) AS riders
              ORDER BY chord_length, name, id LIMIT ${rowCount}
            ) AS nearest JOIN users USING (id)
            WHERE deletion_requested_at IS NULL
            ORDER BY chord_length, nearest.name, id`;
        },
      });
    },
  };
}
