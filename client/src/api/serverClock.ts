import { SECOND_MS } from '@ghatline/domain/common/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** Persisted, so that an app which starts offline still corrects its clock. */
const clockStore = createStore<{ offsetMs: number }>()(
  persist(() => ({ offsetMs: 0 }), {
    name: 'ghatline.serverClock',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Converts a reading of this phone's clock, by default the current one, to the server's clock. */
export function getServerTimeMs(phoneTimeMs = Date.now()): number {
  return phoneTimeMs + clockStore.getState().offsetMs;
}

/**
 * Corrects the clock from a response's `Date` header. The header has whole seconds, and was written
 * between `requestTimeMs` and now, so the offset changes only if it lies outside that range.
 */
export function synchronizeClock(headerTimeMs: number, requestTimeMs: number): void {
  const minOffsetMs = headerTimeMs - Date.now();
  const maxOffsetMs = headerTimeMs + SECOND_MS - requestTimeMs;
  clockStore.setState(({ offsetMs }) => ({
    offsetMs: Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs),
  }));
}
