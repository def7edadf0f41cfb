import { createSocketPushSender } from '@ghatline/server/adapters/websocket/pushSender';
import { BENGALURU, createTestRide, joinTestRide } from '../support/rides';
import { expect, test } from './support/fixtures';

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
