import type { AchievementCode } from '@ghatline/domain/profile/schemas';
import type { Achievement } from '@ghatline/domain/tracking/achievements';

interface AchievementDraft {
  userId: string;
  code: AchievementCode;
  /** The ride that earned it. */
  rideId?: string;
}

export interface AchievementRepository {
  /** Returns those that their rider did not have before. */
  insertAchievements(drafts: AchievementDraft[], now: Date): Promise<AchievementDraft[]>;
  /** Oldest first. With `rideId`, only those that the ride earned. */
  listAchievements(userId: string, rideId?: string): Promise<Achievement[]>;
}
