import {
  BENGALURU,
  createRideInput,
  createTestRiders,
  joinTestRide,
  MYSURU,
} from '../support/rides';
import { defineScene, defineScreen } from './support/scenes';
import { getRidePath, tapButtons } from './support/steps';

const SHILLONG = { city: 'Shillong', cityLat: 25.57, cityLng: 91.88 };
const path = getRidePath('Coffee country run');
const participantsPath = getRidePath('Coffee country run', '/participants');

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
defineScreen('ride-check-in', { path: getRidePath('Nandi Hills chai', '/participants') }, [
  'long-content',
]);
