import { queryClient } from '@ghatline/client/src/api/queryClient';
import { createQueryOptions } from '@ghatline/client/src/api/queryOptions';
import { getServerTimeMs } from '@ghatline/client/src/api/serverClock';
import { useTrackerStore } from '@ghatline/client/src/features/tracking/tracker/trackerStore';
import type { LocationPermission } from '@ghatline/client/src/ports/LocationProvider';
import type { Ports } from '@ghatline/client/src/ports/Ports';
import { useSessionStore } from '@ghatline/client/src/session/sessionStore';
import { findOwnEntry } from '@ghatline/domain/rides/participants';
import type { Fix } from '@ghatline/domain/tracking/pings';
import { createRouteMotion } from '../demo/routeMotion';
import { createPolledLocationUpdates } from './polledLocationUpdates';

/** On the route of the tracked ride, or else at the centre of the rider's city. */
async function getSimulatedFix({ apiClient }: Ports): Promise<Fix | null> {
  const rideId = useTrackerStore.getState().trackedRide?.rideId;
  if (rideId) {
    const ride = await queryClient.ensureQueryData(
      createQueryOptions(apiClient, 'getRide', { rideId }),
    );
    const participantNumber = findOwnEntry(ride)?.participantNumber ?? 1;
    return {
      ...createRouteMotion(ride)(participantNumber, getServerTimeMs()),
      timestampMs: Date.now(),
    };
  }
  const { cityLat: lat, cityLng: lng } = useSessionStore.getState().user ?? {};
  if (!lat || !lng) return null;
  return { lat, lng, speedKmh: 0, heading: null, accuracyM: 5, timestampMs: Date.now() };
}

/** Only under `npm run dev`: in the export that tests use, Playwright sets the browser's location. */
export function createLocationFakes(ports: Ports): Partial<Ports> {
  if (!process.env.EXPO_PUBLIC_DEV_API_PORT) return {};

  /** It never prompts. Blocking location in the browser shows the app's denied states. */
  async function getPermission(): Promise<LocationPermission> {
    return (await ports.locationProvider.getPermission()) === 'denied' ? 'denied' : 'granted';
  }

  async function getPosition(): Promise<Fix | null> {
    return (await getPermission()) === 'granted' ? getSimulatedFix(ports).catch(() => null) : null;
  }

  const locationProvider = {
    getPermission,
    requestPermission: getPermission,
    getCurrentPosition: getPosition,
    getLastKnownPosition: getPosition,
  };
  return { locationProvider, locationUpdates: createPolledLocationUpdates(locationProvider) };
}
