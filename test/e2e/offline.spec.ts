import { formatPhone } from '@ghatline/domain/auth/phone';
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@ghatline/domain/common/time';
import type { Page } from '@playwright/test';
import { createTestClub } from '../support/clubs';
import { addTestExpense, createExpenseRide } from '../support/expenses';
import { addTestContacts } from '../support/sos';
import { blockApi, getButton, getVisibleText, goToRoute } from './support/app';
import { addExpenseOnScreen, editExpenseOnScreen } from './support/expenses';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

async function waitForCache(page: Page, endpointName: string) {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('ghatline.queries') ?? ''))
    .toContain(endpointName);
}

async function goOffline(page: Page) {
  await expect(getVisibleText(page, 'Ride total')).toBeVisible();
  await page.context().setOffline(true);
}

async function goOnline(page: Page) {
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Waiting to sync')).toHaveCount(0);
}

for (const firstIndex of [0, 1]) {
  test(`two offline riders end with the same balances when rider ${firstIndex + 1} reconnects first`, async ({
    server,
    openApp,
  }) => {
    const { rideId, riders } = await createExpenseRide(server);
    const [asha, bala] = riders;
    await addTestExpense(rideId, bala, 30_000);
    const pages = await Promise.all(
      [asha, bala].map((rider) => openApp(rider, `/ride/${rideId}/expenses`)),
    );
    // The earlier edit is made on a phone whose clock is a day fast.
    await pages[0].clock.setSystemTime(Date.now() + DAY_MS);
    await addExpenseOnScreen(pages[0], 'Lunch', '30');
    await expect(getButton(pages[1], /^Lunch/)).toBeVisible();
    await Promise.all(pages.map(goOffline));

    await addExpenseOnScreen(pages[0], 'Breakfast', '1000');
    await editExpenseOnScreen(pages[0], 'Fuel', '600');
    await addExpenseOnScreen(pages[1], 'Chai', '90');
    await editExpenseOnScreen(pages[1], 'Fuel', '900');
    await expect(getVisibleText(pages[0], 'You get back₹486.66')).toBeVisible();
    for (const page of pages) await expect(getVisibleText(page, 'Waiting to sync')).toHaveCount(2);

    await goOnline(pages[firstIndex]);
    await goOnline(pages[1 - firstIndex]);
    for (const page of pages) {
      await expect(getVisibleText(page, 'Ride total₹2,020')).toBeVisible();
      await expect(getButton(page, /^Fuel.*Edited by.*₹900/)).toBeVisible();
      await page.getByRole('tab', { name: 'Settle up' }).click();
      await expect(getVisibleText(page, /^Chitra owes \w+₹(356\.66|316\.67)$/)).toHaveCount(2);
    }
    await expect(pages[0].getByRole('listitem')).toHaveText([
      'You+₹356.66',
      'Bala+₹316.67',
      'Chitra−₹673.33',
    ]);
    await expect(pages[1].getByRole('listitem')).toHaveText([
      'You+₹316.67',
      'Asha+₹356.66',
      'Chitra−₹673.33',
    ]);
  });
}

test('a cold start offline shows what was never opened, and queued expenses survive it', async ({
  server,
  openApp,
}) => {
  const { rideId, riders } = await createExpenseRide(server, 2);
  const [asha] = riders;
  await createTestClub(asha, { name: 'Kaapi Riders' });
  await addTestExpense(rideId, asha, 30_000);
  const contacts = await addTestContacts(asha);
  const page = await openApp(asha);
  await waitForCache(page, 'listClubMilestones');
  const unblockApi = await blockApi(page);
  await page.reload();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Emergency contacts').click();
  for (const { name, phone } of contacts) {
    await expect(getButton(page, name)).toContainText(formatPhone(phone));
  }
  await page.goBack();
  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, 'Kaapi Riders').first().click();
  await page.getByRole('tab', { name: 'Members' }).click();
  await expect(getVisibleText(page, 'Asha Kamath')).toBeVisible();
  await page.goBack();
  await getButton(page, 'Mysuru breakfast run').first().click();
  await getButton(page, /^Expenses You get back ₹150/).click();
  await page.getByRole('tab', { name: 'Settle up' }).click();
  await getButton(page, 'Mark paid').click();
  await expect(getVisibleText(page, /^Can’t reach Ghatline/)).toBeVisible();
  await page.getByRole('tab', { name: 'Expenses' }).click();
  await addExpenseOnScreen(page, 'Chai', '80');
  await getButton(page, /^Fuel/).click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog', { name: 'Delete this expense?' }), 'Delete').click();

  await page.reload();
  await expect(getVisibleText(page, 'Waiting to sync')).toHaveCount(2);
  await expect(getVisibleText(page, 'Ride total₹80')).toBeVisible();
  await unblockApi();
  await page.reload();
  await expect.poll(async () => (await asha.api.getRide({ rideId })).expenseTotalMinor).toBe(8000);
});

