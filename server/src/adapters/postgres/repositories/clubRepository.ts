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

    async deleteClub(clubId) {
      await db.executeStatement(sql`DELETE FROM clubs WHERE id = ${clubId}`);
    },

    recountMemberships(clubId) {
      return db.queryRow(sql`
        UPDATE clubs SET (member_count, pending_count) = (
          SELECT count(*) FILTER (WHERE status = 'active'),
            count(*) FILTER (WHERE status = 'pending')
          FROM memberships WHERE club_id = clubs.id)
        WHERE id = ${clubId} RETURNING ${CLUB_COLUMNS}`);
    },

    addRideTotals(clubId, rideCount, distanceKm) {
      return db.queryOptionalRow(sql`
        UPDATE clubs SET completed_ride_count = completed_ride_count + ${rideCount},
          total_km = total_km + ${distanceKm}
        WHERE id = ${clubId} RETURNING ${CLUB_COLUMNS}`);
    },

    listMilestones(clubId) {
      return db.queryRows(sql`
        SELECT kind, threshold, reached_at FROM club_milestones WHERE club_id = ${clubId}
        ORDER BY reached_at, kind, threshold`);
    },

    insertMilestones(clubId, milestones, now) {
      return db.queryRows(sql`
        INSERT INTO club_milestones (club_id, kind, threshold, reached_at)
        SELECT ${clubId}, kind, threshold, ${now}
        FROM json_to_recordset(${JSON.stringify(milestones)}) AS (kind text, threshold integer)
        ON CONFLICT DO NOTHING RETURNING kind, threshold`);
    },
  };
}
