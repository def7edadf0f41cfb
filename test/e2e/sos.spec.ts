import sql from 'sql-template-tag';
import { createTestClub } from '../support/clubs';
import { listNotificationsOfKind } from '../support/notifications';
import { MYSURU } from '../support/rides';
import {
  createSosScenario,
  extractLiveLink,
  listSmsTexts,
  markRoadsideEligible,
  SOS_POSITION,
} from '../support/sos';
import { waitUntil } from '../support/waitUntil';
import { expectAccessible } from './support/accessibility';
import { getButton, getVisibleText, goToRoute } from './support/app';
import { expect, test } from './support/fixtures';
import { createLocationOptions, moveTo } from './support/location';

const READ_NOTIFICATION = { readAt: expect.any(String) };

const getHeading = (page, name) => page.getByRole('heading', { name });

/** Holds with a finger that slides off the button. */
async function holdUntilHeading(page, buttonName, headingName) {
  const { x, y } = await getButton(page, buttonName).boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [{ x: x + 60, y: y + 20 }]);
  await dispatchTouch('touchMove', [{ x: x + 80, y: y - 20 }]);
  await expect(getHeading(page, headingName)).toBeVisible({ timeout: 25_000 });
  await dispatchTouch('touchEnd', []);
}

/** Returns the decoded `sms:` links that the page opens from now on. */
async function recordComposerLinks(page) {
  const links = [];
  await page.exposeFunction('recordLink', (link) => links.push(decodeURIComponent(link)));
  await page.evaluate('window.open = (link) => void recordLink(link); null');
  return links;
}

test('acceptance check 7: holding SOS alerts the contacts and the group, until the rider is safe', async ({
  server,
  openApp,
}) => {
  const { sender, rider, contacts } = await createSosScenario(server);
  const page = await openApp(sender, '/', {
    ...createLocationOptions(SOS_POSITION),
    hasTouch: true,
  });
  const riderPage = await openApp(
    rider,
    '/notifications',
    createLocationOptions({ ...SOS_POSITION, lat: 12.99 }),
  );

  await holdUntilHeading(page, /^SOS/, 'Sending SOS');
  await expect(getHeading(page, 'Sending SOS')).toBeHidden();
  expect((await sender.api.listSosAlerts({})).items).toEqual([]);

  await holdUntilHeading(page, /^SOS/, 'SOS sent');
  await expect(getVisibleText(page, 'SMS sent')).toHaveCount(2);
  expect(server.pushSender.messages).toContainEqual(
    expect.objectContaining({ title: 'SOS: Meera Hegde needs help', priority: 'high' }),
  );
  await expect(getHeading(riderPage, 'Meera Hegde needs help')).toBeVisible();
  await expect(getVisibleText(riderPage, '2 km away')).toBeVisible();
  await expectAccessible(riderPage);
  await getButton(riderPage, 'I’m on my way').click();
  await expect
    .poll(() => listNotificationsOfKind(rider, 'sos_alert'))
    .toMatchObject([READ_NOTIFICATION]);

  await page.reload();
  await expect(getVisibleText(page, 'On the way')).toBeVisible();
  await expectAccessible(page);
  await moveTo(page, { ...SOS_POSITION, lat: 12.981 });
  await page.reload();
  await expect(getVisibleText(riderPage, '1 km away')).toBeVisible();

  await getButton(page, 'I’m safe').click();
  await expect(getHeading(riderPage, 'Meera Hegde is safe')).toBeVisible();
  await expect
    .poll(() => listNotificationsOfKind(rider, 'sos_ended'))
    .toMatchObject([READ_NOTIFICATION]);
  await waitUntil(() => listSmsTexts(server.smsSender, contacts[0])[1]?.includes('is safe'));
});

test('acceptance check 8: with no network the composer opens with the location, and the alert follows', async ({
  server,
  openApp,
}) => {
  const { sender, lead, ride, contacts } = await createSosScenario(server);
  await lead.api.updateParticipation({ rideId: ride.id, phoneVisibility: 'all' });
  const page = await openApp(sender, '/sos', createLocationOptions(SOS_POSITION));
  await expect(getVisibleText(page, 'Nikhil Hegde')).toBeVisible();
  await expectAccessible(page);
  const links = await recordComposerLinks(page);
  await page.context().setOffline(true);

  // One activation, as by a screen reader, starts the countdown.
  await getButton(page, 'Hold to send SOS').dispatchEvent('click');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Hold to send SOS').dispatchEvent('click');
  await expect(getHeading(page, 'Not sent yet')).toBeVisible({ timeout: 25_000 });
  const link = await waitUntil(() => links[0]);
  expect(link).toContain(`sms:${contacts[0].phone},${contacts[1].phone}?body=SOS: Meera Hegde`);
  expect(link).toMatch(/12\.97160, 77\.59460 at .* \(just now\): https:\S+12\.97160,77\.59460$/);

  for (const { name } of [contacts[1], lead]) await getButton(page, `Text ${name}`).click();
  await expect
    .poll(() => links.slice(1).map((smsLink) => smsLink.split('?')[0]))
    .toEqual([`sms:${contacts[1].phone}`, `sms:${lead.phone}`]);

  await page.context().setOffline(false);
  await expect(getHeading(page, 'SOS sent')).toBeVisible();
});

