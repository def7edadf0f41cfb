import type { ServerMessage } from '@ghatline/domain/contract/socketMessages';
import type { Ports } from '../../ports/Ports';
import { useSessionStore } from '../../session/sessionStore';
import { createSosConsumer } from '../sos/sending/sosConsumer';
import { startLocationService } from './location/locationService';
import { updateLiveStore } from './positions/liveStore';
import { createRideConsumer } from './tracker/rideConsumer';
import { synchronizeTracker } from './tracker/synchronizeTracker';
import { enqueueRequest, updateTrackedRide, useTrackerStore } from './tracker/trackerStore';

function affectsTracker(message: ServerMessage): boolean {
  if (message.type === 'ready' || message.type === 'error') return true;
  if (message.type !== 'changed' || message.resource !== 'ride') return false;
  const { trackedRide, deferredReport } = useTrackerStore.getState();
  return [trackedRide?.rideId, deferredReport?.input.rideId].includes(message.id);
}

function applyPrivacySetting(ports: Ports, isAllowed: boolean): void {
  const rideId = useTrackerStore.getState().trackedRide?.rideId;
  if (!rideId) return;
  if (isAllowed) enqueueRequest({ name: 'beginTracking', input: { rideId } });
  else updateTrackedRide(rideId, { isSharing: false });
  void synchronizeTracker(ports);
}

/** Starts what must run without any screen. `restoration` loads the session and the stores. */
export function startTrackingServices(ports: Ports, restoration: Promise<void>): void {
  startLocationService(ports, [createRideConsumer(), createSosConsumer()], restoration);

  ports.realtimeChannel.subscribeToMessages((message) => {
    updateLiveStore(message);
    if (affectsTracker(message)) void synchronizeTracker(ports);
  });

  useSessionStore.subscribe(({ user }, { user: previousUser }) => {
    if (user && previousUser && user.locationSharing !== previousUser.locationSharing) {
      applyPrivacySetting(ports, user.locationSharing);
    }
  });
}
