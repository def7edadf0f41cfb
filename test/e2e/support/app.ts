import type { Locator, Page } from '@playwright/test';
import { TEST_APP_DIRECTORY } from '../../support/testApp';
import type { TestInstanceOptions } from '../../support/testInstance';
import { startTestServer } from '../../support/testServer';
import { attachSharedBaseMap } from './sharedBaseMap';

export type AppServer = Awaited<ReturnType<typeof startAppServer>>;

/** Starts a test server that also serves the exported dev client. */
export async function startAppServer(options: TestInstanceOptions = {}) {
  const environment = { APP_DIRECTORY: TEST_APP_DIRECTORY, ...options.environment };
  const server = await startTestServer({ ...options, environment });
  attachSharedBaseMap(server.dependencies);
  return server;
}

/** Loads the app afresh at a route such as `/clubs`, as opening a link does. */
export async function goToRoute(page: Page, path: string) {
  await page.goto(`/app${path}`);
}

export function isApiUrl(url: URL) {
  return url.protocol === 'http:' && !url.pathname.startsWith('/app/');
}

/**
 * Fails every HTTP request to the API while the app's own files still load, as on a phone without
 * a network. Returns a function that lets requests through again.
 */
export async function blockApi(page: Page) {
  await page.route(isApiUrl, (route) => route.abort('internetdisconnected'));
  return () => page.unroute(isApiUrl);
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name });
}

/** Skips the screens that stay in the DOM underneath the open one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
