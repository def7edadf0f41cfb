import { router, usePathname, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSessionStore } from '../session/sessionStore';
import { getRequiredStage, useSessionStage } from './sessionStage';

/** Leaves a route that the session's stage does not allow, and returns to it after sign-in. */
export function useStageRedirect(): void {
  const stage = useSessionStage();
  const requiredStage = getRequiredStage(useSegments().join('/'));
  const pathname = usePathname();
  const href = useUnstableGlobalHref();
  const previousStageRef = useRef(stage);

  const redirectToStage = useEffectEvent(() => {
    if (router.canDismiss()) router.dismissAll();
    if (stage === 'signedIn') {
      router.replace(useSessionStore.getState().pendingPath ?? '/');
      useSessionStore.setState({ pendingPath: null });
      return;
    }
    // The screen that was open at sign-out is not a link for the next rider to follow.
    const isOpenedLink = requiredStage === 'signedIn' && previousStageRef.current !== 'signedIn';
    if (isOpenedLink && pathname !== '/') useSessionStore.setState({ pendingPath: href });
    router.replace(stage === 'signedOut' ? '/sign-in' : '/profile-setup');
  });

  useEffect(() => {
    if (stage !== requiredStage) redirectToStage();
    previousStageRef.current = stage;
  }, [stage, requiredStage]);
}
