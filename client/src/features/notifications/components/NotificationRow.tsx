import { formatAge } from '@ghatline/domain/common/format';
import type { Notification } from '@ghatline/domain/notifications/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getServerTimeMs } from '../../../api/serverClock';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getNotificationIcon } from './notificationIcons';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactNode {
  const { kind, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const age = formatAge(createdAt, getServerTimeMs());
  return (
    <Touchable
      aria-label={[isUnread && 'Unread', title, body, age].filter(Boolean).join(', ')}
      className="flex-row gap-3 py-3"
      onPress={onPress}
    >
      <IconTile {...getNotificationIcon(kind)} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" weight={isUnread ? 'semibold' : 'regular'} numberOfLines={3}>
          {title}
        </Text>
        {body !== '' && (
          <Text variant="small" color="muted" numberOfLines={4}>
            {body}
          </Text>
        )}
        <Text variant="caption" color={isUnread ? 'primary' : 'muted'} className="mt-0.5">
          {age}
        </Text>
      </View>
      <View className="w-2.5 pt-2">
        {isUnread && <View className="h-2.5 rounded-full bg-primary" />}
      </View>
    </Touchable>
  );
}
