import { formatCount } from '@ghatline/domain/common/format';
import type { RiderSummary } from '@ghatline/domain/profile/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RiderAvatar } from './RiderAvatar';
import { Text } from './Text';

interface RiderStackProps {
  riders: readonly RiderSummary[];
  totalCount?: number;
  maxVisibleCount?: number;
}

export function RiderStack({
  riders,
  totalCount = riders.length,
  maxVisibleCount = 4,
}: RiderStackProps): ReactNode {
  if (riders.length === 0) return null;
  const visibleRiders = riders.slice(0, maxVisibleCount);
  const hiddenCount = totalCount - visibleRiders.length;
  return (
    <View
      accessible
      role="img"
      aria-label={formatCount(totalCount, 'rider')}
      className="flex-row pl-1"
    >
      {visibleRiders.map((rider) => (
        <View
          key={rider.userId}
          className="-ml-1.5 rounded-full border-2 border-surface bg-surface"
        >
          <RiderAvatar rider={rider} size={32} />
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
