import type { Ride } from '@ghatline/domain/rides/schemas';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { GuidedRoute } from '../../guidance/core/guidedRoute';
import { beginGuidance } from '../../guidance/guidanceService';
import { useLocationPermission } from '../../location/hooks/useLocationPermission';
import { useRideTracker } from '../../tracking/tracker/useRideTracker';

/** Opening Live ride begins tracking and guidance. Both go on after the screen has closed. */
export function useLiveSession(ride: Ride, route: GuidedRoute): void {
  const { status, startTracking } = useRideTracker(ride);
  const isFocused = useIsFocused();
  const canTrack = useLocationPermission().permission === 'granted' && isFocused;
  const startIfIdle = useEffectEvent(() => {
    if (status === 'idle') startTracking();
  });

  useEffect(() => {
    if (canTrack) startIfIdle();
  }, [canTrack]);

  useEffect(() => {
    if (status === 'tracking') beginGuidance(ride, route);
  }, [status, ride, route]);
}
