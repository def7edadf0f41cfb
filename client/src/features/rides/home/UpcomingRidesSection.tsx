import { hasJoinedRide } from '@ghatline/domain/rides/policy';
import type { RideSummary } from '@ghatline/domain/rides/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';
import { useApiQuery } from '../../../api/useApiQuery';
import { CardSkeleton } from '../../../components/feedback/CardSkeleton';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Deferred } from '../../../components/layout/Deferred';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { useDownloadedRoute } from '../../guidance/hooks/useDownloadedRoute';
import { LiveRideButton } from '../components/LiveRideButton';
import { RideCard } from '../components/RideCard';
import { RideRow } from '../components/RideRow';
import { NoRidesCard } from './NoRidesCard';

const MAX_ROW_COUNT = 2;

function NoUpcomingRides(): ReactNode {
  const { data: history } = useApiQuery('listRides', { scope: 'history', limit: 1 });
  return <NoRidesCard title={history?.items.length ? 'No rides coming up' : 'No rides yet'} />;
}

/** Downloads the ride and its turns, since there may be no signal at the meeting point. */
function FirstRide({ ride }: { ride: RideSummary }): ReactNode {
  const isJoined = hasJoinedRide(ride);
  useDownloadedRoute(useApiQuery('getRide', { rideId: ride.id }, { enabled: isJoined }).data);
  return (
    <>
      <RideCard ride={ride} isNext={ride.state === 'planned'} />
      {isJoined && ride.state === 'active' && <LiveRideButton ride={ride} />}
    </>
  );
}

function UpcomingRides({ rides }: { rides: RideSummary[] }): ReactNode {
  const joinedRides = rides.filter(hasJoinedRide);
  const firstRide =
    joinedRides.find(({ state }) => state === 'active') ?? joinedRides[0] ?? rides[0];
  if (!firstRide) return null;

  const laterRides = rides.filter((ride) => ride !== firstRide).slice(0, MAX_ROW_COUNT);
  return (
    <>
      <FirstRide ride={firstRide} />
      {laterRides.length > 0 && (
        <Deferred>
          <SectionHeader
            title="Also coming up"
            action={{ label: 'All rides', onPress: () => router.navigate('/rides') }}
          />
          <ListCard>
            {laterRides.map((ride) => (
              <RideRow key={ride.id} ride={ride} />
            ))}
          </ListCard>
        </Deferred>
      )}
    </>
  );
}

function ClubRides({ rides, isCompact }: { rides: RideSummary[]; isCompact: boolean }): ReactNode {
  if (rides.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="From your clubs"
        action={{ label: 'Discover', onPress: () => router.navigate('/rides?scope=discover') }}
      />
      {isCompact ? (
        <ListCard>
          {rides.map((ride) => (
            <RideRow key={ride.id} ride={ride} />
          ))}
        </ListCard>
      ) : (
        rides.map((ride) => <RideCard key={ride.id} ride={ride} />)
      )}
    </>
  );
}

export function UpcomingRidesSection(): ReactNode {
  const query = useApiInfiniteQuery('listRides', { scope: 'mine' });
  const clubRidesQuery = useApiQuery('listRides', { scope: 'clubs', limit: MAX_ROW_COUNT });
  const clubRides = clubRidesQuery.data?.items ?? [];
  return (
    <QueryView
      query={query}
      skeleton={
        <>
          <CardSkeleton />
          <Skeleton className="mt-2 h-4 w-32" />
          <ListSkeleton rowCount={2} leading="thumbnail" isInCard />
        </>
      }
    >
      {({ items }) => {
        if (items.length === 0 && clubRides.length === 0) {
          return clubRidesQuery.isLoading ? <CardSkeleton /> : <NoUpcomingRides />;
        }
        return (
          <>
            <UpcomingRides rides={items} />
            <Deferred>
              <ClubRides rides={clubRides} isCompact={items.length > 0} />
            </Deferred>
          </>
        );
      }}
    </QueryView>
  );
}
