import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { IncomingMessage } from 'node:http';
import type { Page } from '@playwright/test';
import { isApiUrl } from '../../e2e/support/app';

/** The app writes its query cache at most once a second. */
const CACHE_WRITE_DELAY_MS = 1200;
const REQUEST_CHANNEL = 'http.server.request.start';

/**
 * Makes the server of `page`, which runs in this process, close the connection of each API request
 * from the browser. `page.route` would disable the HTTP cache, from which an offline rider still
 * gets thumbnails, map tiles and photos.
 */
function dropApiRequests(page: Page) {
  const { host, origin } = new URL(page.url());
  function dropRequest({ request }: { request: IncomingMessage }) {
    const { headers, socket, url } = request;
    const isFromPage = headers.host === host && headers['user-agent']?.startsWith('Mozilla');
    if (isFromPage && isApiUrl(new URL(url, origin))) socket.destroy();
  }
  subscribe(REQUEST_CHANNEL, dropRequest);
  page.once('close', () => unsubscribe(REQUEST_CHANNEL, dropRequest));
}

/** Lets the open screen fill its caches in both themes, then starts the app again without a network. */
export async function reloadOffline(page: Page, waitForIdle: () => Promise<void>) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForIdle();
  }
  await page.waitForTimeout(CACHE_WRITE_DELAY_MS);
  dropApiRequests(page);
  await page.routeWebSocket('**', (socket) => socket.close());
  await page.reload();
  await page
    .getByText(/offline|connection lost/i)
    .first()
    .waitFor();
}
