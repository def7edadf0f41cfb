import { findOwnEntry } from '@ghatline/domain/rides/participants';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { getServerTimeMs } from '../../../api/serverClock';
import { resolveWithin } from '../../../platform/resolveWithin';
import type { Ports } from '../../../ports/Ports';
import { useSessionStore } from '../../../session/sessionStore';
import { synchronizeTracker } from './synchronizeTracker';
import {
  clearTrackedRide,
  enqueueDistanceReport,
  enqueueRequest,
  findPendingLocationSharing,
  setTrackedRide,
  updateTrackedRide,
  useTrackerStore,
} from './trackerStore';

const FLUSH_TIMEOUT_MS = 5000;

// Each control takes effect on the phone at once, and reaches the server when there is a signal.

/** Begins or resumes tracking a joined ride. The server decides whether sharing begins with it. */
export function startTracking(ports: Ports, ride: Ride): void {
  const { id: rideId, state } = ride;
  if (useTrackerStore.getState().trackedRide?.rideId !== rideId) {
    const { sharing = false, distanceKm = 0 } = findOwnEntry(ride) ?? {};
    // Without a signal, the switch must already show the sharing that will begin once there is one.
    const isSharing =
      findPendingLocationSharing(useTrackerStore.getState()) ??
      (sharing || useSessionStore.getState().user?.locationSharing === true);
    setTrackedRide({ rideId, isActive: state === 'active', isSharing }, distanceKm);
  }
  enqueueRequest({ name: 'beginTracking', input: { rideId } });
  void synchronizeTracker(ports);
}

/** For a Start that did not reach the server. It is sent before anything that depends on it. */
export function startRideOffline(ports: Ports, ride: Ride): void {
  const startedAt = new Date(getServerTimeMs()).toISOString();
  enqueueRequest({ name: 'startRide', input: { rideId: ride.id, startedAt } });
  startTracking(ports, ride);
}

/**
 * Location updates cannot start once the phone is in a pocket, so they start at the rider's own
 * check-in. No position leaves the phone until the ride is active.
 */
export async function trackAfterCheckIn(ports: Ports, ride: Ride): Promise<void> {
  if ((await ports.locationProvider.getPermission()) === 'granted') startTracking(ports, ride);
}

export function finishTracking(ports: Ports, rideId: string): void {
  enqueueRequest({ name: 'finishTracking', input: { rideId } });
  if (useTrackerStore.getState().trackedRide?.rideId === rideId) clearTrackedRide('finished');
  void synchronizeTracker(ports);
}

export function setSharing(ports: Ports, rideId: string, sharing: boolean): void {
  updateTrackedRide(rideId, { isSharing: sharing });
  enqueueRequest({ name: 'setSharing', input: { rideId, sharing } });
  void synchronizeTracker(ports);
}

/** Reports the distance now, and goes on tracking. Resolves to false if any is still unreported. */
export async function flushDistance(ports: Ports): Promise<boolean> {
  const isReported = (): boolean =>
    useTrackerStore.getState().pendingRequests.every(({ name }) => name !== 'reportDistance');
  const { trackedRide } = useTrackerStore.getState();
  if (trackedRide) enqueueDistanceReport(trackedRide);
  if (!isReported()) await resolveWithin(synchronizeTracker(ports), FLUSH_TIMEOUT_MS);
  return isReported();
}

/** Changes the Privacy setting, which applies to every ride. */
export function setLocationSharing(ports: Ports, locationSharing: boolean): void {
  const rideId = useTrackerStore.getState().trackedRide?.rideId;
  if (rideId && !locationSharing) updateTrackedRide(rideId, { isSharing: false });
  enqueueRequest({ name: 'updateProfile', input: { locationSharing } });
  void synchronizeTracker(ports);
}
