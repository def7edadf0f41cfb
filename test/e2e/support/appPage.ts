import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import type { Browser, BrowserContextOptions } from '@playwright/test';

export interface AppUser {
  token: string;
  api: ApiClient;
}

/** What the app keeps in localStorage after a sign-in. */
async function createSessionStorage({ token, api }: AppUser) {
  const state = { user: await api.getCurrentUser({}), pendingPath: null };
  return [
    { name: 'ghatline.token', value: token },
    { name: 'ghatline.session', value: JSON.stringify({ state, version: 0 }) },
  ];
}

/** Creates a blank page in a browser context of its own, signed in as `user` if there is one. */
export async function createAppPage(
  browser: Browser,
  serverUrl: string,
  user: AppUser | null,
  options?: BrowserContextOptions,
) {
  const localStorage = user ? await createSessionStorage(user) : [];
  const context = await browser.newContext({
    baseURL: serverUrl,
    // Otherwise the server compresses 4 MB of scripts again for each context.
    // Map tiles are always gzipped, and Chromium rejects an encoding that it did not list.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity, gzip;q=0.5' },
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
    ...options,
  });
  return context.newPage();
}
