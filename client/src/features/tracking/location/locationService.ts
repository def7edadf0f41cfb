import { type Fix, isPlaceholderCoordinate } from '@ghatline/domain/tracking/pings';
import { AppState } from 'react-native';
import { create } from 'zustand';
import type { Ports } from '../../../ports/Ports';
import { stabilizePosition } from '../core/ownPosition';

/** The permission, the location switch and the foreground can each return without an event. */
const START_RETRY_DELAY_MS = 2000;

/** A feature that needs the phone's position for a time, also with the screen locked. */
export interface LocationConsumer {
  /** Reads a store made by `createPersistedStore`, since the app may run without any screen. */
  needsLocation(): boolean;
  /** Calls `listener` whenever the result of `needsLocation` may have changed. */
  subscribe(listener: () => void): unknown;
  /** `position` is the stabilised result of `fixes`. The phone stays awake until this settles. */
  handleFixes(ports: Ports, position: Fix, fixes: Fix[]): Promise<void>;
}

interface LocationState {
  /** The rider's own position, about once a second. Null while no consumer needs it. */
  position: Fix | null;
  /** Whether updates are needed but cannot start: no permission, or location is switched off. */
  isBlocked: boolean;
}

export const useLocationStore = create<LocationState>(() => ({ position: null, isBlocked: false }));

let lastTransition = Promise.resolve();

/** Resolves once location updates have started or stopped as last needed, or have failed to. */
export function waitForLocationTransition(): Promise<void> {
  return lastTransition;
}

/** Runs location updates while a consumer needs them, from `restoration` on. */
export function startLocationService(
  ports: Ports,
  consumers: LocationConsumer[],
  restoration: Promise<void>,
): void {
  const { locationUpdates } = ports;
  const listActiveConsumers = (): LocationConsumer[] =>
    consumers.filter((consumer) => consumer.needsLocation());
  let isNeeded: boolean | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function applyDemand(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      if (!isNeeded) useLocationStore.setState({ position: null });
      await (isNeeded ? locationUpdates.start() : locationUpdates.stop());
      useLocationStore.setState({ isBlocked: false });
    } catch {
      useLocationStore.setState({ isBlocked: isNeeded });
      if (isNeeded) retryTimer = setTimeout(scheduleTransition, START_RETRY_DELAY_MS);
    }
  }

  function scheduleTransition(): void {
    lastTransition = lastTransition.then(applyDemand);
  }

  function updateDemand(): void {
    const wasNeeded = isNeeded;
    isNeeded = listActiveConsumers().length > 0;
    if (isNeeded !== wasNeeded) scheduleTransition();
  }

  locationUpdates.setHandler(async (reportedFixes) => {
    await restoration;
    const activeConsumers = listActiveConsumers();
    const fixes = reportedFixes.filter((fix) => !isPlaceholderCoordinate(fix));
    const position = fixes.reduce(stabilizePosition, useLocationStore.getState().position);
    if (!position || fixes.length === 0 || activeConsumers.length === 0) return;
    useLocationStore.setState({ position });
    await Promise.allSettled(
      activeConsumers.map((consumer) => consumer.handleFixes(ports, position, fixes)),
    );
    await lastTransition;
  });

  void restoration.then(() => {
    for (const consumer of consumers) consumer.subscribe(updateDemand);
    // The system may have ended the foreground service while the app was in the background.
    AppState.addEventListener('change', (state) => {
      if (state === 'active' && isNeeded) scheduleTransition();
    });
    updateDemand();
  });
}
