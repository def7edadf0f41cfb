import { connectTestLocker } from '../support/documents';
import { expectAccessible } from './support/accessibility';
import { getButton, getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';

test('acceptance check 11: the device asks for authentication before showing the licence', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createTestUser(), '/documents');
  const image = page.getByRole('img', { name: 'Driving licence, page 1 of 2' });
  const prompt = page.getByRole('dialog', { name: 'Device authentication' });
  await getButton(page, 'Connect locker').click();
  await expect(getButton(page, /^View /)).toHaveCount(3);
  await expect(page).toHaveURL(/\/documents$/);
  await expectAccessible(page);

  await getButton(page, 'View Driving licence').click();
  await getButton(prompt, 'Cancel').click();
  await getButton(page, 'View Driving licence').click();
  await expect(prompt).toBeVisible();
  expect(server.logLines.join()).not.toContain('getDocumentPages');
  await getButton(prompt, 'Authenticate').click();
  await expect(image).toBeVisible();
  await expectAccessible(page);
  const { width } = await image.boundingBox();
  await getButton(page, 'Zoom in').click();
  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * width);

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(image).toBeHidden();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('data:image');
  await getButton(page, 'View Driving licence').click();
  await expect(prompt).toBeVisible();
  await expect(image).toBeHidden();
});

test('a refused connection offers Reconnect, and the rider can disconnect', async ({
  server,
  openApp,
}) => {
  const { lockerClient } = server;
  const rider = await server.createTestUser();
  await connectTestLocker(rider);
  const page = await openApp(rider, '/documents');
  await getButton(page, 'View Insurance').click();
  await lockerClient.revokeToken(lockerClient.issuedTokens[0]);
  await getButton(page, 'Authenticate').click();
  await getButton(page, 'Reconnect').click();
  await expect(getVisibleText(page, 'Locker connected')).toBeVisible();

  await getButton(page, 'Locker options').click();
  await getButton(page, 'Disconnect locker').click();
  await getButton(page, /^Disconnect$/).click();
  await expect(getButton(page, /^Connect locker/)).toBeVisible();
});

test('a connection link from another rider is refused', async ({ server, openApp }) => {
  const sender = await server.createTestUser();
  const page = await openApp(await server.createTestUser(), '/documents');
  await page.goto((await sender.api.startLockerConnection({})).authorizationUrl);
  await expect(getVisibleText(page, 'was made for another account')).toBeVisible();
  await expect(getButton(page, 'Connect locker')).toBeVisible();
  expect(await sender.api.getLockerConnection({})).toEqual({ status: 'disconnected' });
});

test.describe('without locker credentials', () => {
  test.use({ serverOptions: { lockerClient: undefined } });

  test('Documents says that the locker is unavailable', async ({ server, openApp }) => {
    const page = await openApp(await server.createTestUser(), '/documents');
    await expect(getVisibleText(page, 'The locker is unavailable')).toBeVisible();
  });
});
