import sql from 'sql-template-tag';
import type { AchievementRepository } from '../../../ports/repositories/AchievementRepository';
import type { QueryRunner } from '../queryRunner';

export function createAchievementRepository(db: QueryRunner): AchievementRepository {
  return {
    awardAchievements(awards, earnedAt) {
      return db.queryRows(sql`
        INSERT INTO achievements (user_id, code, earned_at)
        SELECT "userId", code, ${earnedAt}
        FROM json_to_recordset(${JSON.stringify(awards)}) AS award("userId" uuid, code text)
        ON CONFLICT (user_id, code) DO NOTHING
        RETURNING user_id, code`);
    },
  };
}
