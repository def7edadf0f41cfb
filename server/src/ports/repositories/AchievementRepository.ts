import type { AchievementCode } from '@ghatline/domain/profile/schemas';

export interface AchievementRepository {
  /** Returns those of `userIds` who did not have the achievement before. */
  awardAchievement(userIds: string[], code: AchievementCode, now: Date): Promise<string[]>;
}
