import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import { startSession } from '@ghatline/server/core/auth/sessions';
import { type BrowserContextOptions, type Page, test as baseTest } from '@playwright/test';
import { loadDemoData } from '../../../dev/demo/demoData';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { DEMO_CITIES } from '../../../dev/demo/riders';
import { createAdjustableTimeSource } from '../../../dev/fakes/timeSource';
import {
  type AppServer,
  blockApi,
  goToRoute,
  isApiUrl,
  startAppServer,
} from '../../e2e/support/app';
import { createAppPage } from '../../e2e/support/appPage';
import { createTestApiClient } from '../../support/testInstance';
import { doubleTextSize, saveScreenshots, takeStableScreenshot, trackActivity } from './capture';

const SCREEN_STATES = ['loading', 'error', 'offline', 'large-text'] as const;
/** The app writes its query cache at most once a second. */
const CACHE_WRITE_DELAY_MS = 1500;

interface SceneContext {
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
  state?: (typeof SCREEN_STATES)[number];
}

const test = baseTest.extend<object, { server: AppServer }>({
  server: [
    async ({ browser: _browser }, use) => {
      const timeSource = createAdjustableTimeSource();
      const server = await startAppServer({
        timeSource,
        prepareData: (dependencies) =>
          loadDemoData(dependencies, timeSource, dependencies.settings.databaseUrl),
      });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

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

/** Declares a picture, saved as `screenshots/NAME.THEME.WIDTH.png`. */
export function defineScene(name: string, scene: Scene) {
  if (!new RegExp(process.env.SCENE_PATTERN ?? '').test(name)) return;
  const { login = 'admin', path, prepare, contextOptions, state } = scene;

  test(name, async ({ browser, server }) => {
    const user = login && (await signInAs(server, login));
    const context = { server, api: user?.api ?? server.api };
    const routePath = typeof path === 'string' ? path : await path(context);
    const page = await createAppPage(browser, server.url, user, {
      deviceScaleFactor: Number(process.env.SCENE_SCALE ?? 1),
      ...contextOptions,
    });
    page.on('pageerror', (error) => console.error(`${name}: ${error.stack}`));
    const isBusy = trackActivity(page);

    if (state === 'loading') await page.route(isApiUrl, () => undefined);
    if (state === 'error') {
      await page.route(
        (url) => isApiUrl(url) && url.pathname !== '/health',
        (route) => route.fulfill({ status: 503 }),
      );
    }
    await goToRoute(page, routePath);
    await page.locator('#root [role]').first().waitFor({ state: 'attached' });

    if (state === 'loading') {
      await saveScreenshots(page, name);
    } else if (state === 'error') {
      await page.getByRole('button', { name: 'Retry' }).first().waitFor();
      await saveScreenshots(page, name);
    } else if (state === 'offline') {
      await takeStableScreenshot(page, isBusy);
      await page.waitForTimeout(CACHE_WRITE_DELAY_MS);
      await blockApi(page);
      await page.routeWebSocket('**', (socket) => socket.close());
      await page.reload();
      await page
        .getByText(/offline/i)
        .first()
        .waitFor();
      await prepare?.({ ...context, page });
      await saveScreenshots(page, name);
    } else {
      await prepare?.({ ...context, page });
      if (state === 'large-text') {
        await takeStableScreenshot(page, isBusy);
        await doubleTextSize(page);
      }
      await saveScreenshots(page, name, isBusy);
    }
    await page.context().close();
  });
}

/** Declares `NAME-loading`, `NAME-error`, `NAME-offline` and `NAME-large-text`. */
export function defineStateScenes(name: string, scene: Scene) {
  for (const state of SCREEN_STATES) defineScene(`${name}-${state}`, { ...scene, state });
}
