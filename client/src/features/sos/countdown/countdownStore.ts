import { SECOND_MS } from '@ghatline/domain/common/time';
import { type Fix, isPlaceholderCoordinate } from '@ghatline/domain/tracking/pings';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { router } from 'expo-router';
import { AccessibilityInfo, AppState } from 'react-native';
import { create } from 'zustand';
import type { LocationProvider } from '../../../ports/LocationProvider';
import type { Ports } from '../../../ports/Ports';
import { resetOnSignOut } from '../../../session/sessionStore';
import { useLocationStore } from '../../tracking/location/locationService';
import { raiseAlert } from '../sending/sosControls';

const COUNTDOWN_SECONDS = 5;
export const COUNTDOWN_MS = COUNTDOWN_SECONDS * SECOND_MS;

export interface Countdown {
  /** Letting go stops a held countdown. Only Cancel stops any other. */
  isHeld: boolean;
  /** A reading of `performance.now()`. */
  endMs: number;
  remainingSeconds: number;
}

export const useCountdownStore = create<{ countdown: Countdown | null }>(() => ({
  countdown: null,
}));
resetOnSignOut(useCountdownStore);

/** Returns a function that gives the newest fix found so far, so that sending never waits for one. */
function startFixSearch(locationProvider: LocationProvider): () => Fix | null {
  const fixes: (Fix | null)[] = [];
  const requests = [locationProvider.getLastKnownPosition(), locationProvider.getCurrentPosition()];
  void Promise.allSettled(requests.map(async (request) => fixes.push(await request)));
  return () =>
    [...fixes, useLocationStore.getState().position]
      .flatMap((fix) => (fix && !isPlaceholderCoordinate(fix) ? [fix] : []))
      .sort((first, second) => second.timestampMs - first.timestampMs)[0] ?? null;
}

export function cancelCountdown(): void {
  useCountdownStore.setState({ countdown: null });
}

export function updateCountdown(changes: Partial<Countdown>): void {
  useCountdownStore.setState(({ countdown }) => ({
    countdown: countdown && { ...countdown, ...changes },
  }));
}

/** `heldMs` is how long the button has been held so far. Without it, no holding is needed. */
export function startCountdown(ports: Ports, heldMs = 0): void {
  if (useCountdownStore.getState().countdown) return;
  const endMs = performance.now() + COUNTDOWN_MS - heldMs;
  const getNewestFix = startFixSearch(ports.locationProvider);

  function sendAlert(): void {
    void raiseAlert(ports, getNewestFix());
    cancelCountdown();
    router.navigate('/sos');
    void notificationAsync(NotificationFeedbackType.Warning);
  }

  // Timers sleep in the background, where calling 112 during the countdown puts the app.
  const appStateListener = AppState.addEventListener('change', (state) => {
    const { countdown } = useCountdownStore.getState();
    if (state === 'background' && countdown?.endMs === endMs && !countdown.isHeld) sendAlert();
  });
  setTimeout(() => appStateListener.remove(), COUNTDOWN_MS);

  function showSecond(remainingSeconds: number): void {
    updateCountdown({ remainingSeconds });
    const delayMs = endMs - (remainingSeconds - 1) * SECOND_MS - performance.now();
    setTimeout(() => {
      if (useCountdownStore.getState().countdown?.endMs !== endMs) return;
      if (remainingSeconds > 1) showSecond(remainingSeconds - 1);
      else sendAlert();
    }, delayMs);
    AccessibilityInfo.announceForAccessibility(`SOS in ${remainingSeconds}`);
    void impactAsync(ImpactFeedbackStyle.Heavy);
  }

  useCountdownStore.setState({
    countdown: { isHeld: heldMs > 0, endMs, remainingSeconds: COUNTDOWN_SECONDS },
  });
  showSecond(COUNTDOWN_SECONDS);
}