test('an alert without recipients says so, and offers the composer', async ({
  server,
  openApp,
}) => {
  const sender = await server.createTestUser();
  await sender.api.sendSosAlert(SOS_POSITION);
  const page = await openApp(sender, '/sos', createLocationOptions(SOS_POSITION));
  await expect(getHeading(page, 'No one alerted')).toBeVisible();
  const links = await recordComposerLinks(page);
  await getButton(page, 'Open SMS').click();
  await expect.poll(() => links[0]).toContain('12.97160, 77.59460');
});

test('the live link reads without JavaScript, then follows the rider until they are safe', async ({
  server,
  browser,
}) => {
  const { sender, contacts } = await createSosScenario(server);
  const { id: alertId } = await sender.api.sendSosAlert(SOS_POSITION);
  const link = extractLiveLink(
    await waitUntil(() => listSmsTexts(server.smsSender, contacts[0])[0]),
  );

  const plainPage = await browser.newPage({ javaScriptEnabled: false });
  await plainPage.goto(link);
  await expect(getHeading(plainPage, 'Meera Hegde needs help')).toBeVisible();
  await expect(plainPage.getByRole('link', { name: 'Open in maps' })).toHaveAttribute(
    'href',
    /12\.97160,77\.59460/,
  );
  await plainPage.close();

  const page = await browser.newPage();
  await page.goto(link);
  await expect(page.locator('.marker')).toBeVisible();
  await sender.api.updateSosLocation({ alertId, ...MYSURU });
  await expect(page.getByText('Mysuru')).toBeVisible();
  await expect(page.locator('.marker')).toBeInViewport();
  await sender.api.resolveSosAlert({ alertId });
  await expect(getHeading(page, 'Meera Hegde is safe')).toBeVisible();
  await page.close();
});

test('Home leads a rider without contacts to add, edit and delete one', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser();
  const page = await openApp(rider);
  await getButton(page, 'No emergency contacts yet').click();
  await getButton(page, 'Add contact').click();
  await page.getByLabel('Name', { exact: true }).fill('Lakshmi');
  await page.getByLabel('Mobile number').fill(rider.phone);
  await getButton(page, 'Save contact').click();
  await expect(page.getByText('That’s your own number')).toBeVisible();
  await page.getByLabel('Mobile number').fill('098450 23456');
  await getButton(page, 'Save contact').click();

  await getButton(page, '+91 98450 23456').click();
  await page.getByLabel('Name', { exact: true }).fill('Amma');
  await getButton(page, 'Save contact').click();
  await getButton(page, 'Amma').click();
  await getButton(page, 'Delete contact').click();
  await getButton(page, /^Delete$/).click();
  await expect(getHeading(page, 'No contacts yet')).toBeVisible();
});

test('acceptance check 10: only the eligible club shows the roadside card, which takes a request', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser();
  const otherClub = await createTestClub(rider, { name: 'Deccan Dawn Riders' });
  const eligibleClub = await createTestClub(rider);
  await markRoadsideEligible(server, eligibleClub.id);

  const page = await openApp(rider, `/club/${otherClub.id}`, createLocationOptions(SOS_POSITION));
  await expect(getHeading(page, otherClub.name)).toBeVisible();
  await expect(page.getByText('Roadside assistance')).toHaveCount(0);

  await goToRoute(page, `/club/${eligibleClub.id}`);
  await getButton(page, 'Roadside assistance').click();
  await expect(getButton(page, 'Call 1033')).toBeVisible();
  await getButton(page, 'Request help').click();
  await page.getByRole('radio', { name: 'Puncture' }).click();
  await getButton(page, /^Location: Near/).click();
  await getButton(page, 'Use my location').click();
  await expect(getHeading(page, 'Your location')).toBeHidden();
  await getButton(page, 'Send request').click();
  await expect(getVisibleText(page, /^Open$/)).toBeVisible();
  await server.db.executeStatement(sql`UPDATE roadside_requests SET status = 'assigned'`);
  await expectAccessible(page);
  await expect(getVisibleText(page, 'Assigned')).toBeVisible();
});
