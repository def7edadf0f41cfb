import { formatDay } from '@ghatline/domain/common/format';
import {
  DAY_MS,
  getElapsedMs,
  MINUTE_MS,
  toIndiaTime,
  WEEK_MS,
} from '@ghatline/domain/common/time';
import { formatRouteDistance } from '@ghatline/domain/maps/routeFormat';
import { MAX_GPX_BYTES } from '@ghatline/domain/maps/routeSchemas';
import { createTestClub } from '../support/clubs';
import { BENGALURU, createTestRide, getTimeFromNow, MYSURU } from '../support/rides';
import { expectAccessible } from './support/accessibility';
import { getButton, getVisibleText, goToRoute } from './support/app';
import { expect, test } from './support/fixtures';
import { waitForMap } from './support/map';
import { choosePlace } from './support/places';
import { chooseRouteEnds } from './support/rideForm';
import { countTaps } from './support/taps';

const RIDE_URL_PATTERN = /\/ride\/([\da-f-]{36})$/;

/** Waits for the detail screen, and reads its ride from the server. */
async function getOpenedRide(page, rider) {
  await expect(page).toHaveURL(RIDE_URL_PATTERN);
  return rider.api.getRide({ rideId: RIDE_URL_PATTERN.exec(page.url())[1] });
}

test('acceptance check 2: a ride with 2 waypoints is planned and shows its route', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser();
  const page = await openApp(rider, '/');
  await getButton(page, 'Create ride').click();
  await chooseRouteEnds(page, 'Bengaluru', 'Mysuru');
  await expect(page.getByLabel('Title')).toHaveValue('Ride to Mysuru');
  await expect(page.getByText(/^about 1\d[05] km · \d h/)).toBeVisible();
  await page.getByRole('radio', { name: 'Now' }).click();
  await getButton(page, /^More options/).click();
  await expectAccessible(page);
  await getButton(page, 'Save ride').click();

  const ride = await getOpenedRide(page, rider);
  expect(ride).toMatchObject({ state: 'planned', visibility: 'private' });
  expect(ride.plannedKm).toBeGreaterThan(0);
  expect(Math.abs(getElapsedMs(ride.startAt, Date.now()))).toBeLessThan(MINUTE_MS);
  await expect(getVisibleText(page, /^Planned$/)).toBeVisible();
  await expect(getVisibleText(page, formatRouteDistance(ride)).first()).toBeVisible();
  await waitForMap(page);
  await expect(page.getByLabel('Map of the route from Bengaluru to Mysuru')).toBeVisible();
});

test('a club ride on a chosen day takes 6 taps, and Ride again 3', async ({ server, openApp }) => {
  const admin = await server.createTestUser();
  const club = await createTestClub(admin);
  const page = await openApp(admin, `/club/${club.id}`);
  const dayChip = page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').last();
  let expectedDay;

  const createTapCount = await countTaps(page, async () => {
    await getButton(page, 'Create ride').click();
    await chooseRouteEnds(page, 'Bengaluru', 'Mysuru');
    expectedDay = (await dayChip.textContent()).replaceAll('\u00a0', ' ');
    await dayChip.click();
    await getButton(page, 'Save ride').click();
  });
  expect(createTapCount).toBeLessThanOrEqual(6);
  const ride = await getOpenedRide(page, admin);
  expect(ride).toMatchObject({ clubId: club.id, visibility: 'club' });
  expect(formatDay(ride.startAt)).toBe(expectedDay);

  const copyTapCount = await countTaps(page, async () => {
    await getButton(page, 'Ride options').click();
    await getButton(page, /^Ride again/).click();
    await expect(page.getByRole('heading', { name: 'Ride again' })).toBeVisible();
    await getButton(page, 'Save ride').click();
  });
  expect(copyTapCount).toBeLessThanOrEqual(3);
  const copy = await getOpenedRide(page, admin);
  expect(copy).toMatchObject({ title: ride.title, clubId: club.id, waypoints: ride.waypoints });
  expect(getElapsedMs(ride.startAt, copy.startAt)).toBe(WEEK_MS);
});

