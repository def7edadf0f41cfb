import type { RiderProfile } from '@ghatline/domain/profile/riders';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '../../../components/SectionHeader';
import { AchievementTile } from '../components/AchievementTile';
import { BikeTiles } from '../components/BikeTiles';
import { RiderTotalsCard } from '../components/RiderTotalsCard';
import { RiderHero } from './RiderHero';

export function RiderOverview({ rider }: { rider: RiderProfile }): ReactNode {
  const { bikes, achievementCodes } = rider;
  return (
    <View className="gap-3 pb-2">
      <RiderHero rider={rider} />
      <RiderTotalsCard stats={rider.stats} />
      {bikes.length > 0 && (
        <>
          <SectionHeader title="Bikes" />
          <BikeTiles bikes={bikes} />
        </>
      )}
      {achievementCodes.length > 0 && (
        <>
          <SectionHeader title="Achievements" />
          <View className="-mx-1 flex-row">
            {achievementCodes.map((code) => (
              <AchievementTile key={code} code={code} />
            ))}
          </View>
        </>
      )}
      <SectionHeader title="Upcoming public rides" />
    </View>
  );
}
