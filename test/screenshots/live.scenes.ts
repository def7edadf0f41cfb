import { HOUR_MS, MINUTE_MS } from '@ghatline/domain/common/time';
import {
  calculateCumulativeKm,
  decodePolyline,
  interpolateCoordinate,
} from '@ghatline/domain/maps/polyline';
import sql from 'sql-template-tag';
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

/** A point about 3 km from the route, which is beyond the tolerance of a coarse leg. */
function findOffRoutePoint(route, alongKm) {
  const { lat, lng } = findPointAt(route, alongKm);
  return { lat: lat + 0.022, lng: lng - 0.016 };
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
    for (const [index, rider] of riders.entries()) {
      const { gapKm, ageMinutes = 0, role, hasFinished, findPoint = findPointAt } = rider;
      const user = users[index];
      if (role) await api.setParticipantRole({ rideId, userId: user.id, role });
      if (gapKm === undefined) continue;
      await user.api.beginTracking({ rideId });
      server.timeSource.advanceTime(-ageMinutes * MINUTE_MS);
      const readings = { speedKmh: 0, heading: -1, ts: new Date().toISOString() };
      await user.api.sendPing({ rideId, ...findPoint(route, LEAD_KM - gapKm), ...readings });
      server.timeSource.advanceTime(ageMinutes * MINUTE_MS);
      if (hasFinished) await user.api.finishTracking({ rideId });
    }
    return `/ride/${rideId}/live`;
  };
}

async function getRideId(api) {
  return (await api.listRides({})).items[0].id;
}

function createLiveScene(riders, ...buttonNames) {
  return {
    login: 'emptyRider',
    path: getLivePath(riders),
    contextOptions: createLocationOptions(BENGALURU),
    async prepare({ page, api }) {
      const route = await api.getRideRoute({ rideId: await getRideId(api) });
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
defineScene('live-off-route', {
  ...createLiveScene([]),
  async path(context) {
    const path = await getLivePath([])(context);
    // Guidance reports Off route only on a street-level leg, and the bundled roads produce none.
    await context.server.db.executeStatement(sql`
      UPDATE rides SET legs = jsonb_set(legs, '{0,roadDataLevel}', '"street"')`);
    return path;
  },
  async prepare({ page, api }) {
    const route = await api.getRideRoute({ rideId: await getRideId(api) });
    const { lat, lng } = findPointAt(route, LEAD_KM);
    await page.getByText('to go').waitFor();
    for (const latOffset of [0, 0.0008, 0.0011, 0.0014]) {
      await moveTo(page, { lat: lat + latOffset, lng });
      await page.waitForTimeout(1100);
    }
    await page.getByText('Off route').waitFor();
  },
});
defineScene(
  'live-riders-off-route',
  createLiveScene([{ ...PAIR[0], findPoint: findOffRoutePoint }], 'Show 2 riders'),
);
defineScene(
  'live-riders-finished',
  createLiveScene([{ ...PAIR[0], hasFinished: true }, { name: 'Nisha Kamath' }], 'Show 3 riders'),
);
defineScene('live-finished', {
  ...createLiveScene(PAIR),
  async path(context) {
    const path = await getLivePath(PAIR)(context);
    await context.api.finishTracking({ rideId: await getRideId(context.api) });
    return path;
  },
  prepare: ({ page }) => page.getByText('You’ve finished').waitFor(),
});
defineScene('live-parked', {
  ...createLiveScene(PAIR),
  async prepare(context) {
    const { page, server } = context;
    await createLiveScene(PAIR).prepare(context);
    server.timeSource.advanceTime(3 * HOUR_MS);
    await page.clock.setSystemTime(Date.now() + 3 * HOUR_MS);
    await page.getByText('Parked for 3 hours', { exact: true }).waitFor();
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
