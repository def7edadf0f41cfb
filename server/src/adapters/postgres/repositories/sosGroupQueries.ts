import sql, { type Sql } from 'sql-template-tag';
import type { SosGroup, SosRepository } from '../../../ports/repositories/SosRepository';
import type { QueryRunner } from '../queryRunner';

export function createSosGroupQueries(
  db: QueryRunner,
): Pick<SosRepository, 'getRideGroup' | 'getClubGroup'> {
  /** `sources` has one row for each ride or club, and `members` one for each rider of those. */
  function queryGroup(sources: Sql, members: Sql): Promise<SosGroup> {
    return db.queryRow(sql`
      WITH sources AS (${sources}), members AS (${members})
      SELECT
        ARRAY(SELECT ride_id FROM sources WHERE ride_id IS NOT NULL ORDER BY rank) AS ride_ids,
        ARRAY(SELECT name FROM sources ORDER BY rank) AS names,
        ARRAY(SELECT DISTINCT user_id FROM members) AS user_ids,
        ARRAY(SELECT DISTINCT user_id FROM members WHERE gets_sms) AS sms_user_ids`);
  }

  return {
    getRideGroup: (userId, expiryCutoff) =>
      queryGroup(
        sql`
          SELECT ride_id, title AS name, row_number() OVER (ORDER BY state, start_at DESC) AS rank
          FROM ride_participants JOIN rides ON rides.id = ride_id
          WHERE user_id = ${userId} AND status = 'joined' AND (
            state = 'active' OR (state = 'planned' AND is_checked_in AND start_at > ${expiryCutoff})
          )`,
        sql`
          SELECT user_id, true AS gets_sms FROM sources JOIN ride_participants USING (ride_id)
          WHERE status = 'joined' AND user_id <> ${userId}`,
      ),

    getClubGroup: (userId) =>
      queryGroup(
        sql`
          SELECT club_id, NULL::uuid AS ride_id, name, joined_at AS rank
          FROM memberships JOIN clubs ON clubs.id = club_id
          WHERE user_id = ${userId} AND status = 'active'`,
        sql`
          SELECT user_id, role <> 'member' AS gets_sms FROM sources JOIN memberships USING (club_id)
          WHERE status = 'active' AND user_id <> ${userId}`,
      ),
  };
}
