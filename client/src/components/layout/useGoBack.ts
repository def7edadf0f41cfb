import { type Href, useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { interceptAndroidBack } from '../../platform/interceptAndroidBack';

/**
 * A screen opened by a deep link has no history, so Back leads to `fallbackHref`. So does
 * Android's own Back button, which would otherwise close the app.
 */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  const router = useRouter();
  const goBack = useCallback(
    () => (router.canGoBack() ? router.back() : router.replace(fallbackHref)),
    [router, fallbackHref],
  );
  useFocusEffect(useCallback(() => interceptAndroidBack(goBack), [goBack]));
  return goBack;
}
