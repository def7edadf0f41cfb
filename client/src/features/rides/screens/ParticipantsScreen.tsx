import { formatDayAndTime } from '@ghatline/domain/common/format';
import { canManageRide, canViewParticipants } from '@ghatline/domain/rides/policy';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SearchField } from '../../../components/forms/SearchField';
import { IconButton } from '../../../components/IconButton';
import { joinFacts } from '../../../components/joinFacts';
import { Screen } from '../../../components/layout/Screen';
import { StartRideButton } from '../components/StartRideButton';
import { useRouteRide } from '../hooks/useRouteRide';
import { ParticipantList } from '../participants/ParticipantList';

export function ParticipantsScreen(): ReactNode {
  const { rideId, query } = useRouteRide();
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const ride = query.data;
  const searchToggle =
    searchText === null
      ? { icon: Search, label: 'Search riders', onPress: () => setSearchText('') }
      : { icon: X, label: 'Close search', onPress: () => setSearchText(null) };
  return (
    <Screen
      title="Participants"
      subtitle={ride && joinFacts([ride.title, formatDayAndTime(ride.startAt)])}
      fallbackHref={`/ride/${rideId}`}
      body="fixed"
      actions={
        ride && canViewParticipants(ride) && <IconButton {...searchToggle} className="-mr-3" />
      }
      subheader={
        searchText !== null && (
          <View className="px-4 pb-3">
            <SearchField
              autoFocus
              label="Search by name or bike"
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
        )
      }
      footer={ride?.state === 'planned' && canManageRide(ride) && <StartRideButton ride={ride} />}
    >
      <QueryView
        query={query}
        skeleton={
          <View className="px-4">
            <Skeleton className="mb-2 mt-5 h-4 w-20" />
            <ListSkeleton rowCount={7} />
          </View>
        }
      >
        {(loadedRide) => (
          <ParticipantList ride={loadedRide} searchText={searchText?.trim() ?? ''} />
        )}
      </QueryView>
    </Screen>
  );
}
