import { createURL, parse } from 'expo-linking';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Opens a consent page. The query of its redirect becomes the current route's parameters. */
export async function openAuthSession(url: string, returnPath: string): Promise<void> {
  const result = await openAuthSessionAsync(url, createURL(returnPath));
  if (result.type === 'success') router.setParams(parse(result.url).queryParams ?? {});
}
