import sql, { empty, type Sql } from 'sql-template-tag';
import type { ClubRecord, ClubRepository } from '../../../ports/repositories/ClubRepository';
import { buildAssignments, buildInsertion } from '../fragments';
import type { QueryRunner } from '../queryRunner';
import { createClubListQueries } from './clubListQueries';

const CLUB_COLUMNS = sql`id, name, city, lat, lng, description, rules, join_questions, privacy,
  emblem_id, emblem_url, roadside_eligible, member_count, pending_count, completed_ride_count,
  total_km, created_by, created_at`;

export function createClubRepository(db: QueryRunner): ClubRepository {
  function selectClub(clubId: string, lockClause: Sql): Promise<ClubRecord | null> {
    return db.queryOptionalRow(sql`
      SELECT ${CLUB_COLUMNS} FROM clubs WHERE id = ${clubId} ${lockClause}`);
  }

  return {
    ...createClubListQueries(db),
    findClub: (clubId) => selectClub(clubId, empty),
    lockClub: (clubId) => selectClub(clubId, sql`FOR NO KEY UPDATE`),
    lockClubShared: (clubId) => selectClub(clubId, sql`FOR SHARE`),

    lockOwnClubs(userId) {
      return db.queryRows(sql`
        SELECT ${CLUB_COLUMNS} FROM clubs WHERE id = ANY(ARRAY(
          SELECT club_id FROM memberships
          WHERE user_id = ${userId} AND status IN ('active', 'pending')))
        ORDER BY id FOR NO KEY UPDATE`);
    },

    async insertClub(club) {
      const rowCount = await db.executeStatement(sql`
        INSERT INTO clubs ${buildInsertion(club)} ON CONFLICT (id) DO NOTHING`);
      return rowCount > 0;
    },

    updateClub(clubId, changes) {
      return db.queryRow(sql`
        UPDATE clubs SET ${buildAssignments(changes)} WHERE id = ${clubId}
        RETURNING ${CLUB_COLUMNS}`);
    },

    async deleteClubs(clubIds) {
      await db.submitStatement(sql`
        WITH deleted AS (DELETE FROM clubs WHERE id = ANY(${clubIds}) RETURNING emblem_id)
        DELETE FROM photos WHERE id = ANY(ARRAY(SELECT emblem_id FROM deleted))`);
    },

    recountMemberships(clubIds) {
      return db.queryRows(sql`
        UPDATE clubs SET (member_count, pending_count) = (
          SELECT count(*) FILTER (WHERE status = 'active'),
            count(*) FILTER (WHERE status = 'pending')
          FROM memberships WHERE club_id = clubs.id)
        WHERE id = ANY(${clubIds}) RETURNING ${CLUB_COLUMNS}`);
    },

    addCredits(credits, now) {
      const clubIds = credits.map(({ clubId }) => clubId);
      return db.queryRows(sql`
        WITH credits AS (
          SELECT * FROM json_to_recordset(${JSON.stringify(credits)})
            AS ("clubId" uuid, "rideCount" integer, "distanceKm" float8, "userIds" uuid[])
        ), members AS (
          UPDATE memberships SET (completed_ride_count, last_ride_at) = (
            SELECT completed_ride_count + count(*), greatest(last_ride_at, max(${now}::timestamptz))
            FROM credits WHERE "clubId" = club_id AND user_id = ANY("userIds"))
          WHERE club_id = ANY(${clubIds})
            AND user_id = ANY(${credits.flatMap(({ userIds }) => userIds)})
        )
        UPDATE clubs SET (completed_ride_count, total_km) = (
          SELECT completed_ride_count + sum("rideCount"), total_km + sum("distanceKm")
          FROM credits WHERE "clubId" = id)
        WHERE id = ANY(${clubIds}) RETURNING ${CLUB_COLUMNS}`);
    },

    listMilestones(clubId) {
      return db.queryRows(sql`
        SELECT kind, threshold, reached_at FROM club_milestones WHERE club_id = ${clubId}
        ORDER BY reached_at, kind, threshold`);
    },

    insertMilestones(milestones, now) {
      return db.queryRows(sql`
        INSERT INTO club_milestones (club_id, kind, threshold, reached_at)
        SELECT *, ${now} FROM json_to_recordset(${JSON.stringify(milestones)})
          AS ("clubId" uuid, kind text, threshold integer)
        ON CONFLICT DO NOTHING RETURNING club_id, kind, threshold`);
    },
  };
}
