import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../theme/classNames';
import { Text } from './Text';

const MAX_BADGE_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** The offsets from the parent's corner, and a border in the colour behind the badge. */
  className: string;
}

export function CountBadge({ count, className }: CountBadgeProps): ReactNode {
  if (count === 0) return null;
  return (
    <View
      className={joinClassNames(
        'absolute h-6 min-w-6 items-center justify-center rounded-full border-2 bg-primary px-1',
        className,
      )}
    >
      <Text variant="caption" weight="bold" color="on-primary" allowFontScaling={false}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}
