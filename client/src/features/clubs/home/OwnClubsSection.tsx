import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Emblem } from '../../../components/Emblem';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useOwnClubs } from '../hooks/useOwnClubs';

const MAX_CLUB_COUNT = 4;

export function OwnClubsSection(): ReactNode {
  const clubs = useOwnClubs().data?.items.slice(0, MAX_CLUB_COUNT) ?? [];
  if (clubs.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="My clubs"
        action={{ label: 'See all', onPress: () => router.navigate('/clubs') }}
      />
      <View className="flex-row flex-wrap gap-3">
        {clubs.map(({ id, name, emblemUrl, membership }) => (
          <Card
            key={id}
            padding="compact"
            className="grow basis-40 flex-row items-center gap-3"
            onPress={() => router.push(`/club/${id}`)}
          >
            <Emblem id={id} name={name} photoUrl={emblemUrl} />
            <View className="flex-1">
              <Text variant="smallLabel" numberOfLines={2}>
                {name}
              </Text>
              {membership?.status === 'pending' && (
                <Text variant="caption" color="warning">
                  Requested
                </Text>
              )}
            </View>
          </Card>
        ))}
      </View>
    </>
  );
}
