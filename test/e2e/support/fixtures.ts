import { type BrowserContextOptions, expect, type Page, test as baseTest } from '@playwright/test';
import type { TestInstanceOptions } from '../../support/testInstance';
import { type AppServer, goToRoute, startAppServer } from './app';
import { type AppUser, createAppPage } from './appPage';
import { collectBrowserErrors } from './browserErrors';

export { expect };

interface Fixtures {
  /** Set with `test.use`. */
  serverOptions: TestInstanceOptions;
  /** A server and a database that no other test uses. */
  server: AppServer;
  /** Opens the app in a new browser context. A null `user` is signed out. */
  openApp: (user: AppUser | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const server = await startAppServer(serverOptions);
    await use(server);
    await server.stop();
  },

  async openApp({ browser, server }, use) {
    const pages: Page[] = [];
    const errors: string[] = [];
    await use(async (user, path = '/', options) => {
      const page = await createAppPage(browser, server.url, user, options);
      pages.push(page);
      collectBrowserErrors(page, errors);
      await goToRoute(page, path);
      return page;
    });
    const testErrors = [...errors];
    await Promise.all(pages.map((page) => page.context().close()));
    expect(testErrors, 'browser errors').toEqual([]);
  },
});
