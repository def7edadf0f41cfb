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

/** After the rider's own check-in: tracks the ride now if it is active, and else from its start. */
export function trackAfterCheckIn(ports: Ports, rideId: string): void {
  useTrackerStore.setState({ checkedInRideId: rideId });
  void synchronizeTracker(ports);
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
