import { MINUTE_MS } from '@ghatline/domain/common/time';
import {
  calculateCumulativeKm,
  decodePolyline,
  interpolateCoordinate,
} from '@ghatline/domain/maps/polyline';
import { getButton } from '../e2e/support/app';
import { createLocationOptions, moveTo } from '../e2e/support/location';
import { BENGALURU, createActiveTestRide, createTestRide, MANDYA, MYSURU } from '../support/rides';
import { defineScene, defineScreen } from './support/scenes';
import { getRidePath } from './support/steps';

const LEAD_KM = 44;
const FIRST_NAMES = ['Anil', 'Bhavana', 'Chetan', 'Deepa', 'Imran', 'Leela', 'Venkataramanan'];
const LAST_NAMES = ['Rao', 'Shetty', 'Gowda', 'Nair', 'Pinto'];

function findPointAt({ routePolyline }, alongKm) {
  const points = decodePolyline(routePolyline);
  const cumulativeKm = calculateCumulativeKm(points);
  const index = cumulativeKm.findLastIndex((km) => km <= alongKm);
  const [fromKm, toKm] = cumulativeKm.slice(index);
  return interpolateCoordinate(
    points[index],
    points[index + 1],
    (alongKm - fromKm) / (toKm - fromKm),
  );
}

function createCrowd(riderCount, gapKm, spacingKm) {
  return Array.from({ length: riderCount }, (_, index) => ({
    name: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
    gapKm: gapKm + index * spacingKm,
  }));
}

const GROUP = [
  { name: 'Farhan Ali', gapKm: 0.3 },
  ...createCrowd(17, 0.62, 0.002),
  { name: 'Divya Menon', gapKm: 1.9, ageMinutes: 2 },
  { name: 'Rohan D’Souza', gapKm: 2.6, ageMinutes: 6 },
  { name: 'Kiran Shetty', gapKm: 1.2, role: 'sweep' },
  { name: 'Nisha Kamath' },
];

const PAIR = GROUP.slice(0, 1);

/** A ride that the scene's rider leads. Each of `riders` is `gapKm` behind, or has no position. */
function getLivePath(riders) {
  return async ({ server, api }) => {
    await api.updateProfile({ locationSharing: true });
    const users = await Promise.all(
      riders.map(({ name }) => server.createTestUser({ name, locationSharing: true })),
    );
    const { id: rideId } = await createActiveTestRide({ api }, users, {
      waypoints: [BENGALURU, MANDYA, MYSURU],
    });
    const route = await api.getRideRoute({ rideId });
    for (const [index, { gapKm, ageMinutes = 0, role }] of riders.entries()) {
      const user = users[index];
      if (role) await api.setParticipantRole({ rideId, userId: user.id, role });
      if (gapKm === undefined) continue;
      await user.api.beginTracking({ rideId });
      server.timeSource.advanceTime(-ageMinutes * MINUTE_MS);
      const readings = { speedKmh: 0, heading: -1, ts: new Date().toISOString() };
      await user.api.sendPing({ rideId, ...findPointAt(route, LEAD_KM - gapKm), ...readings });
      server.timeSource.advanceTime(ageMinutes * MINUTE_MS);
    }
    return `/ride/${rideId}/live`;
  };
}

function createLiveScene(riders, ...buttonNames) {
  return {
    login: 'emptyRider',
    path: getLivePath(riders),
    contextOptions: createLocationOptions(BENGALURU),
    async prepare({ page, api }) {
      const [{ id: rideId }] = (await api.listRides({})).items;
      const route = await api.getRideRoute({ rideId });
      await page.getByText('to go').waitFor();
      for (const alongKm of [LEAD_KM - 0.06, LEAD_KM]) {
        await moveTo(page, findPointAt(route, alongKm));
        await page.waitForTimeout(1100);
      }
      for (const name of buttonNames) await getButton(page, name).click();
    },
  };
}

defineScreen('live', createLiveScene(GROUP));
defineScene('live-empty', createLiveScene([], 'Show 1 rider'));
defineScene('live-together', createLiveScene(createCrowd(5, 0.07, 0.07)));
defineScene('live-far-behind', createLiveScene([...PAIR, { name: 'Divya Menon', gapKm: 9 }]));
defineScene('live-group', createLiveScene(GROUP, 'Show the whole group'));
defineScreen('live-riders', createLiveScene(GROUP, 'Show 23 riders'), ['long-content']);
defineScene('live-end-ride', createLiveScene(PAIR, 'End ride'));
defineScene('live-finish', createLiveScene(PAIR, 'Show 2 riders', 'Finish my ride'));
defineScene('live-fuel-stop', createLiveScene(createCrowd(99, 0, 0.0004), 'Show the whole group'));
defineScene('live-no-location', { login: 'emptyRider', path: getLivePath(PAIR) });
defineScene('live-weak-gps', {
  login: 'emptyRider',
  path: getLivePath(PAIR),
  contextOptions: {
    permissions: ['geolocation'],
    geolocation: { ...createLocationOptions(BENGALURU).geolocation, accuracy: 2000 },
  },
});
defineScene('live-started', {
  login: 'emptyRider',
  path: async ({ api }) => `/ride/${(await createTestRide({ api })).id}`,
  contextOptions: createLocationOptions(BENGALURU),
  async prepare({ page }) {
    // Drops the toast's 4 s timer, so that the toast is in every picture.
    await page.evaluate(() => {
      const startTimer = window.setTimeout;
      window.setTimeout = (handler, delayMs) => delayMs !== 4000 && startTimer(handler, delayMs);
    });
    await getButton(page, 'Start ride').click();
    await page.getByText('to go').waitFor();
  },
});
defineScene('live-arrived', {
  ...createLiveScene([]),
  async prepare(context) {
    await createLiveScene([]).prepare(context);
    await moveTo(context.page, MYSURU);
    await context.page.getByText('You’ve arrived').waitFor();
  },
});
defineScene('live-not-started', { path: getRidePath('Yercaud', '/live') });
defineScene('live-share-location', {
  login: 'emptyRider',
  path: async ({ api }) => `/ride/${(await createActiveTestRide({ api })).id}/live`,
  contextOptions: createLocationOptions(BENGALURU),
  prepare: ({ page }) => page.getByRole('switch', { name: 'Share my location' }).click(),
});
defineScene('live-as-rider', {
  login: 'emptyRider',
  async path({ server, api }) {
    const { id: rideId } = await createActiveTestRide(await server.createTestUser(), [{ api }]);
    return `/ride/${rideId}/live`;
  },
  contextOptions: createLocationOptions(BENGALURU),
});
