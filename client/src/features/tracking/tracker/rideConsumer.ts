import { MINUTE_MS } from '@ghatline/domain/common/time';
import type { Fix, Ping } from '@ghatline/domain/tracking/pings';
import { AppState } from 'react-native';
import { isTransientError } from '../../../api/errorPredicates';
import { getServerTimeMs } from '../../../api/serverClock';
import type { Ports } from '../../../ports/Ports';
import { listKnownPushIds, raisePush } from '../../notifications/push/raisePush';
import { applyFix, isParkingExpired, isPingDue, type TrackedRide } from '../core/trackedRide';
import type { LocationConsumer } from '../location/locationService';
import { synchronizeTracker } from './synchronizeTracker';
import { finishTrackedRide, useTrackerStore } from './trackerStore';

const DISTANCE_REPORT_INTERVAL_MS = 5 * MINUTE_MS;
/** A phone that sends no pings gets no refusal, so it must ask whether the ride's state changed. */
const STATUS_CHECK_INTERVAL_MS = MINUTE_MS;

/** A ping that overtook a pending change of consent would be refused. */
function canSendPings({ isActive, isSharing }: TrackedRide): boolean {
  const { pendingRequests } = useTrackerStore.getState();
  return isActive && isSharing && pendingRequests.every(({ name }) => name === 'reportDistance');
}

async function postPing(ports: Ports, ride: TrackedRide, ping: Ping): Promise<void> {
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
  let lastPing: Fix | null = null;
  let lastSynchronizationMs = 0;

  /** A ping that cannot be sent is dropped, never queued. */
  async function pingIfDue(ports: Ports, ride: TrackedRide, position: Fix): Promise<void> {
    if (!canSendPings(ride) || !isPingDue(lastPing, position)) return;
    const { timestampMs, ...readings } = position;
    const ping = { rideId: ride.rideId, ...readings, ts: new Date(timestampMs).toISOString() };
    if (AppState.currentState !== 'active') {
      // In the background, the system may cut the socket without closing it.
      lastPing = position;
      await postPing(ports, ride, ping);
    } else if (ports.realtimeChannel.sendMessage({ type: 'ping', ...ping })) {
      lastPing = position;
    }
  }

  async function synchronizeIfDue(ports: Ports, ride: TrackedRide, nowMs: number): Promise<void> {
    const intervalMs = canSendPings(ride) ? DISTANCE_REPORT_INTERVAL_MS : STATUS_CHECK_INTERVAL_MS;
    if (Math.abs(nowMs - lastSynchronizationMs) < intervalMs) return;
    lastSynchronizationMs = nowMs;
    await synchronizeTracker(ports);
  }

  // The server erases the last ping when sharing stops, so the next one is due at once.
  useTrackerStore.subscribe(({ trackedRide }) => {
    if (!trackedRide?.isSharing) lastPing = null;
  });

  return {
    needsLocation: () => useTrackerStore.getState().trackedRide !== null,
    subscribe: useTrackerStore.subscribe,

    async handleFixes(ports, position, fixes) {
      const { trackedRide } = useTrackerStore.getState();
      if (!trackedRide) return;
      const ride = fixes.reduce(
        (result, fix) => applyFix(result, fix, getServerTimeMs()),
        trackedRide,
      );
      useTrackerStore.setState({ trackedRide: ride });
      if (isParkingExpired(ride, position)) return stopParkedRide(ports, ride);
      await Promise.all([
        pingIfDue(ports, ride, position),
        synchronizeIfDue(ports, ride, position.timestampMs),
      ]);
    },
  };
}
