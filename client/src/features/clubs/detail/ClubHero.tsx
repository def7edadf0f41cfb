import { CLUB_ROLE_TEXTS } from '@ghatline/domain/clubs/roles';
import type { Club } from '@ghatline/domain/clubs/schemas';
import { formatKilometres, formatNumber } from '@ghatline/domain/common/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClubCover } from '../../../components/art/ClubCover';
import { Emblem } from '../../../components/Emblem';
import { joinFacts } from '../../../components/joinFacts';
import { StatRow } from '../../../components/StatRow';
import { Text } from '../../../components/Text';

const COVER_HEIGHT = 132;
/** A longer name is set smaller, so that it stays within three lines on most phones. */
const MAX_TITLE_LENGTH = 30;

export function HeroCover({ clubId }: { clubId: string }): ReactNode {
  return (
    <View className="sm:min-h-48" style={{ height: useSafeAreaInsets().top + COVER_HEIGHT }}>
      <ClubCover clubId={clubId} />
    </View>
  );
}

export function ClubHero({ club }: { club: Club }): ReactNode {
  const { id, name, city, membership, memberCount, completedRideCount: rideCount } = club;
  return (
    <View>
      <HeroCover clubId={id} />
      <View className="mb-4 flex-row items-start gap-2 pl-3 pr-4">
        <View className="-mt-3 rounded-3xl bg-background p-1">
          <Emblem id={id} name={name} photoUrl={club.emblemUrl} size={68} />
        </View>
        <View className="flex-1 pt-2">
          <Text
            role="heading"
            variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            maxFontSizeMultiplier={1.4}
          >
            {name}
          </Text>
          <Text variant="small" color="muted" maxFontSizeMultiplier={1.4}>
            {joinFacts([
              city,
              membership?.status === 'active' &&
                `You’re ${CLUB_ROLE_TEXTS[membership.role].nounPhrase}`,
            ])}
          </Text>
        </View>
      </View>
      <View className="px-4">
        <StatRow
          stats={[
            { label: memberCount === 1 ? 'Member' : 'Members', value: formatNumber(memberCount) },
            { label: rideCount === 1 ? 'Ride' : 'Rides', value: formatNumber(rideCount) },
            { label: 'Ridden', value: formatKilometres(club.totalKm) },
          ]}
        />
      </View>
    </View>
  );
}
