import { formatDay, getFirstName } from '@ghatline/domain/common/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '../../../components/art/Logo';
import { Text } from '../../../components/Text';
import { useServerTime } from '../../../hooks/useServerTime';
import { useCurrentUser } from '../../../session/sessionStore';
import { InboxButton } from '../../notifications/components/InboxButton';

export function HomeHeader(): ReactNode {
  const { name, city } = useCurrentUser();
  const now = useServerTime();
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <Logo size={40} />
      <View className="flex-1">
        <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {formatDay(now)} · {city}
        </Text>
        <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          Hi, {getFirstName(name)}
        </Text>
      </View>
      <InboxButton />
    </View>
  );
}
