import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompactScreen } from '../hooks/useIsCompactScreen';
import { joinClassNames } from '../theme/classNames';
import { Text } from './Text';

interface StatRowProps {
  stats: readonly { label: string; value: string | number }[];
}

export function StatRow({ stats }: StatRowProps): ReactNode {
  const isCompact = useIsCompactScreen();
  return (
    <View className="flex-row">
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          className={joinClassNames(
            'flex-auto px-1',
            !isCompact && 'min-w-[25%]',
            index > 0 && 'border-l border-border',
          )}
        >
          <Text
            variant="subheading"
            weight="bold"
            maxFontSizeMultiplier={isCompact ? 1.15 : 1.3}
            className="text-center"
          >
            {value}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
