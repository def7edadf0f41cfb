import sql from 'sql-template-tag';
import type { AchievementRepository } from '../../../ports/repositories/AchievementRepository';
import type { QueryRunner } from '../queryRunner';

export function createAchievementRepository(db: QueryRunner): AchievementRepository {
  return {
    awardAchievement(userIds, code, now) {
      return db.queryValues(sql`
        INSERT INTO achievements (user_id, code, earned_at)
        SELECT unnest(${userIds}::uuid[]), ${code}, ${now}
        ON CONFLICT DO NOTHING RETURNING user_id`);
    },
  };
}
