import sql from 'sql-template-tag';
import type { AchievementRepository } from '../../../ports/repositories/AchievementRepository';
import { includeIf } from '../fragments';
import type { QueryRunner } from '../queryRunner';

export function createAchievementRepository(db: QueryRunner): AchievementRepository {
  return {
    awardAchievement(userIds, code, now, rideId) {
      return db.queryValues(sql`
        INSERT INTO achievements (user_id, code, earned_at, ride_id)
        SELECT unnest(${userIds}::uuid[]), ${code}, ${now}, ${rideId}
        ON CONFLICT DO NOTHING RETURNING user_id`);
    },

    listAchievements(userId, rideId) {
      return db.queryRows(sql`
        SELECT code, earned_at FROM achievements
        WHERE user_id = ${userId} ${includeIf(rideId, sql`AND ride_id = ${rideId}`)}
        ORDER BY earned_at, code`);
    },
  };
}
