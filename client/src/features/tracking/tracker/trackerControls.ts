import { findOwnEntry } from '@ghatline/domain/rides/participants';
import type { Ride } from '@ghatline/domain/rides/schemas';
import type { Ports } from '../../../ports/Ports';
import { synchronizeTracker } from './synchronizeTracker';
import {
  clearTrackedRide,
  enqueueRequest,
  setTrackedRide,
  updateTrackedRide,
  useTrackerStore,
} from './trackerStore';

// Each control takes effect on the phone at once, and reaches the server when there is a signal.

/** Begins or resumes tracking a joined ride. The server decides whether sharing begins with it. */
export function startTracking(ports: Ports, ride: Ride): void {
  const { id: rideId, state } = ride;
  if (useTrackerStore.getState().trackedRide?.rideId !== rideId) {
    const { sharing = false, distanceKm = 0 } = findOwnEntry(ride) ?? {};
    setTrackedRide(rideId, { state, sharing, distanceKm });
  }
  enqueueRequest({ name: 'beginTracking', input: { rideId } });
  void synchronizeTracker(ports);
}

/** For a Start that did not reach the server. It is sent before anything that depends on it. */
export function startRideOffline(ports: Ports, ride: Ride): void {
  enqueueRequest({ name: 'startRide', input: { rideId: ride.id } });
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
