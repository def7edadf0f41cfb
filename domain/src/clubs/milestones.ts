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
  threshold: z.number(),
  /** The club's current count of this kind. */
  value: z.number(),
  /** Null for the next milestone of its kind. */
  reachedAt: z.string().nullable(),
});

export type MilestoneProgress = z.infer<typeof milestoneProgressSchema>;

export interface ReachedMilestone extends Milestone {
  reachedAt: string;
}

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

/** The reached milestones, which stay when a counter falls again, then the next of each kind. */
export function calculateMilestoneProgress(
  counters: ClubCounters,
  reachedMilestones: ReachedMilestone[],
): MilestoneProgress[] {
  const nextMilestones = milestoneKindSchema.options.flatMap((kind) => {
    const threshold = DEFINITIONS[kind].thresholds.find((candidate) =>
      reachedMilestones.every((reached) => reached.kind !== kind || reached.threshold < candidate),
    );
    return threshold ? { kind, threshold, reachedAt: null } : [];
  });
  return [...reachedMilestones, ...nextMilestones].map((milestone) => ({
    ...milestone,
    value: counters[DEFINITIONS[milestone.kind].counter],
  }));
}

/** "100 members", "25 rides", "5,000 km" */
export function formatMilestoneAmount(kind: MilestoneKind, amount: number): string {
  if (kind === 'km') return formatKilometres(amount);
  return formatCount(amount, kind === 'members' ? 'member' : 'ride');
}

export function formatMilestone({ kind, threshold }: Milestone): string {
  return kind === 'rides' && threshold === 1
    ? 'First ride'
    : formatMilestoneAmount(kind, threshold);
}
