import { isProfileComplete } from '@ghatline/domain/profile/schemas';
import { useSessionStore } from '../session/sessionStore';

export type SessionStage = 'signedOut' | 'profileSetup' | 'signedIn';

export function useSessionStage(): SessionStage {
  return useSessionStore(({ user }) => {
    if (!user) return 'signedOut';
    return isProfileComplete(user) ? 'signedIn' : 'profileSetup';
  });
}

/** The only stage in which a route may be shown. A new route needs a signed-in rider by default. */
export function getRequiredStage(routeName: string): SessionStage {
  if (routeName === '(auth)/profile-setup') return 'profileSetup';
  return routeName.startsWith('(auth)/') ? 'signedOut' : 'signedIn';
}
