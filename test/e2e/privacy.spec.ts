import { createLiveTestRide, sendTestPings } from '../support/tracking';
import { expectAccessible } from './support/accessibility';
import { blockApi, getButton, getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const isPatchRequest = (request) => request.method() === 'PATCH';

test('the privacy settings hide a rider in an active ride and make their profile public', async ({
  server,
  openApp,
}) => {
  const {
    rideId,
    riders: [lead, rider],
  } = await createLiveTestRide(server, 2);
  await sendTestPings(rider, rideId, 1);
  const leadSocket = await server.openSocket(lead);
  const page = await openApp(rider, '/profile');
  await getButton(page, 'Privacy').click();

  const sharingSwitch = page.getByRole('switch', { name: 'Share my location on rides' });
  await sharingSwitch.click();
  expect((await leadSocket.waitForMessage('sharing_off')).userId).toBe(rider.id);
  await expect(sharingSwitch).not.toBeChecked();

  await page.getByRole('radio', { name: 'Everyone' }).click();
  await expect(getVisibleText(page, 'Profile visibility saved')).toBeVisible();
  expect((await lead.api.getRiderProfile({ userId: rider.id })).name).toBe(rider.name);
  await expectAccessible(page);

  await blockApi(page);
  const failedRequest = page.waitForEvent('requestfailed', isPatchRequest);
  await page.getByRole('radio', { name: 'Only me' }).click();
  await failedRequest;
  await expect(page.getByRole('radio', { name: 'Everyone' })).toBeChecked();

  await getButton(page, 'Who sees what').click();
  await expect(page.getByRole('heading', { name: 'Your phone number' })).toBeVisible();
});

test('location sharing turns off without a network, and the server follows later', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser({ locationSharing: true });
  const page = await openApp(rider, '/privacy');
  const sharingSwitch = page.getByRole('switch', { name: 'Share my location on rides' });
  await expect(sharingSwitch).toBeChecked();
  const unblockApi = await blockApi(page);
  const failedRequest = page.waitForEvent('requestfailed', isPatchRequest);
  await sharingSwitch.click();
  await failedRequest;
  await expect(sharingSwitch).not.toBeChecked();

  await unblockApi();
  await page.reload();
  await expect.poll(() => rider.api.getCurrentUser({})).toMatchObject({ locationSharing: false });
  await expect(sharingSwitch).not.toBeChecked();
});

test('a rider deletes their account, and the same number starts an empty one', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser();
  const page = await openApp(rider, '/privacy');
  await getButton(page, 'Request data deletion').click();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete');
  await getButton(page, 'Delete my account').click();
  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect(getVisibleText(page, 'Your account is deleted')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(rider.phone);

  await signIn(page, server, rider.phone);
  await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue('');
});
