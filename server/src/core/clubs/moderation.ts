import type { Membership } from '@ghatline/domain/clubs/membership';
import type { UseCase } from '../common/UseCase';
import { type ClubContext, recordAudit, runWithClubLock } from './clubAccess';
import { notifyAboutClubs } from './clubNotifications';
import {
  assertNotLastAdmin,
  assignClubRole,
  endMemberships,
  getTargetMembership,
  propagateStatusChanges,
} from './membershipChanges';

const permission = 'manageMembers';

export const changeMemberRole: UseCase<'changeMemberRole'> = (
  { database },
  { clubId, userId, role },
  { userId: actorId },
) =>
  runWithClubLock(database, { clubId, actorId, permission }, (context) =>
    assignClubRole(context, userId, role),
  );

async function removeOrBanRider(
  context: ClubContext,
  userId: string,
  ban: boolean,
): Promise<Membership> {
  const { transaction, club, actorId } = context;
  const target = await getTargetMembership(context, userId);
  if (userId === actorId) {
    await assertNotLastAdmin(context, target);
    return endMemberships(context, [club], userId, 'left');
  }

  const status = ban ? 'banned' : 'removed';
  if (target.status === status || target.status === 'banned') return target;
  const membership = await endMemberships(context, [club], userId, status);
  await notifyAboutClubs(transaction, {
    clubId: club.id,
    userIds: [userId],
    kind: 'club_member_removed',
    title: `You were ${status} from ${club.name}`,
    body: ban ? 'You can’t join the club or its rides.' : 'You can ask to join again.',
  });
  return membership;
}

export const removeMember: UseCase<'removeMember'> = (
  { database },
  { clubId, userId, ban },
  { userId: actorId },
) =>
  runWithClubLock(database, { clubId, actorId, permission }, (context) =>
    removeOrBanRider(context, userId, ban),
  );

export const unbanMember: UseCase<'unbanMember'> = (
  { database },
  { clubId, userId },
  { userId: actorId },
) =>
  runWithClubLock(database, { clubId, actorId, permission }, async (context) => {
    const target = await getTargetMembership(context, userId);
    if (target.status !== 'banned') return target;
    const status = 'removed';
    await context.transaction.memberships.updateMemberships([{ clubId, userId }], { status });
    await recordAudit(context, { action: 'member_unbanned', targetId: userId });
    await propagateStatusChanges(context.transaction, [context.club], [userId]);
    return { ...target, status };
  });
