import { waitForMap } from '../e2e/support/map';
import { createRideInput } from '../support/rides';
import { defineScene } from './support/scenes';

defineScene('map-full-screen', {
  login: 'emptyRider',
  path: async ({ api }) =>
    `/ride/${(await api.createRide(createRideInput({ visibility: 'private' }))).id}`,
  async prepare({ page }) {
    await page.getByRole('button', { name: 'Open the map full screen' }).click();
    await waitForMap(page.getByRole('dialog'));
  },
});
