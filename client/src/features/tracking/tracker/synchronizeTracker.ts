import { WEEK_MS } from '@ghatline/domain/common/time';
import type { TrackingStatus } from '@ghatline/domain/tracking/status';
import { createSynchronizer } from '../../../api/createSynchronizer';
import { isAccessError, isTransientError } from '../../../api/errorPredicates';
import { queryClient } from '../../../api/queryClient';
import { getServerTimeMs } from '../../../api/serverClock';
import type { Ports } from '../../../ports/Ports';
import { setCurrentUser } from '../../../session/sessionStore';
import { calculateRideDistanceKm } from '../core/distanceLog';
import { applyStatus, isTrackingOver } from '../core/trackedRide';
import { clearRidePositions } from '../positions/liveStore';
import {
  clearTrackedRide,
  enqueueDistanceReport,
  type TrackingRequest,
  useTrackerStore,
} from './trackerStore';

const RETRY_DELAY_MS = 15_000;
/** A smaller difference from the server's total is reported only when tracking stops. */
const MIN_REPORTED_DIFFERENCE_KM = 1;
const MAX_REPORT_DEFERRAL_MS = WEEK_MS;

async function sendRequest(
  { apiClient }: Ports,
  { name, input }: TrackingRequest,
): Promise<unknown> {
  if (name === 'updateProfile') {
    setCurrentUser(await apiClient.updateProfile(input));
    // Cancels a read that began before the change, which would restore the old setting.
    return void queryClient.resetQueries({ queryKey: ['getCurrentUser'] });
  }
  if (name !== 'reportDistance') return apiClient[name](input as never);
  const { rideId, log } = input;
  const status = await apiClient.getTrackingStatus({ rideId });
  const logAgeMs = getServerTimeMs() - (log.readings[0]?.[0] ?? 0);
  if (status.state === 'planned' && logAgeMs < MAX_REPORT_DEFERRAL_MS) {
    useTrackerStore.setState({ deferredReport: { name, input } });
  }
  const distanceKm = calculateRideDistanceKm(log, status);
  return distanceKm > 0 && apiClient.reportDistance({ rideId, distanceKm });
}

/** A refused request is dropped: the status that is fetched afterwards corrects the phone. */
async function sendPendingRequests(ports: Ports): Promise<void> {
  for (;;) {
    const [request] = useTrackerStore.getState().pendingRequests;
    if (!request) return;
    await sendRequest(ports, request).catch((error: unknown) => {
      if (isTransientError(error)) throw error;
    });
    useTrackerStore.setState(({ pendingRequests }) => ({
      pendingRequests: pendingRequests.filter((pending) => pending !== request),
    }));
  }
}

/** Returns null if the rider is no longer on the ride. */
function fetchStatus({ apiClient }: Ports, rideId: string): Promise<TrackingStatus | null> {
  return apiClient.getTrackingStatus({ rideId }).catch((error: unknown) => {
    if (isAccessError(error)) return null;
    throw error;
  });
}

async function refreshTrackedRide(ports: Ports): Promise<void> {
  const rideId = useTrackerStore.getState().trackedRide?.rideId;
  if (!rideId) return;
  const status = await fetchStatus(ports, rideId);
  const { trackedRide, pendingRequests } = useTrackerStore.getState();
  // What the rider did during the request is newer than its response.
  if (trackedRide?.rideId !== rideId || pendingRequests.length > 0) return;

  if (!status) clearRidePositions(rideId);
  if (!status || isTrackingOver(trackedRide, status, getServerTimeMs())) {
    return clearTrackedRide('closed');
  }
  if (status.hasFinished) return clearTrackedRide('finished');

  const ride = applyStatus(trackedRide, status);
  useTrackerStore.setState({ trackedRide: ride });
  const differenceKm = ride.odometer.distanceKm - status.distanceKm;
  if (ride.isActive && differenceKm >= MIN_REPORTED_DIFFERENCE_KM) enqueueDistanceReport(ride);
}

function requeueDeferredReport(): void {
  const { deferredReport, pendingRequests } = useTrackerStore.getState();
  if (!deferredReport) return;
  useTrackerStore.setState({
    deferredReport: null,
    pendingRequests: [deferredReport, ...pendingRequests],
  });
}

async function runSynchronization(ports: Ports): Promise<void> {
  requeueDeferredReport();
  await sendPendingRequests(ports);
  await refreshTrackedRide(ports);
  await sendPendingRequests(ports);
}

/** Sends the pending requests in order, then makes the tracker follow the server. */
export const synchronizeTracker = createSynchronizer(runSynchronization, RETRY_DELAY_MS);
