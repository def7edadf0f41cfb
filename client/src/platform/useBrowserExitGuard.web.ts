import { router } from 'expo-router';
import { useEffect } from 'react';

/** expo-router applies a history traversal by resetting its root, which can skip `usePreventRemove`. */
function replaceTraversal(event: NavigateEvent): void {
  if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** While `isEnabled`, the browser confirms a reload, and its Back button is a preventable action. */
export function useBrowserExitGuard(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    // Older browsers lack the Navigation API.
    if ('navigation' in window)
      navigation.addEventListener('navigate', replaceTraversal, { signal });
    return () => controller.abort();
  }, [isEnabled]);
}
