import { hasJoinedRide, isRideOpen } from '@ghatline/domain/rides/policy';
import { router, useFocusEffect } from 'expo-router';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';
import { Deferred } from '../../../components/layout/Deferred';
import { Screen } from '../../../components/layout/Screen';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useServerTime } from '../../../hooks/useServerTime';
import { canOpenLiveRide } from '../../rides/core/mainActions';
import { useRouteRide } from '../../rides/hooks/useRouteRide';
import { SosButton } from '../../sos/components/SosButton';
import { LiveRide } from '../components/LiveRide';

/** With larger text, the panels would cover the map and its controls. */
const MAX_FONT_SCALES = { regular: 1.3, compact: 1.15 };

const NOT_STARTED_TEXTS = {
  title: 'This ride hasn’t started',
  message: 'The live map opens two hours before you set off.',
};
const NOT_JOINED_TEXTS = {
  title: 'You’re not on this ride',
  message: 'Only riders who have joined can see the live map.',
};

const SKELETON = (
  <SkeletonGroup className="flex-1 gap-3">
    <Skeleton className="h-36 rounded-2xl" />
    <Skeleton className="flex-1 rounded-2xl" />
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-3">
        <Skeleton className="h-7 w-3/5" />
        <Skeleton className="h-4 w-4/5" />
      </View>
      <Skeleton className="h-14 w-32 rounded-xl" />
    </View>
  </SkeletonGroup>
);

function LiveRideContent(): ReactNode {
  const { rideId, query } = useRouteRide();
  const now = useServerTime();
  const maxFontScale = MAX_FONT_SCALES[useIsCompactScreen() ? 'compact' : 'regular'];
  const hasEnded = query.data !== undefined && !isRideOpen(query.data);
  const showRideDetail = useCallback(() => router.dismissTo(`/ride/${rideId}`), [rideId]);
  useFocusEffect(
    useCallback(() => {
      if (hasEnded) showRideDetail();
    }, [hasEnded, showRideDetail]),
  );

  if (query.data && canOpenLiveRide(query.data, now)) {
    return (
      <MaxFontScaleContext value={maxFontScale}>
        <LiveRide ride={query.data} />
      </MaxFontScaleContext>
    );
  }
  return (
    <Screen
      title="Live ride"
      fallbackHref={`/ride/${rideId}`}
      footer={!query.data && <SosButton />}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {(ride) =>
          !hasEnded && (
            <EmptyState
              icon={NavigationOff}
              {...(hasJoinedRide(ride) ? NOT_STARTED_TEXTS : NOT_JOINED_TEXTS)}
            >
              <Button label="See the ride" onPress={showRideDetail} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}

/** The query is deferred too, so that handling its response does not interrupt the first render. */
export function LiveRideScreen(): ReactNode {
  return (
    <Deferred>
      <LiveRideContent />
    </Deferred>
  );
}
