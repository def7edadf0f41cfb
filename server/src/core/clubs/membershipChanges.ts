import type { ClubRole, Membership } from '@ghatline/domain/clubs/membership';
import { CLUB_ROLE_TEXTS } from '@ghatline/domain/clubs/roles';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { Transaction } from '../../ports/Database';
import type { AuditDraft } from '../../ports/repositories/AuditLogRepository';
import type { ClubRecord } from '../../ports/repositories/ClubRepository';
import type { MembershipChanges } from '../../ports/repositories/MembershipRepository';
import { releaseClubMemberRides } from '../rides/releaseRides';
import type { ActorContext, ClubContext } from './clubAccess';
import { type ClubNotification, notifyAboutClubs } from './clubNotifications';
import { recordMilestones } from './milestones';

/** What a rider gave to the club for a request or a membership ends with it. */
export const NON_MEMBER_VALUES = {
  role: 'member',
  answers: [],
  sharePhone: false,
  muted: false,
} satisfies MembershipChanges;

interface TargetMembership extends Membership {
  userId: string;
}

export async function getTargetMembership(
  { transaction, club }: ClubContext,
  userId: string,
): Promise<TargetMembership> {
  const membership = await transaction.memberships.findMembership(club.id, userId);
  if (!membership) {
    throw new ApiError('NOT_FOUND', `user ${userId} has no membership in club ${club.id}`);
  }
  return { ...membership, userId };
}

/** Follows every change of status: updates the counters and milestones, and tells open screens. */
export async function propagateStatusChanges(
  transaction: Transaction,
  clubs: ClubRecord[],
  userIds: string[],
): Promise<ClubRecord[]> {
  const previousCounts = new Map(clubs.map(({ id, memberCount }) => [id, memberCount]));
  const countNewMembers = ({ id, memberCount }: ClubRecord): number =>
    memberCount - (previousCounts.get(id) ?? 0);
  const updatedClubs = await transaction.clubs.recountMemberships([...previousCounts.keys()]);
  await recordMilestones(
    transaction,
    updatedClubs.filter((club) => countNewMembers(club) > 0),
  );

  for (const club of updatedClubs) {
    const clubId = club.id;
    for (const userId of userIds) {
      transaction.publishEvent({ type: 'membership_changed', clubId, userId });
    }
    const type = countNewMembers(club) === 0 ? 'club_requests_changed' : 'club_changed';
    transaction.publishEvent({ type, clubId });
  }
  return updatedClubs;
}

export async function assertNotLastAdmin(
  { transaction, club }: ClubContext,
  { userId, role }: TargetMembership,
): Promise<void> {
  if (role !== 'admin') return;
  const otherAdmins = await transaction.memberships.listLongestServing(
    [club.id],
    ['admin'],
    userId,
  );
  if (otherAdmins.length > 0) return;
  throw new ApiError(
    'LAST_ADMIN',
    `user ${userId} is the only admin of club ${club.id}; give another member the admin role first`,
  );
}

/** Gives `role` to active members of locked clubs who have another role. */
export async function changeRoles(
  { transaction, actorId }: ActorContext,
  members: (TargetMembership & { club: ClubRecord })[],
  role: ClubRole,
): Promise<void> {
  if (members.length === 0) return;
  const keys = members.map(({ club, userId }) => ({ clubId: club.id, userId }));
  await transaction.memberships.updateMemberships(keys, { role });
  const auditDrafts = members.map(({ club, userId, role: previousRole }): AuditDraft => ({
    clubId: club.id,
    action: 'role_changed',
    targetId: userId,
    details: { previousRole, role },
  }));
  await transaction.auditLog.insertEntries(actorId, auditDrafts, transaction.now);
  await notifyAboutClubs(
    transaction,
    ...members.map(({ club, userId }): ClubNotification => ({
      clubId: club.id,
      userIds: userId === actorId ? [] : [userId],
      kind: 'club_role_changed',
      title: `You’re now ${CLUB_ROLE_TEXTS[role].nounPhrase}`,
      body: club.name,
    })),
  );
  for (const key of keys) {
    transaction.publishEvent({ type: 'membership_changed', ...key });
    transaction.publishEvent({ type: 'club_changed', clubId: key.clubId });
  }
}

export async function assignClubRole(
  context: ClubContext,
  userId: string,
  role: ClubRole,
): Promise<Membership> {
  const target = await getTargetMembership(context, userId);
  if (target.status !== 'active') {
    throw new ApiError('NOT_A_MEMBER', `user ${userId} has status ${target.status}, not active`);
  }
  if (target.role === role) return target;
  await assertNotLastAdmin(context, target);

  await changeRoles(context, [{ ...target, club: context.club }], role);
  return { role, status: 'active' };
}

/** Makes the rider an outsider of locked clubs, who loses their rides and notifications. */
export async function endMemberships(
  { transaction, actorId }: ActorContext,
  clubs: ClubRecord[],
  userId: string,
  reason: 'left' | 'removed' | 'banned',
): Promise<Membership> {
  const { memberships, notifications, auditLog, now } = transaction;
  const clubIds = clubs.map(({ id }) => id);
  const isRemoval = reason !== 'left';
  await memberships.updateMemberships(
    clubIds.map((clubId) => ({ clubId, userId })),
    { ...NON_MEMBER_VALUES, status: reason, wasRemoved: isRemoval },
  );
  await releaseClubMemberRides(transaction, { clubIds, userId, isRemoval });
  await notifications.deleteBySubjects(clubIds, userId);
  await auditLog.insertEntries(
    actorId,
    clubIds.map((clubId) => ({ clubId, action: `member_${reason}`, targetId: userId })),
    now,
  );
  await propagateStatusChanges(transaction, clubs, [userId]);
  return { role: 'member', status: reason };
}
