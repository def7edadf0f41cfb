import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import History from 'lucide-react-native/icons/history';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { useServerTime } from '../../../hooks/useServerTime';
import { OwnBalances } from '../../expenses/components/OwnBalances';
import { useNearbyCoordinate } from '../../location/hooks/useNearbyCoordinate';
import { groupRidesByDay } from '../core/rideListRows';
import { RideCard } from './RideCard';
import { RideListSkeleton } from './RideListSkeleton';
import { RideRow } from './RideRow';

export type RideScope = keyof typeof EMPTY_STATES;

const EMPTY_STATES = {
  mine: {
    icon: Route,
    title: 'Nothing planned',
    message: 'Join a ride near you, or create your own.',
  },
  discover: {
    icon: Compass,
    title: 'No rides nearby',
    message: 'Your clubs’ rides and public rides near you show up here.',
  },
  history: {
    icon: History,
    title: 'No past rides',
    message: 'Each ride is kept here once it’s over.',
  },
};

export function RideList({
  scope,
  onDiscover,
}: {
  scope: RideScope;
  onDiscover: () => void;
}): ReactNode {
  const now = useServerTime();
  const coordinate = useNearbyCoordinate();
  const query = useApiInfiniteQuery('listRides', {
    scope,
    ...(scope === 'discover' && coordinate),
  });
  const isHistory = scope === 'history';
  const nextAction =
    scope === 'discover'
      ? { label: 'Find clubs', onPress: () => router.navigate('/clubs') }
      : { label: 'Discover rides', onPress: onDiscover };
  return (
    <PagedList
      query={query}
      toRows={(rides) => groupRidesByDay(rides, now)}
      getKey={({ ride }) => ride.id}
      renderItem={({ ride, heading }) => (
        <View className="gap-3">
          {heading !== undefined && <SectionHeader title={heading} />}
          {isHistory ? (
            <Card padding="none" className="px-3 py-0.5">
              <RideRow ride={ride} isUnderDayHeading />
            </Card>
          ) : (
            <RideCard ride={ride} />
          )}
        </View>
      )}
      separator="gap"
      header={
        <View className="pt-3">{isHistory && <OwnBalances scope="left" className="mb-3" />}</View>
      }
      skeleton={<RideListSkeleton isHistory={isHistory} />}
      empty={
        <EmptyState {...EMPTY_STATES[scope]}>
          <Button variant="outline" size="medium" {...nextAction} />
        </EmptyState>
      }
    />
  );
}
