import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';
import { Button } from '../../../components/Button';
import { CardSkeleton } from '../../../components/feedback/CardSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { PagedList } from '../../../components/feedback/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedTabs } from '../../../components/SegmentedTabs';
import { JoinByCodeSheet } from '../../invites/components/JoinByCodeSheet';
import { useNearbyCoordinate } from '../../profile/hooks/useNearbyCoordinate';
import { RideCard } from '../components/RideCard';
import { RideRow } from '../components/RideRow';
import { groupRidesByDay } from '../core/rideListRows';
import { useCurrentTime } from '../hooks/useCurrentTime';

const TABS = [
  { value: 'mine', label: 'My rides' },
  { value: 'discover', label: 'Discover' },
  { value: 'history', label: 'Past' },
] as const;

type Scope = (typeof TABS)[number]['value'];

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

function RideList({ scope, onDiscover }: { scope: Scope; onDiscover: () => void }): ReactNode {
  const now = useCurrentTime();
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
        <View className={isHistory ? 'gap-1' : 'gap-3'}>
          {heading !== undefined && <SectionHeader title={heading} />}
          {isHistory ? <RideRow ride={ride} /> : <RideCard ride={ride} />}
        </View>
      )}
      separator="gap"
      header={<View className="h-3" />}
      skeleton={isHistory ? <ListSkeleton /> : <CardSkeleton />}
      empty={
        <EmptyState {...EMPTY_STATES[scope]}>
          <Button variant="outline" size="medium" {...nextAction} />
        </EmptyState>
      }
    />
  );
}

export function RidesScreen(): ReactNode {
  const [scope, setScope] = useState<Scope>('mine');
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  return (
    <Screen
      isTab
      title="Rides"
      body="fixed"
      actions={
        <Button
          label="Join by code"
          icon={Ticket}
          className="max-w-[55%]"
          variant="text"
          onPress={() => setIsEnteringCode(true)}
        />
      }
      subheader={<SegmentedTabs tabs={TABS} value={scope} onChange={setScope} />}
      footer={<Button label="Create ride" icon={Plus} onPress={() => router.push('/ride/new')} />}
    >
      <RideList key={scope} scope={scope} onDiscover={() => setScope('discover')} />
      <JoinByCodeSheet isOpen={isEnteringCode} onClose={() => setIsEnteringCode(false)} />
    </Screen>
  );
}