test('points are added, renamed and reordered, through a failed route request and a reload', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser();
  const ride = await createTestRide(rider);
  const page = await openApp(rider, `/ride/${ride.id}/edit`);
  const oneWayDistance = page.getByText(formatRouteDistance(ride));
  await expect(oneWayDistance).toBeVisible();

  await page.route('**/routes', (route) => route.fulfill({ status: 503 }));
  await getButton(page, 'Return to start').click();
  await expect(page.getByText('Couldn’t update the route')).toBeVisible();
  await expect(oneWayDistance).toBeVisible();
  await page.unroute('**/routes');
  await getButton(page, /Retry$/).click();
  await expect(oneWayDistance).toBeHidden();

  await getButton(page, 'Add stop').click();
  await choosePlace(page, 'Mandya');
  await getButton(page, 'Stop 2: Mandya').click();
  await getButton(page, 'Move up').click();
  await getButton(page, 'Stop 1: Mandya').click();
  await getButton(page, 'Rename').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Name' }).fill('Breakfast');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('button', { name: 'Stop 1: Breakfast' })).toBeVisible();

  await page.reload();
  await expect(page.getByText('This is your unsaved draft')).toBeVisible();
  await getButton(page, 'Save ride').click();
  const { waypoints } = await getOpenedRide(page, rider);
  expect(waypoints.map(({ label }) => label)).toEqual([
    'Bengaluru',
    'Breakfast',
    'Mysuru',
    'Bengaluru',
  ]);
});

test('bad input gets a message beside its field, and the form is kept', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createTestUser(), '/ride/new');
  const messages = page.getByRole('alert');
  await page.getByLabel('Title').fill('Coast run');
  await page.getByLabel('Pick a date').fill('2020-01-05');
  await getButton(page, /^More options/).click();
  await page.getByLabel('Pick a meeting time').fill('07:00');
  await page.getByRole('textbox', { name: 'Capacity' }).fill('101');
  await getButton(page, 'Save ride').click();
  await expect(messages).toHaveText([
    'Choose a start and an end point',
    'That time has passed. Choose a later one.',
    'Meet before the ride starts',
    'Enter a number from 1 to 100',
  ]);
  await expect(messages.first()).toBeInViewport();

  await chooseRouteEnds(page, 'Bengaluru', '13.0, 73.9');
  await expect(messages.first()).toHaveText('This point is in the sea. Move it onto land.');
  await expect(page.getByLabel('Title')).toHaveValue('Coast run');
});

test('a weekly series is created, and an edit of later rides sends only what changed', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser();
  const sourceRide = await createTestRide(await server.createTestUser());
  const page = await openApp(rider, `/ride/new?copyFrom=${sourceRide.id}`, {
    timezoneId: 'America/New_York',
  });
  const day = toIndiaTime(getTimeFromNow(20 * DAY_MS)).format('YYYY-MM-DD');
  await page.getByLabel('Pick a date').fill(day);
  await page.getByLabel('Pick a start time').fill('05:00');
  await getButton(page, /^More options/).click();
  await page.getByRole('radio', { name: '4:30 am' }).click();
  await page.getByRole('textbox', { name: 'Capacity' }).fill('22');
  await page.getByRole('switch', { name: 'Approve each rider' }).press('Space');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await getButton(page, 'Decrease Rides').click();
  await getButton(page, 'Save 3 rides').click();
  expect(await getOpenedRide(page, rider)).toMatchObject({
    startAt: new Date(`${day}T05:00+05:30`).toISOString(),
    meetAt: new Date(`${day}T04:30+05:30`).toISOString(),
    capacity: 22,
    requiresApproval: true,
  });

  const rideId = (await rider.api.listRides({})).items[1].id;
  await goToRoute(page, `/ride/${rideId}/edit`);
  await page.getByRole('radio', { name: '6:00 am' }).click();
  await getButton(page, 'Save ride').click();
  const request = page.waitForRequest((candidate) => candidate.method() === 'PATCH');
  await getButton(page, 'This and later ones').click();
  expect(Object.keys((await request).postDataJSON()).sort()).toEqual(['scope', 'startAt']);
  await getOpenedRide(page, rider);
  const { items } = await rider.api.listRides({});
  expect(items.map(({ meetAt }) => toIndiaTime(meetAt).format('H:mm'))).toEqual([
    '4:30',
    '5:30',
    '5:30',
  ]);
});

