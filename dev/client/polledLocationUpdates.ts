import type { LocationProvider } from '@ghatline/client/src/ports/LocationProvider';
import type { LocationUpdates } from '@ghatline/client/src/ports/LocationUpdates';
import type { Fix } from '@ghatline/domain/tracking/pings';

const POLL_INTERVAL_MS = 1000;

/** Location updates from a timer, which therefore stop while the app is in the background. */
export function createPolledLocationUpdates(provider: LocationProvider): LocationUpdates {
  let handleFixes: ((fixes: Fix[]) => Promise<void>) | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;
  let isRequestRunning = false;

  async function emitFix(): Promise<void> {
    if (isRequestRunning) return;
    isRequestRunning = true;
    const fix = await provider.getCurrentPosition();
    isRequestRunning = false;
    if (fix) await handleFixes?.([fix]);
  }

  return {
    setHandler: (handler) => void (handleFixes = handler),
    async start() {
      const permission = await provider.getPermission();
      if (permission !== 'granted') throw new Error(`location permission is ${permission}`);
      clearInterval(timer);
      timer = setInterval(() => void emitFix(), POLL_INTERVAL_MS);
    },
    stop: () => Promise.resolve(clearInterval(timer)),
  };
}
