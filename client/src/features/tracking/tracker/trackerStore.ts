import type { RequestInput } from '@ghatline/domain/contract/endpoints';
import { getServerTimeMs } from '../../../api/serverClock';
import { createPersistedStore } from '../../../session/createPersistedStore';
import type { DistanceLog } from '../core/distanceLog';
import type { TrackedRide } from '../core/trackedRide';

type RequestName = 'startRide' | 'beginTracking' | 'finishTracking' | 'setSharing';

export type TrackingRequest =
  | { [Name in RequestName]: { name: Name; input: RequestInput<Name> } }[RequestName]
  | { name: 'updateProfile'; input: { rideId?: undefined; locationSharing: boolean } }
  /** `distanceKm` is calculated at the time of sending, when the ride's start and end are known. */
  | { name: 'reportDistance'; input: { rideId: string; log: DistanceLog } };

/** `closed` covers the end of the ride, leaving it, and tracking another. */
type StopReason = 'finished' | 'parked' | 'closed';

interface TrackerState {
  trackedRide: TrackedRide | null;
  /** The ride that was tracked last, so that resuming it continues its distance. */
  stoppedRide: { rideId: string; log: DistanceLog; wasSharing: boolean; reason: StopReason } | null;
  /** What the server has yet to confirm, oldest first. Unlike pings, these wait for a signal. */
  pendingRequests: TrackingRequest[];
  /** A distance report for a ride whose Start may still be waiting for the lead's signal. */
  deferredReport: TrackingRequest | null;
}

export const useTrackerStore = createPersistedStore<TrackerState>('tracker', {
  trackedRide: null,
  stoppedRide: null,
  pendingRequests: [],
  deferredReport: null,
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

/** The `locationSharing` setting that the server has yet to confirm, if any. */
export function findPendingLocationSharing({ pendingRequests }: TrackerState): boolean | undefined {
  return pendingRequests.find((request) => request.name === 'updateProfile')?.input.locationSharing;
}

/** Omits the odometer's fixes, so that no position outlives tracking. */
function toDistanceLog({ odometer: { distanceKm }, readings }: TrackedRide): DistanceLog {
  return { odometer: { distanceKm }, readings };
}

export function enqueueDistanceReport(ride: TrackedRide): void {
  const input = { rideId: ride.rideId, log: toDistanceLog(ride) };
  if (ride.odometer.distanceKm > 0) enqueueRequest({ name: 'reportDistance', input });
}

export function clearTrackedRide(reason: StopReason): void {
  const { trackedRide } = useTrackerStore.getState();
  if (!trackedRide) return;
  const { rideId, isSharing } = trackedRide;
  enqueueDistanceReport(trackedRide);
  useTrackerStore.setState({
    trackedRide: null,
    stoppedRide: { rideId, log: toDistanceLog(trackedRide), wasSharing: isSharing, reason },
  });
}

/** Stops tracking, and has the server hide the rider from that ride's group. */
export function finishTrackedRide(reason: StopReason): void {
  const rideId = useTrackerStore.getState().trackedRide?.rideId;
  if (rideId) enqueueRequest({ name: 'finishTracking', input: { rideId } });
  clearTrackedRide(reason);
}

/** A phone tracks one ride at a time, so this finishes any other. */
export function setTrackedRide(
  { rideId, isActive, isSharing }: Pick<TrackedRide, 'rideId' | 'isActive' | 'isSharing'>,
  savedDistanceKm: number,
): void {
  const { stoppedRide } = useTrackerStore.getState();
  const resumedRide = stoppedRide?.rideId === rideId ? stoppedRide : null;
  const serverTimeMs = getServerTimeMs();
  finishTrackedRide('closed');
  useTrackerStore.setState({
    trackedRide: {
      rideId,
      trackedSince: new Date(serverTimeMs).toISOString(),
      isActive,
      isSharing: isSharing && (resumedRide?.wasSharing ?? true),
      odometer: {
        distanceKm: Math.max(savedDistanceKm, resumedRide?.log.odometer.distanceKm ?? 0),
      },
      readings: resumedRide?.log.readings ?? [[serverTimeMs, 0]],
    },
  });
}
