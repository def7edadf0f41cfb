import type { Ride } from '@ghatline/domain/rides/schemas';
import { create } from 'zustand';
import { stopSpeaking } from '../../platform/speech';
import { createPersistedStore } from '../../session/createPersistedStore';
import { resetOnSignOut } from '../../session/sessionStore';
import { type Guidance, INITIAL_GUIDANCE } from './core/guidance';
import type { GuidedRoute } from './core/guidedRoute';
import type { Progress } from './core/progress';

interface GuidanceSession {
  ride: Ride;
  route: GuidedRoute;
  guidance: Guidance;
}

interface SavedGuidance {
  isMuted: boolean;
  /** Tells the way out from the way home after a restart. `routeKey` names a ride and its line. */
  checkpoint: { routeKey: string; progress: Progress | null } | null;
}

export const useGuidanceStore = create<{ session: GuidanceSession | null }>(() => ({
  session: null,
}));
resetOnSignOut(useGuidanceStore);

export const useSavedGuidanceStore = createPersistedStore<SavedGuidance>('guidance', {
  isMuted: false,
  checkpoint: null,
});

function selectGuidance(session: GuidanceSession | null, rideId: string): Guidance {
  return session?.ride.id === rideId ? session.guidance : INITIAL_GUIDANCE;
}

export function getGuidance(rideId: string): Guidance {
  return selectGuidance(useGuidanceStore.getState().session, rideId);
}

/** Renders on every fix while `rideId` is guided. */
export function useGuidance(rideId: string): Guidance {
  return useGuidanceStore(({ session }) => selectGuidance(session, rideId));
}

export function setMuted(isMuted: boolean): void {
  useSavedGuidanceStore.setState({ isMuted });
  if (isMuted) void stopSpeaking();
}
