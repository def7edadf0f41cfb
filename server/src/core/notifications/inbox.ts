import type { EventHandler } from '../common/Feature';
import type { UseCase } from '../common/UseCase';

export const listNotifications: UseCase<'listNotifications'> = async (
  { database: { notifications } },
  page,
  { userId },
) => ({
  ...(await notifications.listNotifications(userId, page)),
  unreadCount: await notifications.countUnread(userId),
});

export const markNotificationsRead: UseCase<'markNotificationsRead'> = async (
  { database: { notifications }, timeSource },
  { notificationIds },
  { userId },
) => {
  await notifications.markRead(userId, notificationIds, timeSource.getCurrentTime());
  return { unreadCount: await notifications.countUnread(userId) };
};

export const broadcastInboxChange: EventHandler<'notifications_created'> = async (
  { database, sockets },
  { batchId },
) => {
  if (!sockets.hasSockets()) return;
  const batch = await database.notifications.findBatch(batchId);
  sockets.sendToUsers(batch?.userIds ?? [], { type: 'changed', resource: 'inbox' });
};
