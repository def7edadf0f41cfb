import { z } from 'zod';
import { milestoneProgressSchema } from '../clubs/milestones';
import { getElapsedMs, HOUR_MS, MINUTE_MS } from '../common/time';
import { achievementSchema } from './achievements';

/** An active ride completes by itself after this long without a ping. */
export const AUTO_COMPLETION_DELAY_MS = 12 * HOUR_MS;

export const rideCompletionSchema = z.object({
  actualKm: z.number(),
  /** Null if the ride completed by itself and never had a ping. */
  durationMinutes: z.number().nullable(),
  /** The riders for whom the ride counts. */
  riderCount: z.number(),
  /** Null unless the ride counts for the caller. */
  ownDistanceKm: z.number().nullable(),
  /** The caller's distance over all rides up to and including this one. */
  ownTotalKm: z.number(),
  /** What this ride earned the caller, and its club. */
  achievements: z.array(achievementSchema),
  clubMilestones: z.array(milestoneProgressSchema.pick({ kind: true, threshold: true })),
});

export type RideCompletion = z.infer<typeof rideCompletionSchema>;

export interface RideTimeline {
  startedAt: string;
  lastPingAt: string | null;
  endedAt: string;
}

/** The hours in which a forgotten ride waited to complete by itself are not riding time. */
export function calculateRiddenMinutes({
  startedAt,
  lastPingAt,
  endedAt,
}: RideTimeline): number | null {
  const isAutomatic = getElapsedMs(lastPingAt ?? startedAt, endedAt) >= AUTO_COMPLETION_DELAY_MS;
  const finishedAt = isAutomatic ? lastPingAt : endedAt;
  return finishedAt === null ? null : getElapsedMs(startedAt, finishedAt) / MINUTE_MS;
}
