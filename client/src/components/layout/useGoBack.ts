import { type Href, useRouter } from 'expo-router';

/** A screen opened by a deep link has no history, so Back leads to `fallbackHref`. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackHref));
}
