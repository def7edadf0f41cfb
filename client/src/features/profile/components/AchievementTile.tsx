import type { AchievementCode } from '@ghatline/domain/profile/schemas';
import { ACHIEVEMENTS } from '@ghatline/domain/tracking/achievements';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { ACHIEVEMENT_ICONS } from './achievementIcons';

/** Five tiles share a row, which leaves no room for larger text. */
const LABEL_PROPS = {
  variant: 'caption',
  maxFontSizeMultiplier: 1.2,
  className: 'text-center',
} as const;

interface AchievementTileProps {
  code: AchievementCode;
  /** From 0 to 1. */
  progress?: number;
  caption?: string;
}

export function AchievementTile({ code, progress = 1, caption }: AchievementTileProps): ReactNode {
  return (
    <View className="w-1/5 items-center">
      <View className="mb-1">
        <Badge icon={ACHIEVEMENT_ICONS[code]} progress={progress} />
      </View>
      <Text {...LABEL_PROPS} weight="semibold">
        {ACHIEVEMENTS[code].title}
      </Text>
      {caption !== undefined && (
        <Text {...LABEL_PROPS} color="muted">
          {caption}
        </Text>
      )}
    </View>
  );
}