test('a ride keeps the line of its GPX file, and a bad file names its fault', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser();
  const page = await openApp(rider, '/ride/new');
  async function importFile(content) {
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Import GPX').click();
    await (
      await fileChooser
    ).setFiles({
      name: 'route.gpx',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }

  await importFile('name,phone');
  await expect(page.getByRole('alert')).toContainText('That isn’t a GPX file');
  await importFile(' '.repeat(MAX_GPX_BYTES + 1));
  await expect(page.getByRole('alert')).toContainText('The limit is 10 MB');

  const points = [BENGALURU, { lat: 12.55, lng: 77.42 }, MYSURU].map(
    ({ lat, lng }) => `<trkpt lat="${lat}" lon="${lng}"/>`,
  );
  const gpx = `<gpx version="1.1"><trk><name>Kanakapura back road</name><trkseg>${points.join('')}</trkseg></trk></gpx>`;
  const expectedRoute = await rider.api.importGpx({ file: Buffer.from(gpx) });
  const { routePolyline, plannedKm } = expectedRoute;
  await importFile(gpx);
  await expect(page.getByText(formatRouteDistance(expectedRoute))).toBeVisible();
  await getButton(page, 'Return to start').click();
  await expect(page.getByText('no longer follows your GPX file')).toBeVisible();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Save ride').click();
  expect(await getOpenedRide(page, rider)).toMatchObject({
    title: 'Kanakapura back road',
    routeSource: 'gpx',
    routePolyline,
    plannedKm,
  });
});

test('both ends are chosen by a tap on the map', async ({ server, openApp }) => {
  const rider = await server.createTestUser({ cityLat: BENGALURU.lat, cityLng: BENGALURU.lng });
  const page = await openApp(rider, '/ride/new');
  await getButton(page, 'Tap the map to choose').click();
  for (const [heading, y] of [
    ['Choose the start', 300],
    ['Choose the end', 100],
  ]) {
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await (await waitForMap(page)).click({ position: { x: 190, y } });
    await getButton(page, 'Use this point').click();
  }
  await expect(page.getByText(/^about \d+ km/)).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue(/^Ride to /);
});

test('a ride with 25 points says why it takes no more', async ({ server, openApp }) => {
  const rider = await server.createTestUser();
  const waypoints = Array.from({ length: 25 }, (_, index) => ({
    ...BENGALURU,
    lat: BENGALURU.lat + index / 100,
  }));
  const ride = await createTestRide(rider, { waypoints });
  const page = await openApp(rider, `/ride/${ride.id}/edit`);

  await expect(page.getByText('A ride can have at most 25 points')).toBeVisible();
  await expect(getButton(page, 'Add stop')).toBeHidden();
  await getButton(page, 'Remove stop 23').click();
  await expect(getButton(page, 'Add stop')).toBeVisible();
});

test('an edit after a lost response reaches the one ride that was created', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser();
  const sourceRide = await createTestRide(await server.createTestUser());
  const page = await openApp(rider, `/ride/new?copyFrom=${sourceRide.id}`);
  await page.route(
    '**/rides',
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 504 });
    },
    { times: 1 },
  );

  const lostResponse = page.waitForResponse((response) => response.status() === 504);
  await getButton(page, 'Save ride').click();
  await lostResponse;
  await page.getByLabel('Title').fill('Mysuru lunch run');
  await getButton(page, 'Save ride').click();

  await getOpenedRide(page, rider);
  const { items } = await rider.api.listRides({});
  expect(items.map(({ title }) => title)).toEqual(['Mysuru lunch run']);
});
