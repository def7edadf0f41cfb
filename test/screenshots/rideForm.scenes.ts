import { getDemoClub } from '../../dev/demo/clubCatalog';
import { choosePlace } from '../e2e/support/places';
import { chooseRouteEnds } from '../e2e/support/rideForm';
import { defineScene, defineStateScenes } from './support/scenes';

async function getEditPath({ api }) {
  const { items } = await api.listRides({ scope: 'mine' });
  const ride = items.find(
    ({ state, creatorId, viewer }) => state === 'planned' && creatorId === viewer.userId,
  );
  return `/ride/${ride.id}/edit`;
}

defineScene('ride-form-empty', { login: 'emptyRider', path: '/ride/new' });

defineScene('ride-form-filled', {
  path: `/ride/new?clubId=${getDemoClub('Kaapi & Corners').id}`,
  async prepare({ page }) {
    await page.getByLabel('Title').fill('Coffee country run');
    await chooseRouteEnds(page, 'Cubbon Park', 'Chikmagalur');
    await page.getByRole('button', { name: 'Add stop' }).click();
    await choosePlace(page, 'Kunigal');
  },
});

defineScene('ride-form-options', {
  path: '/ride/new',
  async prepare({ page }) {
    await page.getByRole('button', { name: 'More options' }).click();
    await page.getByRole('switch', { name: 'Repeat weekly' }).click();
    await page.getByRole('textbox', { name: 'Notes' }).fill('Steady pace. Full gear, full tank.');
  },
});

defineScene('ride-form-invalid', {
  path: '/ride/new',
  async prepare({ page }) {
    await chooseRouteEnds(page, 'Mangaluru', '13.0, 73.9');
    await page.getByLabel('Title').fill('');
    await page.getByLabel('Pick a date').fill('2020-01-05');
    await page.getByRole('button', { name: 'Save ride' }).click();
  },
});

defineScene('ride-form-waypoint', {
  path: getEditPath,
  prepare: ({ page }) => page.getByRole('button', { name: /^End: / }).click(),
});

defineStateScenes('ride-form-edit', { path: getEditPath });