async function openOfflineTabs(server, openApp, secondTabScript = () => undefined) {
  const { rideId, riders } = await createExpenseRide(server, 1);
  const [asha] = riders;
  const path = `/ride/${rideId}/expenses`;
  const firstTab = await openApp(asha, path);
  await expect(getVisibleText(firstTab, 'Ride total')).toBeVisible();
  const secondTab = await firstTab.context().newPage();
  await secondTab.addInitScript(secondTabScript);
  await goToRoute(secondTab, path);
  await goOffline(secondTab);
  const getTotalMinor = async () => (await asha.api.getRide({ rideId })).expenseTotalMinor;
  return { firstTab, secondTab, getTotalMinor };
}

test('two offline tabs show each other’s queued expenses', async ({ server, openApp }) => {
  const { firstTab, secondTab, getTotalMinor } = await openOfflineTabs(server, openApp);
  await addExpenseOnScreen(secondTab, 'Chai', '80');
  await secondTab.close();
  await addExpenseOnScreen(firstTab, 'Fuel', '500');
  await expect(getVisibleText(firstTab, 'Waiting to sync')).toHaveCount(2);
  await goOnline(firstTab);
  expect(await getTotalMinor()).toBe(58_000);
});

test('a tab that saves before it learns of another tab’s expense keeps both', async ({
  server,
  openApp,
}) => {
  const { firstTab, secondTab, getTotalMinor } = await openOfflineTabs(server, openApp, () =>
    addEventListener('storage', (event) => event.stopImmediatePropagation()),
  );
  await addExpenseOnScreen(firstTab, 'Chai', '80');
  await addExpenseOnScreen(secondTab, 'Fuel', '500');
  await secondTab.close();
  await expect(getVisibleText(firstTab, 'Ride total₹580')).toBeVisible();
  await goOnline(firstTab);
  expect(await getTotalMinor()).toBe(58_000);
});

test('a queue that release 1.0.0 stored is sent whole, and then deleted', async ({
  server,
  openApp,
}) => {
  const { rideId, riders } = await createExpenseRide(server, 1);
  const [asha] = riders;
  const { entries, settlements, ...header } = await asha.api.getLedger({ rideId });
  const time = '2026-01-01T00:00:00.000Z';
  const writes = [8000, 50_000].map((amountMinor) => ({
    status: 'waiting',
    isDelete: false,
    entry: {
      id: randomUUID(),
      description: 'Fuel',
      amountMinor,
      payerId: asha.id,
      authorId: asha.id,
      editorId: asha.id,
      createdAt: time,
      updatedAt: time,
      participantRanges: header.riders.map((rider) => [
        rider.participantNumber,
        rider.participantNumber,
      ]),
      customSharesMinor: null,
    },
  }));
  const page = await openApp(asha);
  await page.evaluate(
    (text) => localStorage.setItem('ghatline.expenseWrites', text),
    JSON.stringify({ state: { queues: [{ header, writes }] }, version: 0 }),
  );
  await page.reload();
  await expect
    .poll(async () => (await asha.api.getRide({ rideId })).expenseTotalMinor)
    .toBe(58_000);
  expect(await page.evaluate(() => localStorage.getItem('ghatline.expenseWrites'))).toBeNull();
});

test('a queued expense survives a session that the server ends', async ({ server, openApp }) => {
  const { rideId, riders } = await createExpenseRide(server, 1);
  const [asha] = riders;
  const page = await openApp(asha, `/ride/${rideId}/expenses`);
  await goOffline(page);
  await addExpenseOnScreen(page, 'Chai', '80');
  await asha.api.signOut({});
  await page.context().setOffline(false);

  const saveResponse = page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.ok(),
  );
  await signIn(page, server, asha.phone);
  expect(await (await saveResponse).json()).toMatchObject({ rideId, amountMinor: 8000 });
});

test('a ride joined on another screen is on Home offline, with its thumbnail', async ({
  server,
  openApp,
}) => {
  const { rideId } = await createExpenseRide(server, 1);
  const rider = await server.createTestUser();
  const page = await openApp(rider, '/clubs');
  await waitForCache(page, 'listOwnBalances');
  const thumbnailUrls = new Set();
  page.on('requestfinished', (request) => {
    if (request.url().includes('/thumbnails/')) thumbnailUrls.add(request.url());
  });
  await rider.api.joinRide({ rideId });
  await waitForCache(page, 'getRideRoute');
  await expect.poll(() => thumbnailUrls.size).toBe(4);

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Home' }).click();
  const thumbnail = page.locator('img[src*="/thumbnails/"]').first();
  await expect.poll(() => thumbnail.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});
