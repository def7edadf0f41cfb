import { formatCount } from '@ghatline/domain/common/format';
import type { Transaction } from '../../ports/Database';
import type { NotificationDraft } from '../../ports/repositories/NotificationRepository';
import { notifyUsers } from '../notifications/notifyUsers';
import type { ClubContext } from './clubAccess';

/** By default it opens the club's screen. `subjectIds` are those besides the club. */
type ClubNotification = Pick<NotificationDraft, 'kind' | 'title' | 'body'> &
  Partial<NotificationDraft>;

export async function notifyAboutClub(
  transaction: Transaction,
  clubId: string,
  userIds: string[],
  { subjectIds = [], ...notification }: ClubNotification,
): Promise<void> {
  await notifyUsers(transaction, userIds, {
    path: `/club/${clubId}`,
    ...notification,
    subjectIds: [clubId, ...subjectIds],
  });
}

function getRequestGroupKey(clubId: string): string {
  return `clubRequests:${clubId}`;
}

/** Tells the admins about the actor's request. Unread requests to one club share an inbox entry. */
export async function notifyAdminsOfRequest({
  transaction,
  club,
  actorId,
}: ClubContext): Promise<void> {
  const { name } = await transaction.users.getUser(actorId);
  const riderName = name || 'A rider';
  const adminIds = await transaction.memberships.listActiveMemberIds(club.id, {
    role: 'admin',
    excludeMuted: true,
  });
  await notifyAboutClub(transaction, club.id, adminIds, {
    kind: 'club_join_requested',
    title:
      club.pendingCount > 1
        ? `${riderName} and ${formatCount(club.pendingCount - 1, 'other')} want to join`
        : `${riderName} wants to join`,
    body: club.name,
    path: `/club/${club.id}/requests`,
    subjectIds: [actorId],
    groupKey: getRequestGroupKey(club.id),
  });
}

/** Ends the burst for every admin, so that no unread entry leads to an empty queue. */
export async function markRequestEntriesRead({ transaction, club }: ClubContext): Promise<void> {
  const { memberships, notifications, now } = transaction;
  const adminIds = await memberships.listActiveMemberIds(club.id, { role: 'admin' });
  await notifications.markGroupRead(adminIds, getRequestGroupKey(club.id), now);
}
