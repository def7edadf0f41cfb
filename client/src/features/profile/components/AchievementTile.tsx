import type { AchievementCode } from '@ghatline/domain/profile/schemas';
import { ACHIEVEMENTS } from '@ghatline/domain/tracking/achievements';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { useIsNarrowScreen } from '../../../hooks/useIsCompactScreen';
import { ACHIEVEMENT_ICONS } from './achievementIcons';

interface AchievementTileProps {
  code: AchievementCode;
  /** From 0 to 1. */
  progress?: number;
  caption?: string;
}

export function AchievementTile({ code, progress = 1, caption }: AchievementTileProps): ReactNode {
  const isNarrow = useIsNarrowScreen();
  // Five tiles share a row, which leaves no room for larger text, nor for captions on a small phone.
  const labelProps = {
    variant: 'caption',
    maxFontSizeMultiplier: isNarrow ? 1 : 1.15,
    className: 'text-center',
  } as const;
  return (
    <View className="w-1/5 items-center">
      <View className="mb-1">
        <Badge icon={ACHIEVEMENT_ICONS[code]} progress={progress} />
      </View>
      <Text {...labelProps} weight="semibold">
        {ACHIEVEMENTS[code].title}
      </Text>
      {caption !== undefined && !isNarrow && (
        <Text {...labelProps} color="muted">
          {caption}
        </Text>
      )}
    </View>
  );
}
