import type { NotificationKind } from '@ghatline/domain/notifications/schemas';
import type { TestUser } from './testInstance';

/** The rider's notifications of one kind, newest first. */
export async function listNotificationsOfKind(rider: TestUser, kind: NotificationKind) {
  const { items } = await rider.api.listNotifications({ limit: 100 });
  return items.filter((notification) => notification.kind === kind);
}
