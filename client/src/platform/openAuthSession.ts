import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Opens a consent page. The query of its redirect becomes the current route's parameters. */
export async function openAuthSession(url: string, returnUrl: string): Promise<void> {
  const result = await openAuthSessionAsync(url, returnUrl);
  if (result.type !== 'success') return;
  router.setParams(Object.fromEntries(new URL(result.url).searchParams));
}
