import { HOUR_MS } from '@ghatline/domain/common/time';
import { createSocketPushSender } from '@ghatline/server/adapters/websocket/pushSender';
import { BENGALURU, createTestRide, joinTestRide } from '../support/rides';
import { createLiveTestRide, createPing } from '../support/tracking';
import { getButton, goToRoute } from './support/app';
import { expect, test } from './support/fixtures';
import { createLocationOptions, moveTo } from './support/location';

test('a rider who checked in is tracked from the start, also after reopening the app', async ({
  server,
  openApp,
}) => {
  const lead = await server.createTestUser();
  const rider = await server.createTestUser({ locationSharing: true });
  const { id: rideId } = await createTestRide(lead);
  await joinTestRide({ id: rideId }, [rider]);
  const socket = await server.openSocket(lead);
  const waitForLatitude = (expectedLat) =>
    socket.waitForMessage('ping', ({ positions }) => positions[0][1] === expectedLat);

  const geolocation = { latitude: BENGALURU.lat, longitude: BENGALURU.lng };
  const page = await openApp(rider, `/ride/${rideId}`, {
    permissions: ['geolocation'],
    geolocation,
  });
  await page.getByRole('button', { name: 'I’m here' }).click();
  await lead.api.startRide({ rideId });
  await waitForLatitude(BENGALURU.lat);

  await page.reload();
  await page.context().setGeolocation({ ...geolocation, latitude: 12.973 });
  await waitForLatitude(12.973);
});

test('signing out mid-ride warns without a signal, and otherwise saves the distance', async ({
  server,
  openApp,
}) => {
  const { rideId, riders } = await createLiveTestRide(server, 2);
  const [lead, rider] = riders;
  await rider.api.setSharing({ rideId, sharing: false });
  server.timeSource.advanceTime(HOUR_MS);
  const page = await openApp(rider, `/ride/${rideId}`, createLocationOptions(BENGALURU));
  const getOdometer = () =>
    page.evaluate(
      () => JSON.parse(localStorage['ghatline.tracker'] ?? '{}').state?.trackedRide?.odometer,
    );
  await getButton(page, 'I’m here').click();
  await expect.poll(getOdometer).toMatchObject({ anchor: { lat: BENGALURU.lat } });
  await goToRoute(page, '/profile');
  // A step that follows the previous fix too soon is a jump, and does not count.
  let northKm = 0;
  await expect(async () => {
    await moveTo(page, createPing(rideId, (northKm += 0.035)));
    expect((await getOdometer()).distanceKm).toBeGreaterThan(0);
  }).toPass({ intervals: [1000] });

  const dialog = page.getByRole('dialog');
  await getButton(page, 'Sign out').click();
  await page.context().setOffline(true);
  await getButton(dialog, 'Sign out').click();
  await expect(dialog).toContainText('Sign out and lose distance?');
  await getButton(dialog, 'Cancel').click();
  await expect(dialog).toBeHidden();

  await page.context().setOffline(false);
  await getButton(page, 'Sign out').click();
  await getButton(dialog, 'Sign out').click();
  await expect(getButton(page, 'Send code')).toBeVisible();
  expect((await lead.api.getRide({ rideId })).participants[1].distanceKm).toBeGreaterThan(0);
});

test('a push appears as a toast that opens its path', async ({ server, openApp }) => {
  const rider = await server.createTestUser();
  const page = await openApp(rider, '/profile');
  const pushSender = createSocketPushSender(server.dependencies.database);
  const message = {
    title: 'You’re in Kaapi & Corners',
    body: '',
    priority: 'normal',
    path: '/notifications',
  };

  // The page gives no sign that its socket is ready, and an earlier push does not reach it.
  await expect(async () => {
    await pushSender.send([rider.id], message);
    await expect(page.getByText(message.title)).toBeVisible({ timeout: 2000 });
  }).toPass();
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await expect(page).toHaveURL(/\/notifications$/);
});
