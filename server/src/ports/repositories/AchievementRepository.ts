import type { AchievementCode } from '@ghatline/domain/profile/schemas';

export interface AchievementAward {
  userId: string;
  code: AchievementCode;
}

export interface AchievementRepository {
  /** Returns the awards that the riders did not already hold. */
  awardAchievements(awards: AchievementAward[], earnedAt: Date): Promise<AchievementAward[]>;
}
