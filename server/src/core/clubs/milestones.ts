import {
  calculateMilestoneProgress,
  formatMilestone,
  listSatisfiedMilestones,
} from '@ghatline/domain/clubs/milestones';
import type { Transaction } from '../../ports/Database';
import type { ClubCredit, ClubRecord } from '../../ports/repositories/ClubRepository';
import { awaitInOrder } from '../common/awaitInOrder';
import type { UseCase } from '../common/UseCase';
import { requireClub } from './clubAccess';
import { type ClubNotification, notifyAboutClubs } from './clubNotifications';

/** Records the milestones that the counters of `clubs` satisfy, and announces each only once. */
export async function recordMilestones(
  transaction: Transaction,
  clubs: ClubRecord[],
): Promise<void> {
  const satisfiedMilestones = clubs.flatMap((club) =>
    listSatisfiedMilestones(club).map((milestone) => ({ ...milestone, clubId: club.id })),
  );
  if (satisfiedMilestones.length === 0) return;
  const newMilestones = await transaction.clubs.insertMilestones(
    satisfiedMilestones,
    transaction.now,
  );

  // The concurrent calls of `listActiveMemberIds` share one statement.
  const notifications = clubs.map(async ({ id: clubId, name }): Promise<ClubNotification | []> => {
    const milestones = newMilestones.filter((milestone) => milestone.clubId === clubId);
    if (milestones.length === 0) return [];
    const highestByKind = new Map(milestones.map((milestone) => [milestone.kind, milestone]));
    return {
      clubId,
      userIds: await transaction.memberships.listActiveMemberIds(clubId, { excludeMuted: true }),
      kind: 'club_milestone',
      title: `${name} reached a milestone`,
      body: [...highestByKind.values()].map(formatMilestone).join(' and '),
      path: `/club/${clubId}?tab=about`,
      groupKey: `clubMilestone:${clubId}`,
    };
  });
  await notifyAboutClubs(transaction, ...(await awaitInOrder(...notifications)).flat());
}

/** Locks the clubs, so a caller that also locks their rides must lock the clubs first. */
export async function creditClubs(transaction: Transaction, credits: ClubCredit[]): Promise<void> {
  if (credits.length === 0) return;
  const clubs = await transaction.clubs.addCredits(credits, transaction.now);
  await recordMilestones(transaction, clubs);
  for (const { id: clubId } of clubs) transaction.publishEvent({ type: 'club_changed', clubId });
}

export const listClubMilestones: UseCase<'listClubMilestones'> = async (
  { database: { clubs } },
  { clubId },
) => {
  const club = requireClub(await clubs.findClub(clubId), clubId);
  const items = calculateMilestoneProgress(club, await clubs.listMilestones(clubId));
  return { items, nextCursor: null };
};
