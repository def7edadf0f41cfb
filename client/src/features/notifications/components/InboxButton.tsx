import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { IconButton } from '../../../components/IconButton';

export function InboxButton(): ReactNode {
  const unreadCount = useApiQuery('listNotifications', { limit: 1 }).data?.unreadCount ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
      variant="round"
      badgeCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
