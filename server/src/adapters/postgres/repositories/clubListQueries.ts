import { clubRoleSchema, membershipStatusSchema } from '@ghatline/domain/clubs/membership';
import { clubInputSchema } from '@ghatline/domain/clubs/schemas';
import type { Coordinate } from '@ghatline/domain/common/geo';
import { idSchema } from '@ghatline/domain/common/schemas';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { ClubListItem, ClubRepository } from '../../../ports/repositories/ClubRepository';
import { buildWordMatch } from '../likePattern';
import { queryPage } from '../paging';
import type { QueryRunner } from '../queryRunner';

/** A match is dropped when the best one is this much more similar. */
const MAX_SIMILARITY_GAP = 0.25;

const LIST_COLUMNS = sql`id, name, city, lat, lng, privacy, emblem_url, roadside_eligible,
  member_count, pending_count`;
const MEMBERSHIP_OBJECT = sql`json_build_object('role', role, 'status', status)`;

interface RankedClub extends ClubListItem {
  chordLength: number;
  textDistance: number;
}

/** The subquery names no club, so it runs once for the whole page. */
function selectMembership(userId: string): Sql {
  return sql`(SELECT jsonb_object_agg(club_id, ${MEMBERSHIP_OBJECT}) FROM memberships
    WHERE user_id = ${userId} AND status <> 'left') -> id::text AS membership`;
}

function buildClubChordLength({ lat, lng }: Coordinate): Sql {
  return sql`(unit_vector <-> (SELECT to_unit_vector(${lat}, ${lng})))`;
}

/** True when the name and city contain each word of `searchText`, or when there is no text. */
function buildClubTextFilter(searchText: string | undefined): Sql {
  return searchText ? buildWordMatch(sql`search_text`, searchText) : sql`true`;
}

export function createClubListQueries(
  db: QueryRunner,
): Pick<
  ClubRepository,
  'listOwnClubs' | 'hasMatchingClub' | 'listNearestClubs' | 'listSimilarClubs'
> {
  return {
    listOwnClubs({ userId, ...page }, searchText) {
      return queryPage<ClubListItem, unknown[]>(db, page, {
        keySchema: z.tuple([
          membershipStatusSchema,
          clubRoleSchema,
          clubInputSchema.shape.name,
          idSchema,
        ]),
        getKey: ({ membership, name, id }) => [membership?.status, membership?.role, name, id],
        buildStatement: (lastKey) => sql`
          SELECT ${LIST_COLUMNS}, ${MEMBERSHIP_OBJECT} AS membership
          FROM memberships JOIN clubs ON id = club_id
          WHERE user_id = ${userId} AND status IN ('active', 'pending')
            AND ${buildClubTextFilter(searchText)}
            ${lastKey ? sql`AND (status, role, name, id) > (${join(lastKey)})` : empty}
          ORDER BY status, role, name, id`,
      });
    },

    async hasMatchingClub(searchText) {
      const rowCount = await db.executeStatement(sql`
        SELECT FROM clubs WHERE ${buildClubTextFilter(searchText)} LIMIT 1`);
      return rowCount > 0;
    },

    listNearestClubs({ userId, origin, ...page }, searchText) {
      const chordLength = buildClubChordLength(origin);
      return queryPage(db, page, {
        keySchema: z.tuple([z.number(), idSchema]),
        getKey: (row: RankedClub) => [row.chordLength, row.id],
        // The index orders by distance alone, so ties are fetched whole and then ordered by id.
        buildStatement: (lastKey) => sql`
          SELECT *, ${selectMembership(userId)} FROM (
            SELECT ${LIST_COLUMNS}, ${chordLength} AS chord_length FROM clubs
            WHERE ${buildClubTextFilter(searchText)}
              ${lastKey ? sql`AND (${chordLength}, id) > (${join(lastKey)})` : empty}
            ORDER BY chord_length FETCH FIRST (${page.limit + 1}) ROWS WITH TIES
          ) AS nearest
          ORDER BY chord_length, id`,
      });
    },

    listSimilarClubs({ userId, origin, ...page }, searchText) {
      return queryPage(db, page, {
        keySchema: z.tuple([z.number(), z.number(), idSchema]),
        getKey: (row: RankedClub) => [row.textDistance, row.chordLength, row.id],
        buildStatement: (lastKey) => sql`
          WITH matches AS (
            SELECT ${LIST_COLUMNS}, ${buildClubChordLength(origin)} AS chord_length,
              (${searchText} <<-> search_text)::float8 AS text_distance
            FROM clubs WHERE ${searchText} <% search_text)
          SELECT *, ${selectMembership(userId)} FROM matches
          WHERE text_distance <= (SELECT min(text_distance) FROM matches) + ${MAX_SIMILARITY_GAP}
            ${lastKey ? sql`AND (text_distance, chord_length, id) > (${join(lastKey)})` : empty}
          ORDER BY text_distance, chord_length, id`,
      });
    },
  };
}
