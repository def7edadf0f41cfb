import { getDemoClub } from '../../dev/demo/clubCatalog';
import { choosePlace } from '../e2e/support/places';
import { chooseRouteEnds } from '../e2e/support/rideForm';
import { createRideInput } from '../support/rides';
import { defineScene, defineScreen } from './support/scenes';
import { getRidePath, scrollToText, tapButtons } from './support/steps';

const editPath = getRidePath('Coffee country run', '/edit');

defineScreen('ride-form-empty', { login: 'emptyRider', path: '/ride/new' }, ['offline']);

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
    await scrollToText('Approve each rider')({ page });
  },
});

defineScene('ride-form-invalid', {
  expectsHttpError: true,
  path: '/ride/new',
  async prepare({ page }) {
    await chooseRouteEnds(page, 'Mangaluru', '13.0, 73.9');
    await page.getByLabel('Title').fill('');
    await page.getByLabel('Pick a date').fill('2020-01-05');
    await page.getByRole('button', { name: 'Save ride' }).click();
  },
});

defineScreen('ride-form-edit', { path: editPath });
defineScene('ride-form-club', { path: '/ride/new', prepare: tapButtons(/^Club/) });
defineScene('ride-form-audience', { path: editPath, prepare: tapButtons(/^Who can join/) });
defineScene('ride-form-refused', { path: getRidePath('New Year in Coorg', '/edit') });
defineScene('ride-form-draft', {
  path: '/ride/new',
  async prepare({ page }) {
    await chooseRouteEnds(page, 'Hebbal', 'Nandi Hills');
    await page.getByRole('button', { name: /^End: / }).waitFor();
    await page.reload();
    await page.getByText('unsaved draft').waitFor();
  },
});
defineScene('ride-form-waypoint', { path: editPath, prepare: tapButtons(/^End: /) });
defineScene('ride-form-rename', { path: editPath, prepare: tapButtons(/^End: /, 'Rename') });

defineScene('ride-form-series', {
  path: async ({ api }) =>
    `/ride/${(await api.createRide(createRideInput({ repeatCount: 3 }))).id}/edit`,
  async prepare({ page }) {
    await page.getByLabel('Title').fill('Mysuru dosa run');
    await page.getByRole('button', { name: 'Save ride' }).click();
  },
});
