import { useEffect } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { useApiQuery } from '../../../api/useApiQuery';

/** Marks the recent inbox entries that lead to `path` as read, including those that arrive later. */
export function useMarkPathRead(path: string, isEnabled: boolean): void {
  const { data: notificationPage } = useApiQuery('listNotifications', {}, { enabled: isEnabled });
  const { mutate: markRead } = useApiMutation('markNotificationsRead', {
    onError: () => undefined,
  });

  useEffect(() => {
    if (!isEnabled || !notificationPage) return;
    const notificationIds = notificationPage.items
      .filter((notification) => notification.path === path && notification.readAt === null)
      .map(({ id }) => id);
    if (notificationIds.length > 0) markRead({ notificationIds });
  }, [notificationPage, path, isEnabled, markRead]);
}
