import type { Fix } from '@ghatline/domain/tracking/pings';
import type { LocationUpdates } from '../ports/LocationUpdates';
import { toLocationFix } from './locationFix';
import { locationProvider } from './locationProvider';

/** A browser reports only changes, so this long without a fix or an error means standing still. */
const REPEAT_INTERVAL_MS = 3000;

let handleFixes: ((fixes: Fix[]) => Promise<void>) | undefined;
let watchId: number | undefined;
let repeatTimer: ReturnType<typeof setInterval> | undefined;

function emitFix(fix: Fix): void {
  void handleFixes?.([{ ...fix, timestampMs: Date.now() }]);
}

function handlePosition(position: GeolocationPosition): void {
  const fix = toLocationFix(position);
  emitFix(fix);
  clearInterval(repeatTimer);
  repeatTimer = setInterval(() => {
    // A hidden page gets no fixes even while it moves.
    if (!document.hidden) emitFix({ ...fix, speedKmh: 0 });
  }, REPEAT_INTERVAL_MS);
}

function stopWatching(): void {
  clearInterval(repeatTimer);
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}

function handleError(error: GeolocationPositionError): void {
  if (error.code === error.PERMISSION_DENIED) stopWatching();
  else clearInterval(repeatTimer);
}

export const locationUpdates: LocationUpdates = {
  setHandler(handler) {
    handleFixes = handler;
  },

  async start() {
    const permission = await locationProvider.getPermission();
    if (permission !== 'granted') throw new Error(`location permission is ${permission}`);
    watchId ??= navigator.geolocation.watchPosition(handlePosition, handleError, {
      enableHighAccuracy: true,
    });
  },

  stop: () => Promise.resolve(stopWatching()),
};
