import { formatNumber } from '@ghatline/domain/common/format';
import type { Notification } from '@ghatline/domain/notifications/schemas';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { PagedList } from '../../../components/feedback/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { openPath } from '../../../navigation/openPath';
import { NotificationRow } from '../components/NotificationRow';

export function InboxScreen(): ReactNode {
  const query = useApiInfiniteQuery('listNotifications', {});
  const unreadCount = query.data?.unreadCount ?? 0;
  const markAllRead = useApiMutation('markNotificationsRead');
  // An entry still opens offline, where it stays unread without an error.
  const markRead = useApiMutation('markNotificationsRead', { onError: () => undefined });

  function openNotification({ id, path, readAt }: Notification): void {
    if (readAt === null) markRead.mutate({ notificationIds: [id] });
    openPath(path);
  }

  return (
    <Screen
      title="Inbox"
      subtitle={unreadCount > 0 ? `${formatNumber(unreadCount)} unread` : undefined}
      body="fixed"
      actions={
        unreadCount > 0 && (
          <Button
            label="Mark all read"
            variant="text"
            size="medium"
            isLoading={markAllRead.isPending}
            onPress={() => markAllRead.mutate({})}
          />
        )
      }
    >
      <PagedList
        query={query}
        getKey={(notification) => notification.id}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        skeleton={<ListSkeleton rowCount={7} leading="tile" />}
        empty={
          <EmptyState
            icon={Bell}
            title="Nothing new"
            message="Requests, announcements and ride updates from your clubs arrive here."
          >
            <Button label="Find clubs" size="medium" onPress={() => openPath('/clubs')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
