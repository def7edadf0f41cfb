import { formatCount } from '@ghatline/domain/common/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import type { Identity } from './IdentityImage';
import { Text } from './Text';

interface AvatarStackProps {
  riders: readonly Identity[];
  totalCount?: number;
  maxVisibleCount?: number;
}

export function AvatarStack({
  riders,
  totalCount = riders.length,
  maxVisibleCount = 4,
}: AvatarStackProps): ReactNode {
  const visibleRiders = riders.slice(0, maxVisibleCount);
  const hiddenCount = totalCount - visibleRiders.length;
  return (
    <View
      accessible
      role="img"
      aria-label={formatCount(totalCount, 'rider')}
      className="flex-row pl-1"
    >
      {visibleRiders.map(({ id, name, photoUrl }) => (
        <View key={id} className="-ml-1.5 rounded-full border-2 border-surface bg-surface">
          <Avatar id={id} name={name} photoUrl={photoUrl} size={32} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View className="-ml-1.5 h-9 min-w-9 items-center justify-center rounded-full border-2 border-surface bg-neutral-fill px-1">
          <Text variant="caption" weight="semibold" color="neutral-text" allowFontScaling={false}>
            +{hiddenCount}
          </Text>
        </View>
      )}
    </View>
  );
}
