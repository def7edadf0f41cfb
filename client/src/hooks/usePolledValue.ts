import { useCallback, useSyncExternalStore } from 'react';

/** Calls `readValue` every `intervalMs`, and renders only when its result changes. */
export function usePolledValue(readValue: () => number, intervalMs: number): number {
  const subscribeToTimer = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, intervalMs);
      return () => clearInterval(timer);
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribeToTimer, readValue);
}
