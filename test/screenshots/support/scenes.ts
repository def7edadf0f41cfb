import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import { type EndpointName, endpoints } from '@ghatline/domain/contract/endpoints';
import { startSession } from '@ghatline/server/core/auth/sessions';
import type { BrowserContextOptions, Page } from '@playwright/test';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { DEMO_CITIES } from '../../../dev/demo/riders';
import { type AppServer, getButton, goToRoute, isApiUrl } from '../../e2e/support/app';
import { createAppPage } from '../../e2e/support/appPage';
import { collectBrowserErrors } from '../../e2e/support/browserErrors';
import { expect, test } from '../../e2e/support/fixtures';
import { createTestApiClient } from '../../support/testInstance';
import { saveScreenshots } from './capture';
import { lengthenTexts } from './longContent';
import { reloadOffline } from './offline';
import { trackActivity } from './pageActivity';

const SCREEN_STATES = ['loading', 'error', 'offline', 'long-content'] as const;
/** Longer than the debounce of a search field and the animation of a sheet. */
const INITIAL_IDLE_MS = 400;

type ScreenState = (typeof SCREEN_STATES)[number];

interface SceneContext {
  /** A server with its own copy of the demo data. */
  server: AppServer;
  /** A client of the scene's rider. */
  api: ApiClient;
}

interface Scene {
  /** `admin` by default. `emptyRider` has a profile and nothing else, and null is signed out. */
  login?: keyof typeof DEMO_LOGINS | 'emptyRider' | null;
  path: string | ((context: SceneContext) => Promise<string>);
  /** Brings the opened screen into the state to capture. */
  prepare?: (context: SceneContext & { page: Page }) => Promise<unknown>;
  contextOptions?: BrowserContextOptions;
  state?: ScreenState;
  /** The request that `loading` holds and `error` fails. Without it, all do and `prepare` is skipped. */
  endpointName?: EndpointName;
  /** Allows a 4xx or 5xx response, which the browser logs as a console error. */
  expectsHttpError?: boolean;
  /** Matches the one exception that the scene causes on purpose. */
  expectedError?: RegExp;
}

async function signInAs(server: AppServer, login: NonNullable<Scene['login']>) {
  if (login === 'emptyRider') {
    const { lat: cityLat, lng: cityLng } = DEMO_CITIES.Bengaluru;
    return server.createTestUser({ name: 'Asha Kamath', cityLat, cityLng });
  }
  const { token } = await server.dependencies.database.runInTransaction((transaction) =>
    startSession(transaction, DEMO_LOGINS[login].phone),
  );
  return { token, api: createTestApiClient(server.url, token) };
}

function isInterceptedUrl({ endpointName }: Scene, url: URL) {
  if (!endpointName) return isApiUrl(url) && url.pathname !== '/health';
  const pathPattern = endpoints[endpointName].path.replaceAll(/:\w+/g, '[^/]+');
  return new RegExp(`^${pathPattern}$`).test(url.pathname);
}

/** Each scene's server has an empty cache, and would render every thumbnail that is prefetched. */
async function skipThumbnailPrefetch(page: Page) {
  await page.route('**/map/thumbnails/**', async (route) => {
    const imageCount = await page
      .locator(`img[src$="${route.request().url().split('/').at(-1)}"]`)
      .count()
      .catch(() => 0);
    await (imageCount > 0 ? route.fallback() : route.fulfill({ status: 204 }));
  });
}

/** Opens `scene` in `page`, and returns a function that waits until the page is idle. */
async function openScene(page: Page, routePath: string, scene: Scene, context: SceneContext) {
  const { state, prepare, endpointName } = scene;
  const isIntercepted = (url: URL) => isInterceptedUrl(scene, url);
  const waitForIdle = trackActivity(page, (url) => state === 'loading' && isIntercepted(url));
  if (state !== 'offline') await skipThumbnailPrefetch(page);
  if (state === 'loading') {
    // On a loaded machine the request timeout would end this state before the last picture.
    await page.addInitScript(() => {
      AbortSignal.timeout = () => new AbortController().signal;
    });
    await page.route(isIntercepted, () => undefined);
  }
  if (state === 'error') await page.route(isIntercepted, (route) => route.fulfill({ status: 503 }));
  await goToRoute(page, routePath);
  await page.locator('#root [role]').first().waitFor({ state: 'attached' });

  if (state === 'offline') await reloadOffline(page, waitForIdle);
  const hasData = state !== 'loading' && state !== 'error';
  if (hasData || endpointName) await prepare?.({ ...context, page });
  if (state === 'error') await getButton(page, 'Retry').first().waitFor();
  await waitForIdle(INITIAL_IDLE_MS);
  return waitForIdle;
}

/**
 * Declares the pictures `screenshots/NAME.THEME.WIDTH.png`. A scene without a `state` is also saved
 * at 200% text, as `NAME-large-text`.
 */
export function defineScene(name: string, scene: Scene) {
  if (!new RegExp(process.env.SCENE_PATTERN ?? '').test(name)) return;
  const {
    login = 'admin',
    path,
    contextOptions,
    state,
    expectsHttpError = state === 'error',
  } = scene;

  test(name, async ({ browser, server }) => {
    const user = login && (await signInAs(server, login));
    const context = { server, api: user?.api ?? server.api };
    const routePath = typeof path === 'string' ? path : await path(context);
    if (state === 'long-content') await lengthenTexts(server);
    const page = await createAppPage(browser, server.url, user, {
      deviceScaleFactor: Number(process.env.SCENE_SCALE ?? 1),
      ...contextOptions,
    });
    const problems: string[] = [];
    collectBrowserErrors(page, problems);
    page.on('response', (response) => {
      if (response.status() < 400 || expectsHttpError) return;
      problems.push(`status ${response.status()} from ${response.url()}`);
    });

    const waitForIdle = await openScene(page, routePath, scene, context);
    problems.push(
      ...(await saveScreenshots(page, name, { waitForIdle, includeLargeText: !state })),
    );
    const unexpectedProblems = problems.filter((problem) => !scene.expectedError?.test(problem));
    expect.soft(unexpectedProblems, 'browser errors and axe violations').toEqual([]);
    await page.context().close();
  });
}

/** Declares the scene `NAME`, and `NAME-STATE` for each of `states`. */
export function defineScreen(
  name: string,
  scene: Scene,
  states: readonly ScreenState[] = SCREEN_STATES,
) {
  defineScene(name, scene);
  for (const state of states) defineScene(`${name}-${state}`, { ...scene, state });
}
