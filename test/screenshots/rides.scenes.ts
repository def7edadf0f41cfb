import {
  BENGALURU,
  createActiveTestRide,
  createRideInput,
  createTestRide,
  createTestRiders,
  joinTestRide,
  MYSURU,
} from '../support/rides';
import { defineScene, defineScreen } from './support/scenes';
import { getRidePath, scrollToText, tapButtons } from './support/steps';

const SHILLONG = { city: 'Shillong', cityLat: 25.57, cityLng: 91.88 };
const path = getRidePath('Coffee country run');
const participantsPath = getRidePath('Coffee country run', '/participants');

/** A `path` step for another rider's ride, which the scene's rider has signed up for. */
function getSignedUpPath(overrides: Parameters<typeof createTestRide>[1]) {
  return async ({ api, server }) => {
    const [creator, rider] = await Promise.all(
      ['Bala Nair', 'Leela Pinto'].map((name) => server.createTestUser({ name })),
    );
    const ride = await createTestRide(creator, overrides);
    await joinTestRide(ride, [rider, { api }]);
    return `/ride/${ride.id}`;
  };
}

function searchParticipants(query: string) {
  return async ({ page }) => {
    await tapButtons('Search riders')({ page });
    await page.getByRole('textbox').fill(query);
  };
}

for (const [name, scope] of Object.entries({
  mine: 'mine',
  discover: 'discover',
  past: 'history',
})) {
  const tabPath = `/rides?scope=${scope}`;
  defineScreen(`rides-${name}`, { path: tabPath });
  defineScene(`rides-${name}-empty`, {
    login: 'emptyRider',
    path: ({ api }) => api.updateProfile(SHILLONG).then(() => tabPath),
  });
}
defineScreen('ride-history', { path: '/ride-history' });
defineScene('ride-history-empty', { login: 'emptyRider', path: '/ride-history' });

defineScreen('ride-detail', { login: 'member', path });
defineScene('ride-detail-lead', { path: getRidePath('Yercaud') });
defineScene('ride-detail-outsider', { path: getRidePath('Maddur vada') });
defineScene('ride-detail-check-in', { login: 'member', path: getRidePath('Nandi Hills chai') });
defineScene('ride-detail-cancelled', { path: getRidePath('dosa dash') });
defineScene('ride-detail-completed', { path: getRidePath('New Year in Coorg') });
defineScene('ride-detail-waitlisted', { path: getSignedUpPath({ capacity: 2 }) });
defineScene('ride-detail-pending', { path: getSignedUpPath({ requiresApproval: true }) });
defineScene('ride-detail-weekly', { path: getRidePath('Saturday sunrise') });
defineScene('ride-detail-active', {
  path: async ({ api }) => `/ride/${(await createActiveTestRide({ api })).id}`,
});
defineScene('ride-detail-route', {
  path,
  prepare: scrollToText('Route'),
});
defineScene('ride-detail-unavailable', {
  login: 'emptyRider',
  expectsHttpError: true,
  path: async ({ server }) =>
    `/ride/${(await createTestRide(await server.createTestUser(), { visibility: 'private' })).id}`,
});
defineScene('ride-detail-crowded', {
  state: 'long-content',
  async path({ api, server }) {
    const label = 'Sri Kanteerava Outdoor Stadium, Kasturba Road main entrance';
    const ride = await api.createRide(
      createRideInput({ waypoints: [{ ...BENGALURU, label }, MYSURU] }),
    );
    await joinTestRide(ride, await createTestRiders(server, 101));
    return `/ride/${ride.id}`;
  },
});

/** Each sheet's path, and the buttons that open it. */
const SHEETS = {
  map: [path, 'Open the map full screen'],
  menu: [path, 'Ride options'],
  invite: [path, 'Invite riders'],
  'own-details': [path, 'Your details'],
  cancel: [path, 'Ride options', 'Cancel ride'],
  'hand-over': [path, 'Ride options', 'Hand over'],
  participant: [participantsPath, /^Divya Menon/],
};
for (const [name, [sheetPath, ...buttonNames]] of Object.entries(SHEETS)) {
  const scene = { path: sheetPath, prepare: tapButtons(...buttonNames) };
  defineScreen(`ride-${name}`, scene, ['long-content']);
}
defineScene('ride-take-over', {
  path: getRidePath('Lepakshi breakfast'),
  prepare: tapButtons('Ride options', 'Take over'),
});
defineScene('ride-cancel-series', {
  path: async ({ api }) => `/ride/${(await createTestRide({ api }, { repeatCount: 3 })).id}`,
  prepare: tapButtons('Ride options', 'Cancel ride'),
});
defineScene('ride-hand-over-empty', {
  path: async ({ api }) => `/ride/${(await createTestRide({ api })).id}`,
  prepare: tapButtons('Ride options', 'Hand over'),
});
defineScene('ride-leave', { login: 'member', path, prepare: tapButtons('Leave ride') });
defineScene('ride-start', {
  path: getRidePath('Nandi Hills chai', '/participants'),
  prepare: tapButtons('Start ride'),
  contextOptions: { permissions: ['geolocation'] },
});
defineScene('ride-participant-remove', {
  path: participantsPath,
  prepare: tapButtons(/^Divya Menon/, 'Remove from ride'),
});

defineScreen('ride-requests', { path: getRidePath('Yercaud', '/requests') });
defineScene('ride-requests-empty', { path: getRidePath('Coffee country run', '/requests') });
defineScreen('ride-participants', { path: participantsPath });
defineScene('ride-participants-empty', {
  path: async ({ api }) => `/ride/${(await api.createRide(createRideInput())).id}/participants`,
});
defineScene('ride-participants-search', {
  path: participantsPath,
  prepare: searchParticipants('royal'),
});
defineScene('ride-participants-no-match', {
  path: participantsPath,
  prepare: searchParticipants('qqqqzz'),
});
defineScene('ride-participants-outsider', { path: getRidePath('Maddur vada', '/participants') });
defineScreen('ride-check-in', { path: getRidePath('Nandi Hills chai', '/participants') }, [
  'long-content',
]);
