import {
  calculateMilestoneProgress,
  formatMilestone,
  listSatisfiedMilestones,
} from '@ghatline/domain/clubs/milestones';
import type { Transaction } from '../../ports/Database';
import type { ClubRecord } from '../../ports/repositories/ClubRepository';
import type { UseCase } from '../common/UseCase';
import { requireClub } from './clubAccess';
import { notifyAboutClub } from './clubNotifications';

interface CompletedClubRide {
  clubId: string;
  /** The ride's own distance, not the sum over its riders. */
  distanceKm: number;
  /** The riders who were present. */
  userIds: string[];
  endedAt: Date;
}

/** Records the milestones that the counters of `club` satisfy, and announces each only once. */
export async function recordMilestones(transaction: Transaction, club: ClubRecord): Promise<void> {
  const { clubs, memberships, now } = transaction;
  const newMilestones = await clubs.insertMilestones(club.id, listSatisfiedMilestones(club), now);
  if (newMilestones.length === 0) return;

  const highestByKind = new Map(newMilestones.map((milestone) => [milestone.kind, milestone]));
  const memberIds = await memberships.listActiveMemberIds(club.id, { excludeMuted: true });
  await notifyAboutClub(transaction, club.id, memberIds, {
    kind: 'club_milestone',
    title: `${club.name} reached a milestone`,
    body: [...highestByKind.values()].map(formatMilestone).join(' and '),
    path: `/club/${club.id}?tab=about`,
    groupKey: `clubMilestone:${club.id}`,
  });
}

/** Locks the club, so a caller that also locks the ride must lock the club first. */
export async function recordCompletedClubRide(
  transaction: Transaction,
  { clubId, distanceKm, userIds, endedAt }: CompletedClubRide,
): Promise<void> {
  const club = await transaction.clubs.addRideTotals(clubId, 1, distanceKm);
  if (!club) return;
  await transaction.memberships.addCompletedRide(clubId, userIds, endedAt);
  await recordMilestones(transaction, club);
  transaction.publishEvent({ type: 'club_changed', clubId });
}

export const listClubMilestones: UseCase<'listClubMilestones'> = async (
  { database: { clubs } },
  { clubId },
) => {
  const club = requireClub(await clubs.findClub(clubId), clubId);
  const items = calculateMilestoneProgress(club, await clubs.listMilestones(clubId));
  return { items, nextCursor: null };
};
