import sql from 'sql-template-tag';
import type { AchievementRepository } from '../../../ports/repositories/AchievementRepository';
import { includeIf } from '../fragments';
import type { QueryRunner } from '../queryRunner';

export function createAchievementRepository(db: QueryRunner): AchievementRepository {
  return {
    insertAchievements(drafts, now) {
      return db.queryRows(sql`
        INSERT INTO achievements (user_id, code, ride_id, earned_at)
        SELECT *, ${now} FROM json_to_recordset(${JSON.stringify(drafts)})
          AS ("userId" uuid, code text, "rideId" uuid)
        ON CONFLICT DO NOTHING RETURNING user_id, code`);
    },

    listAchievements(userId, rideId) {
      return db.queryRows(sql`
        SELECT code, earned_at FROM achievements
        WHERE user_id = ${userId} ${includeIf(rideId, sql`AND ride_id = ${rideId}`)}
        ORDER BY earned_at, code`);
    },
  };
}
