import type { RiderProfile } from '@ghatline/domain/profile/riders';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconText } from '../../../components/IconText';
import { SectionHeader } from '../../../components/SectionHeader';
import { useCurrentUser } from '../../../session/sessionStore';
import { AchievementTile } from '../components/AchievementTile';
import { BikeTiles } from '../components/BikeTiles';
import { RiderIdentity } from '../components/RiderIdentity';
import { RiderTotalsCard } from '../components/RiderTotalsCard';

export function RiderOverview({ rider }: { rider: RiderProfile }): ReactNode {
  const { sharedClubNames, bikes, achievementCodes } = rider;
  const isCurrentUser = rider.id === useCurrentUser().id;
  return (
    <View className="gap-3 pb-2">
      <RiderIdentity rider={rider} subtitle={rider.city} />
      {!isCurrentUser && sharedClubNames.length > 0 && (
        <IconText icon={Users}>With you in {sharedClubNames.join(', ')}</IconText>
      )}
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
