import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import type { Page } from '@playwright/test';
import { waitForMap } from '../e2e/support/map';
import {
  BENGALURU,
  createRideInput,
  createTestRiders,
  joinTestRide,
  MYSURU,
} from '../support/rides';
import { defineScene, defineStateScenes } from './support/scenes';

function getRidePath(title: string, suffix = '') {
  return async ({ api }: { api: ApiClient }) => {
    const pages = await Promise.all(
      ['discover', 'history'].map((scope) => api.listRides({ scope })),
    );
    const ride = pages.flatMap(({ items }) => items).find((item) => item.title.includes(title));
    return `/ride/${ride.id}${suffix}`;
  };
}

function clickButtons(...names: string[]) {
  return async ({ page }: { page: Page }) => {
    await waitForMap(page);
    for (const name of names) await page.getByRole('button', { name }).last().click();
  };
}

function selectTab(name: string) {
  return ({ page }: { page: Page }) => page.getByRole('tab', { name }).click();
}

const path = getRidePath('Coffee country run');
const prepare = clickButtons();

defineScene('rides-mine', { path: '/rides' });
defineScene('rides-discover', {
  login: 'emptyRider',
  path: '/rides',
  prepare: selectTab('Discover'),
});
defineScene('rides-past', { path: '/rides', prepare: selectTab('Past') });
defineScene('rides-empty', { login: 'emptyRider', path: '/rides' });
defineStateScenes('rides', { path: '/rides' });

defineScene('ride-detail', { login: 'member', path, prepare });
defineScene('ride-detail-lead', { path: getRidePath('Yercaud'), prepare });
defineScene('ride-detail-outsider', { path: getRidePath('Maddur'), prepare });
defineScene('ride-detail-check-in', { login: 'member', path: getRidePath('Nandi'), prepare });
defineScene('ride-detail-cancelled', { path: getRidePath('dosa dash'), prepare });
defineStateScenes('ride-detail', { path });

defineScene('ride-menu', { path, prepare: clickButtons('Ride options') });
defineScene('ride-invite', { path, prepare: clickButtons('Invite riders') });
defineScene('ride-own-details', { path, prepare: clickButtons('Your details') });
defineScene('ride-cancel', { path, prepare: clickButtons('Ride options', 'Cancel ride') });
defineScene('ride-hand-over', { path, prepare: clickButtons('Ride options', 'Hand over') });
defineScene('ride-start', {
  path: getRidePath('Nandi'),
  prepare: clickButtons('Start ride'),
  contextOptions: { permissions: ['geolocation'] },
});

defineScene('ride-requests', { path: getRidePath('Yercaud', '/requests') });
defineScene('ride-participants', { path: getRidePath('Coffee country run', '/participants') });
defineScene('ride-check-in', { path: getRidePath('Nandi', '/participants') });
defineStateScenes('ride-check-in', { path: getRidePath('Nandi', '/participants') });

defineScene('ride-long-content', {
  login: 'emptyRider',
  async path({ api, server }) {
    const ride = await api.createRide(
      createRideInput({
        title: 'Annual Dasara palace illumination ride for members and guests',
        waypoints: [
          { ...BENGALURU, label: 'Sri Kanteerava Outdoor Stadium, Kasturba Road main entrance' },
          MYSURU,
        ],
      }),
    );
    await joinTestRide(ride, await createTestRiders(server, 101));
    await api.updateRide({ rideId: ride.id, visibility: 'private' });
    return `/ride/${ride.id}`;
  },
  prepare,
});
