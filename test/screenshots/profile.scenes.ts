import { getButton } from '../e2e/support/app';
import { addPhoto } from '../e2e/support/photos';
import { createTestPhoto } from '../support/images';
import { defineScene, defineScreen } from './support/scenes';
import { scrollToText, tapButtons } from './support/steps';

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
  endpointName: 'listNearbyRiders',
};

defineScreen('profile', { path: '/profile' });
defineScene('profile-empty', { login: 'emptyRider', path: '/profile' });
defineScene('profile-menu', { path: '/profile', prepare: scrollToText('Achievements') });
defineScene('profile-achievements', { path: '/profile', prepare: tapButtons('First ride') });
defineScene('profile-sign-out', { path: '/profile', prepare: tapButtons('Sign out') });
defineScreen('profile-edit', { path: '/edit-profile' }, ['offline', 'long-content']);
defineScene('profile-edit-invalid', {
  path: '/edit-profile',
  async prepare({ page }) {
    await addPhoto(page, await createTestPhoto());
    await getButton(page, 'Remove photo').waitFor();
    await page.getByLabel('Your name').clear();
    await getButton(page, 'Save').click();
  },
});

defineScreen('garage', { path: '/garage' });
defineScene('garage-empty', { login: 'emptyRider', path: '/garage' });
defineScene('garage-full', {
  async path({ api }) {
    for (const model of ['Perak', '42 Bobber', '350']) {
      await api.addBike({ make: 'Jawa', model, year: 2022 });
    }
    return '/garage';
  },
});
defineScreen('garage-edit', { path: '/garage', prepare: tapButtons('Himalayan') }, [
  'long-content',
]);
defineScreen(
  'garage-remove',
  { path: '/garage', prepare: tapButtons('Himalayan', 'Remove from garage') },
  ['long-content'],
);
defineScene('garage-discard', {
  path: '/garage',
  async prepare({ page }) {
    await getButton(page, 'Add a bike').click();
    await page.getByRole('textbox', { name: 'Make' }).fill('Jawa');
    await page.keyboard.press('Escape');
    await page.getByRole('heading', { name: 'Discard changes?' }).waitFor();
  },
});
defineScene('garage-invalid', {
  path: '/garage',
  async prepare({ page }) {
    await getButton(page, 'Add a bike').click();
    await page.getByRole('textbox', { name: 'Registration number' }).fill('KA 01');
    await getButton(page, 'Save bike').click();
  },
});

defineScreen('nearby-riders', nearbyRidersScene);
defineScene('nearby-riders-empty', {
  ...nearbyRidersScene,
  async prepare({ page }) {
    await nearbyRidersScene.prepare({ page });
    await page.getByLabel('Search by name or city').fill('Zubin');
    await page.getByText('No riders found').waitFor();
  },
});
defineScreen('rider', riderScene);
defineScene('rider-empty', {
  login: 'emptyRider',
  path: async ({ api }) => `/rider/${(await api.getCurrentUser({})).id}`,
});
defineScene('rider-hidden', {
  expectsHttpError: true,
  path: async ({ server }) => `/rider/${(await server.createTestUser()).id}`,
});

defineScreen('privacy', { path: '/privacy' }, ['offline']);
defineScene('privacy-data', { path: '/privacy', prepare: scrollToText('My data') });
defineScene('privacy-who-sees-what', { path: '/privacy/who-sees-what' });
defineScene('privacy-deletion', { path: '/privacy', prepare: tapButtons('Request data deletion') });
