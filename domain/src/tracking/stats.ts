import { z } from 'zod';
import { fromIndiaTime, type Instant, toIndiaTime } from '../common/time';
import {
  type Achievement,
  achievementProgressSchema,
  achievementSchema,
  calculateAchievementProgress,
} from './achievements';

const MONTH_COUNT = 6;

export const riderStatsSchema = z.object({
  totalKm: z.number(),
  completedRideCount: z.number(),
  longestRideKm: z.number(),
  /** The earned ones, oldest first. */
  achievements: z.array(achievementSchema),
  achievementProgress: z.array(achievementProgressSchema),
  /** The last six months in Asia/Kolkata, ending with the current one. */
  monthlyDistances: z.array(z.object({ monthStartAt: z.string(), distanceKm: z.number() })),
});

export type RiderStats = z.infer<typeof riderStatsSchema>;

/** A completed ride that counts for a rider, with the rider's own distance. */
export interface CreditedRide {
  startedAt: string;
  distanceKm: number;
}

export function sumDistances(rides: CreditedRide[]): number {
  return rides.reduce((totalKm, { distanceKm }) => totalKm + distanceKm, 0);
}

function sumByMonth(rides: CreditedRide[], now: Instant): RiderStats['monthlyDistances'] {
  const firstMonth = toIndiaTime(now)
    .startOf('month')
    .subtract(MONTH_COUNT - 1, 'month');
  const getMonthStart = (index: number): string =>
    fromIndiaTime(firstMonth.add(index, 'month')).toISOString();
  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const [monthStartAt, monthEndAt] = [getMonthStart(index), getMonthStart(index + 1)];
    const monthRides = rides.filter(
      ({ startedAt }) => startedAt >= monthStartAt && startedAt < monthEndAt,
    );
    return { monthStartAt, distanceKm: sumDistances(monthRides) };
  });
}

export function calculateRiderStats(
  rides: CreditedRide[],
  achievements: Achievement[],
  now: Instant,
): RiderStats {
  const totals = { totalKm: sumDistances(rides), completedRideCount: rides.length };
  return {
    ...totals,
    longestRideKm: Math.max(0, ...rides.map(({ distanceKm }) => distanceKm)),
    achievements,
    achievementProgress: calculateAchievementProgress(totals, achievements),
    monthlyDistances: sumByMonth(rides, now),
  };
}
