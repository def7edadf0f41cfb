import type { ClubRole, Membership } from '@ghatline/domain/clubs/membership';
import { CLUB_ROLE_TEXTS } from '@ghatline/domain/clubs/roles';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { ClubRecord } from '../../ports/repositories/ClubRepository';
import type { MembershipChanges } from '../../ports/repositories/MembershipRepository';
import { releaseClubMemberRides } from '../rides/releaseRides';
import { type ClubContext, recordAudit } from './clubAccess';
import { notifyAboutClub } from './clubNotifications';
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
export async function propagateStatusChange(
  { transaction, club }: ClubContext,
  userIds: string[],
): Promise<ClubRecord> {
  const clubId = club.id;
  const updatedClub = await transaction.clubs.recountMemberships(clubId);
  if (updatedClub.memberCount > club.memberCount) await recordMilestones(transaction, updatedClub);

  for (const userId of userIds) {
    transaction.publishEvent({ type: 'membership_changed', clubId, userId });
  }
  const isRosterChanged = updatedClub.memberCount !== club.memberCount;
  transaction.publishEvent({
    type: isRosterChanged ? 'club_changed' : 'club_requests_changed',
    clubId,
  });
  return updatedClub;
}

async function assertNotLastAdmin(
  { transaction, club }: ClubContext,
  { userId, role }: TargetMembership,
): Promise<void> {
  if (role !== 'admin') return;
  if (await transaction.memberships.findLongestServingId(club.id, ['admin'], userId)) return;
  throw new ApiError(
    'LAST_ADMIN',
    `user ${userId} is the only admin of club ${club.id}; give another member the admin role first`,
  );
}

export async function assignClubRole(
  context: ClubContext,
  userId: string,
  role: ClubRole,
): Promise<Membership> {
  const { transaction, club, actorId } = context;
  const target = await getTargetMembership(context, userId);
  if (target.status !== 'active') {
    throw new ApiError('NOT_A_MEMBER', `user ${userId} has status ${target.status}, not active`);
  }
  if (target.role === role) return target;
  await assertNotLastAdmin(context, target);

  await transaction.memberships.updateMemberships(club.id, [userId], { role });
  const details = { previousRole: target.role, role };
  await recordAudit(context, { action: 'role_changed', targetIds: [userId], details });
  if (userId !== actorId) {
    await notifyAboutClub(transaction, club.id, [userId], {
      kind: 'club_role_changed',
      title: `You’re now ${CLUB_ROLE_TEXTS[role].nounPhrase}`,
      body: club.name,
    });
  }
  transaction.publishEvent({ type: 'membership_changed', clubId: club.id, userId });
  transaction.publishEvent({ type: 'club_changed', clubId: club.id });
  return { role, status: 'active' };
}

/** Makes the rider an outsider, who loses the club's rides and notifications. */
export async function endMembership(
  context: ClubContext,
  target: TargetMembership,
  reason: 'left' | 'removed' | 'banned',
): Promise<Membership> {
  const { transaction, club } = context;
  const { userId } = target;
  await assertNotLastAdmin(context, target);
  await transaction.memberships.updateMemberships(club.id, [userId], {
    ...NON_MEMBER_VALUES,
    status: reason,
    wasRemoved: reason !== 'left',
  });
  await releaseClubMemberRides(transaction, { clubId: club.id, userId, reason });
  await transaction.notifications.deleteBySubject(club.id, userId);
  await recordAudit(context, { action: `member_${reason}`, targetIds: [userId] });
  await propagateStatusChange(context, [userId]);
  return { role: 'member', status: reason };
}
