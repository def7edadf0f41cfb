import { hasJoinedRide, isRideOpen } from '@ghatline/domain/rides/policy';
import { router, useFocusEffect } from 'expo-router';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import { type ReactNode, useCallback } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { useServerTime } from '../../../hooks/useServerTime';
import { canOpenLiveRide } from '../../rides/core/mainActions';
import { useRouteRide } from '../../rides/hooks/useRouteRide';
import { LiveRide } from '../components/LiveRide';

const SKELETON = (
  <>
    <Skeleton className="h-36 rounded-2xl" />
    <Skeleton className="flex-1 rounded-2xl" />
    <Skeleton className="h-14 rounded-xl" />
  </>
);

export function LiveRideScreen(): ReactNode {
  const { rideId, query } = useRouteRide();
  const now = useServerTime();
  const hasEnded = query.data !== undefined && !isRideOpen(query.data);
  const showRideDetail = useCallback(() => router.dismissTo(`/ride/${rideId}`), [rideId]);
  useFocusEffect(
    useCallback(() => {
      if (hasEnded) showRideDetail();
    }, [hasEnded, showRideDetail]),
  );

  if (query.data && canOpenLiveRide(query.data, now)) return <LiveRide ride={query.data} />;
  return (
    <Screen title="Live ride" fallbackHref={`/ride/${rideId}`}>
      <QueryView query={query} skeleton={SKELETON}>
        {(ride) =>
          !hasEnded && (
            <EmptyState
              icon={NavigationOff}
              title={hasJoinedRide(ride) ? 'This ride hasn’t started' : 'You’re not on this ride'}
              message="The live map is for a ride’s own riders, from two hours before it sets off."
            >
              <Button label="See the ride" onPress={showRideDetail} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
