import type { AchievementCode } from '@ghatline/domain/profile/schemas';
import type { Achievement } from '@ghatline/domain/tracking/achievements';

export interface AchievementRepository {
  /** Returns those of `userIds` who did not have the achievement before. */
  awardAchievement(
    userIds: string[],
    code: AchievementCode,
    now: Date,
    rideId?: string,
  ): Promise<string[]>;
  /** Oldest first. With `rideId`, only those that the ride earned. */
  listAchievements(userId: string, rideId?: string): Promise<Achievement[]>;
}
