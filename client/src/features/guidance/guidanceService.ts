import type { Coordinate } from '@ghatline/domain/common/geo';
import { SECOND_MS } from '@ghatline/domain/common/time';
import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { isDrift } from '@ghatline/domain/tracking/distance';
import type { Fix } from '@ghatline/domain/tracking/pings';
import { getServerTimeMs } from '../../api/serverClock';
import { speakText } from '../../platform/speech';
import { useLocationStore } from '../tracking/location/locationService';
import { useTrackerStore } from '../tracking/tracker/trackerStore';
import {
  advanceGuidance,
  applyRejoinRoute,
  findRejoinPoint,
  INITIAL_GUIDANCE,
} from './core/guidance';
import type { GuidedRoute } from './core/guidedRoute';
import { isPastHalfTime } from './core/progress';
import { useGuidanceStore, useSavedGuidanceStore } from './guidanceStore';

const MOVING_REQUEST_INTERVAL_MS = 15 * SECOND_MS;
const STOPPED_REQUEST_INTERVAL_MS = 60 * SECOND_MS;

function getRouteKey(ride: Ride, route: GuidedRoute): string {
  return `${ride.id}:${route.lengthKm}`;
}

function applyFix(fix: Fix): void {
  const { session } = useGuidanceStore.getState();
  if (!session) return;
  const { ride, route, guidance: previous } = session;
  const guidance = advanceGuidance(route, previous, fix, isPastHalfTime(ride, getServerTimeMs()));
  const { progress, prompt } = guidance;
  useGuidanceStore.setState({ session: { ride, route, guidance } });
  useSavedGuidanceStore.setState({ checkpoint: { routeKey: getRouteKey(ride, route), progress } });
  if (prompt && prompt !== previous.prompt && !useSavedGuidanceStore.getState().isMuted) {
    speakText(prompt.text);
  }
}

/** After a failure the rider keeps the straight line to the route, and a later fix asks again. */
async function loadRejoinRoute(
  apiClient: ApiClient,
  from: Coordinate,
  to: Coordinate,
): Promise<void> {
  const waypoints = [from, to].map(({ lat, lng }) => ({ lat, lng }));
  const rejoinRoute = await apiClient.calculateRoute({ waypoints }).catch(() => null);
  const { session } = useGuidanceStore.getState();
  if (!rejoinRoute || !session) return;
  const guidance = applyRejoinRoute(session.guidance, rejoinRoute);
  useGuidanceStore.setState({ session: { ...session, guidance } });
}

/** Guides along `route` until tracking of `ride` stops, whichever screen is open. */
export function beginGuidance(ride: Ride, route: GuidedRoute): void {
  const { session } = useGuidanceStore.getState();
  const { checkpoint } = useSavedGuidanceStore.getState();
  const routeKey = getRouteKey(ride, route);
  const progress = checkpoint?.routeKey === routeKey ? checkpoint.progress : null;
  const isRunning = session && getRouteKey(session.ride, session.route) === routeKey;
  const guidance = isRunning ? session.guidance : { ...INITIAL_GUIDANCE, progress };
  useGuidanceStore.setState({ session: { ride, route, guidance } });
  const { position } = useLocationStore.getState();
  if (position && !guidance.instruction) applyFix(position);
}

/** Fixes drive guidance outside React, which may not render while the screen is locked. */
export function startGuidanceService(apiClient: ApiClient): void {
  let lastRequestFix: Fix | null = null;

  function isRequestDue(fix: Fix): boolean {
    if (!lastRequestFix) return true;
    const isStopped = isDrift(lastRequestFix, fix);
    const intervalMs = isStopped ? STOPPED_REQUEST_INTERVAL_MS : MOVING_REQUEST_INTERVAL_MS;
    return Math.abs(fix.timestampMs - lastRequestFix.timestampMs) >= intervalMs;
  }

  useLocationStore.subscribe(({ position }, previous) => {
    if (!position || position === previous.position) return;
    applyFix(position);
    const { session } = useGuidanceStore.getState();
    const rejoinPoint = session && findRejoinPoint(session.route, session.guidance);
    if (!rejoinPoint || !isRequestDue(position)) return;
    lastRequestFix = position;
    void loadRejoinRoute(apiClient, position, rejoinPoint);
  });

  useTrackerStore.subscribe(({ trackedRide }) => {
    const { session } = useGuidanceStore.getState();
    if (session && session.ride.id !== trackedRide?.rideId) {
      useGuidanceStore.setState({ session: null });
    }
  });
}
