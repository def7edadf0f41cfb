import type { Transaction } from '../../ports/Database';
import type { NotificationDraft } from '../../ports/repositories/NotificationRepository';
import { awaitInOrder } from '../common/awaitInOrder';
import { formatJoinRequestTitle } from '../notifications/formatJoinRequestTitle';
import { notifyUsers } from '../notifications/notifyUsers';
import type { ClubContext } from './clubAccess';

/** By default it opens the club's screen. `subjectIds` are those besides the club. */
export type ClubNotification = Pick<NotificationDraft, 'userIds' | 'kind' | 'title' | 'body'> &
  Partial<NotificationDraft> & { clubId: string };

export function notifyAboutClubs(
  transaction: Transaction,
  ...notifications: ClubNotification[]
): Promise<void> {
  const drafts = notifications.map(({ clubId, subjectIds = [], ...fields }) => ({
    path: `/club/${clubId}`,
    ...fields,
    subjectIds: [clubId, ...subjectIds],
  }));
  return notifyUsers(transaction, ...drafts);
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
  const [{ name }, adminIds] = await awaitInOrder(
    transaction.users.getUser(actorId),
    transaction.memberships.listActiveMemberIds(club.id, { role: 'admin', excludeMuted: true }),
  );
  await notifyAboutClubs(transaction, {
    clubId: club.id,
    userIds: adminIds,
    kind: 'club_join_requested',
    title: formatJoinRequestTitle(name, club.pendingCount),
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
