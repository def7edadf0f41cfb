import type { Fix } from '@ghatline/domain/tracking/pings';
import {
  type LocationPermission,
  type LocationProvider,
  POSITION_TIMEOUT_MS,
} from '../ports/LocationProvider';
import { toLocationFix } from './locationFix';

const CACHED_POSITION_OPTIONS = { maximumAge: Infinity, timeout: 1000 };

/** Safari keeps reporting `prompt` after the rider has answered, so the answer is kept here. */
let promptAnswer: LocationPermission = 'undetermined';

function requestPosition(options: PositionOptions): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, options),
  );
}

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? promptAnswer : state;
}

async function readFix(options: PositionOptions): Promise<Fix | null> {
  if ((await getPermission()) !== 'granted') return null;
  return requestPosition(options).then(toLocationFix, () => null);
}

export const locationProvider: LocationProvider = {
  getPermission,
  // A browser prompts only when a position is requested.
  async requestPermission() {
    promptAnswer = await requestPosition(CACHED_POSITION_OPTIONS).then(
      () => 'granted' as const,
      (error: GeolocationPositionError) =>
        error.code === error.PERMISSION_DENIED ? 'denied' : 'granted',
    );
    return promptAnswer;
  },
  getCurrentPosition: () => readFix({ enableHighAccuracy: true, timeout: POSITION_TIMEOUT_MS }),
  getLastKnownPosition: () => readFix(CACHED_POSITION_OPTIONS),
};
