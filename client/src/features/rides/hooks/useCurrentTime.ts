import { SECOND_MS } from '@ghatline/domain/common/time';
import { useSyncExternalStore } from 'react';

const RESOLUTION_MS = 30 * SECOND_MS;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

/** Milliseconds since the epoch, rounded down so that a screen renders only twice a minute. */
export function useCurrentTime(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / RESOLUTION_MS) * RESOLUTION_MS,
  );
}
