import { z } from 'zod';
import { type AchievementCode, achievementCodeSchema } from '../profile/schemas';

export const achievementSchema = z.object({ code: achievementCodeSchema, earnedAt: z.string() });

export const achievementProgressSchema = z.object({
  code: achievementCodeSchema,
  /** At most `target`. */
  value: z.number(),
  target: z.number(),
  earnedAt: z.string().nullable(),
});

export type Achievement = z.infer<typeof achievementSchema>;
export type AchievementProgress = z.infer<typeof achievementProgressSchema>;

export interface RideTotals {
  totalKm: number;
  completedRideCount: number;
}

interface AchievementDefinition {
  title: string;
  description: string;
  /** Absent when an action earns the achievement instead of a total. */
  counter?: keyof RideTotals;
  target: number;
}

export const ACHIEVEMENTS: Record<AchievementCode, AchievementDefinition> = {
  first_ride: {
    title: 'First ride',
    description: 'Complete your first ride',
    counter: 'completedRideCount',
    target: 1,
  },
  km_100: { title: '100 km', description: 'Ride 100 km in all', counter: 'totalKm', target: 100 },
  km_1000: {
    title: '1,000 km',
    description: 'Ride 1,000 km in all',
    counter: 'totalKm',
    target: 1000,
  },
  rides_10: {
    title: '10 rides',
    description: 'Complete 10 rides',
    counter: 'completedRideCount',
    target: 10,
  },
  club_founder: { title: 'Founder', description: 'Start a club', target: 1 },
};

export function isAchievementSatisfied(code: AchievementCode, totals: RideTotals): boolean {
  const { counter, target } = ACHIEVEMENTS[code];
  return counter !== undefined && totals[counter] >= target;
}

/** One entry for each achievement, earned or not. */
export function calculateAchievementProgress(
  totals: RideTotals,
  achievements: Achievement[],
): AchievementProgress[] {
  return achievementCodeSchema.options.map((code) => {
    const { counter, target } = ACHIEVEMENTS[code];
    const earnedAt = achievements.find((earned) => earned.code === code)?.earnedAt ?? null;
    const count = counter ? Math.floor(totals[counter]) : 0;
    return { code, value: earnedAt ? target : Math.min(count, target), target, earnedAt };
  });
}
