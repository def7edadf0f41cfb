import type { Page } from '@playwright/test';
import { generateTestPhone } from '../support/testInstance';
import { blockApi, getVisibleText, goToRoute } from './support/app';
import { expect, test } from './support/fixtures';
import { completeProfileSetup, signIn } from './support/signIn';

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}

async function expectRevoked(page: Page, { api, token }) {
  await expect
    .poll(() => api.getCurrentUser({}).catch((error) => error.code))
    .toBe('UNAUTHENTICATED');
  await expect.poll(() => readStorage(page)).not.toContain(token);
}

test('a link opened while signed out survives sign-in, profile setup and reloads', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null, '/notifications');
  await expect(page).toHaveURL('/app/sign-in');
  await page.reload();
  await signIn(page, server, generateTestPhone());
  await expect(page).toHaveURL('/app/profile-setup');
  await page.reload();
  await completeProfileSetup(page, 'Asha Kamath');
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Hi, Asha' })).toBeVisible();

  await goToRoute(page, '/no/such/route');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByRole('heading', { name: 'Hi, Asha' })).toBeVisible();
});

test('a cold start without the server shows the cache, and a revoked token signs out', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser();
  const page = await openApp(rider, '/notifications');
  await expect.poll(() => readStorage(page)).toContain('listNotifications');

  const unblockApi = await blockApi(page);
  await page.reload();
  await expect(getVisibleText(page, /offline/i)).toBeVisible();
  await expect(getVisibleText(page, 'Nothing new')).toBeVisible();

  await unblockApi();
  await rider.api.signOut({});
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('signing out revokes the token and leaves nothing for the next rider', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser({ name: 'Meera Hegde' });
  const nextRider = await server.createTestUser({ name: 'Farhan Ali' });
  const page = await openApp(rider);
  await expect.poll(() => readStorage(page)).toContain('listNotifications');

  await signOut(page);
  await expectRevoked(page, rider);
  const storedText = await readStorage(page);
  for (const text of [rider.name, 'listNotifications']) {
    expect(storedText).not.toContain(text);
  }

  await signIn(page, server, nextRider.phone);
  await expect(page.getByRole('heading', { name: 'Hi, Farhan' })).toBeVisible();
});

test('a sign-out without the server revokes the token at the next start', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser();
  const page = await openApp(rider);
  const unblockApi = await blockApi(page);
  await signOut(page);
  expect((await rider.api.getCurrentUser({})).id).toBe(rider.id);

  await unblockApi();
  await page.reload();
  await expectRevoked(page, rider);
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('the app goes online again when the browser sends no connection event', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createTestUser());
  await page.addInitScript(() => (navigator.connection.addEventListener = () => undefined));
  await page.reload();
  await expect(getVisibleText(page, 'No rides yet')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Deals' }).click();
  await expect(getVisibleText(page, /offline/i).first()).toBeVisible();

  await page.context().setOffline(false);
  await expect(getVisibleText(page, /offline/i)).toHaveCount(0);
});
