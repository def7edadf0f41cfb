import { SECOND_MS } from '@ghatline/domain/common/time';
import { useSyncExternalStore } from 'react';

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS / 4);
  return () => clearInterval(timer);
}

/** Counts down to zero by the clock, so that time spent in the SMS app counts too. */
export function useSecondsUntil(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / SECOND_MS)),
  );
}
