import { getButton } from '../e2e/support/app';
import { defineScene, defineStateScenes } from './support/scenes';

const riderScene = {
  async path({ api }) {
    for (const { id: userId } of (await api.listNearbyRiders({})).items) {
      if ((await api.listRiderRides({ userId })).items.length > 0) return `/rider/${userId}`;
    }
    throw new Error('no nearby demo rider has an upcoming public ride');
  },
};
const nearbyRidersScene = {
  path: '/clubs',
  prepare: ({ page }) => page.getByRole('tab', { name: 'Riders' }).click(),
};

function pressButton(name) {
  return ({ page }) => getButton(page, name).click();
}

defineScene('profile-empty', { login: 'emptyRider', path: '/profile' });
defineScene('profile-achievements', { path: '/profile', prepare: pressButton('First ride') });
defineStateScenes('profile', { path: '/profile' });
defineScene('ride-history', { path: '/ride-history' });

defineScene('garage', { path: '/garage' });
defineScene('garage-empty', { login: 'emptyRider', path: '/garage' });
defineScene('garage-edit', { path: '/garage', prepare: pressButton('Himalayan') });
defineScene('garage-invalid', {
  path: '/garage',
  async prepare({ page }) {
    await getButton(page, 'Add a bike').click();
    await page.getByRole('textbox', { name: 'Registration number' }).fill('KA 01');
    await getButton(page, 'Save bike').click();
  },
});
defineStateScenes('garage', { path: '/garage' });

defineScene('nearby-riders', nearbyRidersScene);
defineScene('nearby-riders-no-club', { ...nearbyRidersScene, login: 'emptyRider' });
defineScene('rider', riderScene);
defineScene('rider-hidden', {
  path: async ({ server }) => `/rider/${(await server.createTestUser()).id}`,
});
defineStateScenes('rider', riderScene);

defineScene('privacy', { path: '/privacy' });
defineScene('privacy-large-text', { path: '/privacy', state: 'large-text' });
defineScene('privacy-who-sees-what', { path: '/privacy/who-sees-what' });
defineScene('privacy-deletion', {
  path: '/privacy',
  prepare: pressButton('Request data deletion'),
});
