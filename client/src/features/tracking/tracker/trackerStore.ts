import type { RequestInput } from '@ghatline/domain/contract/endpoints';
import type { TrackingStatus } from '@ghatline/domain/tracking/status';
import { getServerTimeMs } from '../../../api/serverClock';
import { createPersistedStore } from '../../../session/createPersistedStore';
import type { TrackedRide } from '../core/trackedRide';

type RequestName =
  'startRide' | 'beginTracking' | 'finishTracking' | 'setSharing' | 'reportDistance';

type TrackingRequest = {
  [Name in RequestName]: { name: Name; input: RequestInput<Name> };
}[RequestName];

/** `closed` covers the end of the ride, leaving it, and tracking another. */
type StopReason = 'finished' | 'parked' | 'closed';

interface TrackerState {
  trackedRide: TrackedRide | null;
  /** The ride that was tracked last, so that resuming it continues its distance. */
  stoppedRide: { rideId: string; distanceKm: number; reason: StopReason } | null;
  /** What the server has yet to confirm, oldest first. Unlike pings, these wait for a signal. */
  pendingRequests: TrackingRequest[];
}

export const useTrackerStore = createPersistedStore<TrackerState>('tracker', {
  trackedRide: null,
  stoppedRide: null,
  pendingRequests: [],
});

/** Does nothing unless `rideId` is still the tracked ride. */
export function updateTrackedRide(rideId: string, changes: Partial<TrackedRide>): void {
  const { trackedRide } = useTrackerStore.getState();
  if (trackedRide?.rideId !== rideId) return;
  useTrackerStore.setState({ trackedRide: { ...trackedRide, ...changes } });
}

/** Replaces a pending request of the same kind for the same ride. */
export function enqueueRequest(request: TrackingRequest): void {
  const otherRequests = useTrackerStore
    .getState()
    .pendingRequests.filter(
      ({ name, input }) => name !== request.name || input.rideId !== request.input.rideId,
    );
  useTrackerStore.setState({ pendingRequests: [...otherRequests, request] });
}

export function enqueueDistanceReport({ rideId, odometer: { distanceKm } }: TrackedRide): void {
  if (distanceKm > 0) enqueueRequest({ name: 'reportDistance', input: { rideId, distanceKm } });
}

export function clearTrackedRide(reason: StopReason): void {
  const { trackedRide } = useTrackerStore.getState();
  if (!trackedRide) return;
  const { rideId, odometer } = trackedRide;
  enqueueDistanceReport(trackedRide);
  useTrackerStore.setState({
    trackedRide: null,
    stoppedRide: { rideId, distanceKm: odometer.distanceKm, reason },
  });
}

/** Stops tracking, and has the server hide the rider from that ride's group. */
export function finishTrackedRide(reason: StopReason): void {
  const rideId = useTrackerStore.getState().trackedRide?.rideId;
  if (rideId) enqueueRequest({ name: 'finishTracking', input: { rideId } });
  clearTrackedRide(reason);
}

/** A phone tracks one ride at a time, so this finishes any other. */
export function setTrackedRide(rideId: string, status: Omit<TrackingStatus, 'hasFinished'>): void {
  const { stoppedRide } = useTrackerStore.getState();
  const resumedKm = stoppedRide?.rideId === rideId ? stoppedRide.distanceKm : 0;
  finishTrackedRide('closed');
  useTrackerStore.setState({
    trackedRide: {
      rideId,
      trackedSince: new Date(getServerTimeMs()).toISOString(),
      isActive: status.state === 'active',
      isSharing: status.sharing,
      odometer: { distanceKm: Math.max(status.distanceKm, resumedKm) },
    },
  });
}
