import { MINUTE_MS } from '@ghatline/domain/common/time';
import { AppState } from 'react-native';
import { isTransientError } from '../../../api/queryClient';
import type { LocationFix } from '../../../ports/LocationProvider';
import type { Ports } from '../../../ports/Ports';
import { listKnownPushIds, raisePush } from '../../notifications/push/raisePush';
import {
  applyFix,
  isParkingExpired,
  isPingDue,
  isSendingPings,
  type TrackedRide,
} from '../core/trackedRide';
import type { LocationConsumer } from '../location/locationService';
import { synchronizeTracker } from './synchronizeTracker';
import { enqueueDistanceReport, finishTrackedRide, useTrackerStore } from './trackerStore';

const DISTANCE_REPORT_INTERVAL_MS = 5 * MINUTE_MS;
/** A phone that sends no pings gets no refusal, so it must ask whether the ride has ended. */
const STATUS_CHECK_INTERVAL_MS = MINUTE_MS;

/** A ping that cannot be sent is dropped. In the background the socket may be dead unnoticed. */
async function sendPing(ports: Ports, ride: TrackedRide, position: LocationFix): Promise<void> {
  const { timestampMs, ...readings } = position;
  const ping = { rideId: ride.rideId, ...readings, ts: new Date(timestampMs).toISOString() };
  if (AppState.currentState === 'active') {
    ports.realtimeChannel.sendMessage({ type: 'ping', ...ping });
    return;
  }
  try {
    const pushFilter = { pushesSince: ride.trackedSince, knownPushIds: listKnownPushIds() };
    const { pushes } = await ports.apiClient.sendPing({ ...ping, ...pushFilter });
    for (const push of pushes) await raisePush(ports.notifier, push);
  } catch (error) {
    if (!isTransientError(error)) await synchronizeTracker(ports);
  }
}

async function stopParkedRide(ports: Ports, { rideId }: TrackedRide): Promise<void> {
  finishTrackedRide('parked');
  await Promise.all([
    synchronizeTracker(ports),
    ports.notifier.showNotification({
      title: 'Tracking has stopped',
      body: 'You’ve been parked for 3 hours. Your distance is saved, and you can resume any time.',
      priority: 'normal',
      path: `/ride/${rideId}`,
    }),
  ]);
}

/** Sums the tracked ride's distance and sends its pings. Fixes drive it, since timers may sleep. */
export function createRideConsumer(): LocationConsumer {
  let lastPing: LocationFix | null = null;
  let lastSynchronizationMs = 0;

  async function pingIfDue(ports: Ports, ride: TrackedRide, position: LocationFix): Promise<void> {
    if (!isSendingPings(ride)) lastPing = null;
    else if (isPingDue(lastPing, position)) await sendPing(ports, ride, (lastPing = position));
  }

  async function synchronizeIfDue(ports: Ports, ride: TrackedRide, nowMs: number): Promise<void> {
    const intervalMs = isSendingPings(ride)
      ? DISTANCE_REPORT_INTERVAL_MS
      : STATUS_CHECK_INTERVAL_MS;
    if (Math.abs(nowMs - lastSynchronizationMs) < intervalMs) return;
    lastSynchronizationMs = nowMs;
    if (ride.isActive) enqueueDistanceReport(ride);
    await synchronizeTracker(ports);
  }

  return {
    needsLocation: () => useTrackerStore.getState().trackedRide !== null,
    subscribe: useTrackerStore.subscribe,

    async handleFixes(ports, position, fixes) {
      const { trackedRide } = useTrackerStore.getState();
      if (!trackedRide) return;
      const ride = fixes.reduce(applyFix, trackedRide);
      useTrackerStore.setState({ trackedRide: ride });
      if (isParkingExpired(ride, position)) return stopParkedRide(ports, ride);
      await Promise.all([
        pingIfDue(ports, ride, position),
        synchronizeIfDue(ports, ride, position.timestampMs),
      ]);
    },
  };
}
