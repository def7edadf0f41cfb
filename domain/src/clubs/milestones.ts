import { z } from 'zod';
import { formatCount, formatKilometres } from '../common/format';
import type { Club } from './schemas';

const milestoneKindSchema = z.enum(['members', 'rides', 'km']);

export type MilestoneKind = z.infer<typeof milestoneKindSchema>;

export interface Milestone {
  kind: MilestoneKind;
  threshold: number;
}

export const milestoneProgressSchema = z.object({
  kind: milestoneKindSchema,
  value: z.number(),
  /** The highest threshold that the club has ever reached. */
  reachedThreshold: z.number().nullable(),
  /** Null once the last threshold is reached. */
  nextThreshold: z.number().nullable(),
});

export type MilestoneProgress = z.infer<typeof milestoneProgressSchema>;

type ClubCounters = Pick<Club, 'memberCount' | 'completedRideCount' | 'totalKm'>;

const DEFINITIONS: Record<MilestoneKind, { counter: keyof ClubCounters; thresholds: number[] }> = {
  members: {
    counter: 'memberCount',
    thresholds: [10, 25, 50, 100, 250, 500, 1000, 2000, 5000, 10_000],
  },
  rides: { counter: 'completedRideCount', thresholds: [1, 10, 25, 50, 100, 250, 500, 1000, 2500] },
  km: {
    counter: 'totalKm',
    thresholds: [500, 1000, 2500, 5000, 10_000, 25_000, 50_000, 100_000, 250_000, 500_000],
  },
};

/** The milestones that the current counters satisfy, in ascending order within each kind. */
export function listSatisfiedMilestones(counters: ClubCounters): Milestone[] {
  return milestoneKindSchema.options.flatMap((kind) => {
    const { counter, thresholds } = DEFINITIONS[kind];
    return thresholds
      .filter((threshold) => threshold <= counters[counter])
      .map((threshold) => ({ kind, threshold }));
  });
}

/** A milestone in `recordedMilestones` stays reached when its counter falls again. */
export function calculateMilestoneProgress(
  counters: ClubCounters,
  recordedMilestones: Milestone[],
): MilestoneProgress[] {
  const reachedMilestones = [...recordedMilestones, ...listSatisfiedMilestones(counters)];
  return milestoneKindSchema.options.map((kind) => {
    const { counter, thresholds } = DEFINITIONS[kind];
    const highestThreshold = Math.max(
      0,
      ...reachedMilestones.filter((item) => item.kind === kind).map((item) => item.threshold),
    );
    return {
      kind,
      value: counters[counter],
      reachedThreshold: highestThreshold || null,
      nextThreshold: thresholds.find((threshold) => threshold > highestThreshold) ?? null,
    };
  });
}

/** "100 members", "1 club ride", "5,000 km together" */
export function formatMilestone({ kind, threshold }: Milestone): string {
  if (kind === 'km') return `${formatKilometres(threshold)} together`;
  return formatCount(threshold, kind === 'members' ? 'member' : 'club ride');
}
