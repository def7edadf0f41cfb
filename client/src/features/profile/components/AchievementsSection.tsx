import { formatMonth, formatNumber } from '@ghatline/domain/common/format';
import { type AchievementProgress, ACHIEVEMENTS } from '@ghatline/domain/tracking/achievements';
import { type ReactNode, useState } from 'react';
import { Badge } from '../../../components/Badge';
import { DividedList } from '../../../components/DividedList';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/sheets/Sheet';
import { Touchable } from '../../../components/Touchable';
import { ACHIEVEMENT_ICONS } from './achievementIcons';
import { AchievementTile } from './AchievementTile';

function describeProgress({ earnedAt, value, target }: AchievementProgress): string {
  return earnedAt ? formatMonth(earnedAt) : `${formatNumber(value)} of ${formatNumber(target)}`;
}

export function AchievementsSection({
  achievements,
}: {
  achievements: AchievementProgress[];
}): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const earnedCount = achievements.filter(({ earnedAt }) => earnedAt).length;
  const summary = `${earnedCount} of ${achievements.length}`;
  const tiles = achievements.map((achievement) => ({
    code: achievement.code,
    progress: achievement.value / achievement.target,
    caption: describeProgress(achievement),
  }));
  return (
    <>
      <SectionHeader title="Achievements" detail={summary} />
      <Touchable className="-mx-1 mb-1 flex-row" onPress={() => setIsSheetOpen(true)}>
        {tiles.map((tile) => (
          <AchievementTile key={tile.code} {...tile} />
        ))}
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Achievements"
        subtitle={`${summary} earned`}
      >
        <DividedList>
          {tiles.map(({ code, progress, caption }) => (
            <ListRow
              key={code}
              leading={<Badge icon={ACHIEVEMENT_ICONS[code]} progress={progress} size={48} />}
              title={ACHIEVEMENTS[code].title}
              subtitle={ACHIEVEMENTS[code].description}
              value={caption}
            />
          ))}
        </DividedList>
      </Sheet>
    </>
  );
}
