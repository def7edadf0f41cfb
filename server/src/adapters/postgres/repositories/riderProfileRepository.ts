import { idSchema } from '@ghatline/domain/common/schemas';
import { profileInputSchema } from '@ghatline/domain/profile/schemas';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type {
  NearbyRiderRecord,
  RiderProfileRepository,
} from '../../../ports/repositories/RiderProfileRepository';
import { buildWordPatterns } from '../likePattern';
import { queryPage } from '../paging';
import type { QueryRunner } from '../queryRunner';

/** The active memberships, as `peer`, of the clubs in which the viewer is active. */
function buildPeerMemberships(viewerId: string): Sql {
  return sql`memberships viewer JOIN memberships peer
    ON peer.club_id = viewer.club_id AND peer.status = 'active'
    AND viewer.user_id = ${viewerId} AND viewer.status = 'active'`;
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

    listNearbyRiders({ viewerId, origin, searchText, cityName }, page) {
      const chordLength = sql`(city_vector <-> (SELECT to_unit_vector(${origin.lat}, ${origin.lng})))`;
      const textFilter = searchText
        ? sql`AND (name || ' ' || city ILIKE ALL(${buildWordPatterns(searchText)})
            OR city = ${cityName})`
        : empty;
      return queryPage(db, page, {
        keySchema: z.tuple([z.number(), profileInputSchema.shape.name, idSchema]),
        getKey: (row: NearbyRiderRecord & { chordLength: number }) => [
          row.chordLength,
          row.name,
          row.id,
        ],
        buildStatement(lastKey) {
          const candidates = sql`
            SELECT id, name, city, photo_url, city_lat AS lat, city_lng AS lng,
              ${chordLength} AS chord_length
            FROM users
            WHERE id <> ${viewerId} AND name <> '' AND city_vector IS NOT NULL
              AND deletion_requested_at IS NULL ${textFilter}
              ${lastKey ? sql`AND (${chordLength}, name, id) > (${join(lastKey)})` : empty}`;
          // The index orders by distance alone, so each city is fetched whole and then sorted.
          return sql`
            SELECT *, (
              SELECT make || ' ' || model FROM bikes WHERE user_id = riders.id
              ORDER BY created_at LIMIT 1
            ) AS bike_name
            FROM (
              (${candidates} AND visibility = 'public'
                ORDER BY chord_length FETCH FIRST (${page.limit + 1}) ROWS WITH TIES)
              UNION ALL
              (${candidates} AND visibility = 'clubs'
                AND id IN (SELECT peer.user_id FROM ${buildPeerMemberships(viewerId)}))
            ) AS riders
            ORDER BY chord_length, name, id`;
        },
      });
    },
  };
}
