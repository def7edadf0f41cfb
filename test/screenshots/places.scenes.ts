import type { Page } from '@playwright/test';
import { waitForMap } from '../e2e/support/map';
import { choosePlace } from '../e2e/support/places';
import { defineScene } from './support/scenes';

function definePickerScene(
  name: string,
  preparePicker: (page: Page) => Promise<unknown>,
  state?: 'offline' | 'large-text',
) {
  defineScene(`place-picker-${name}`, {
    path: '/ride/new',
    state,
    async prepare({ page }) {
      await page.getByRole('button', { name: 'Choose the start' }).click();
      await preparePicker(page);
    },
  });
}

function typeQuery(page: Page, query: string) {
  return page.getByRole('textbox', { name: 'Search for a place' }).fill(query);
}

definePickerScene('recent', (page) => choosePlace(page, 'Cubbon Park'));
definePickerScene('results', (page) => typeQuery(page, 'ma'));
definePickerScene('empty', (page) => typeQuery(page, 'qqqqzz'));
definePickerScene('large-text', (page) => typeQuery(page, 'dadra'), 'large-text');
definePickerScene('offline', (page) => page.getByText('No connection').waitFor(), 'offline');
definePickerScene('map', async (page) => {
  const picker = page.getByRole('dialog');
  await picker.getByRole('button', { name: 'Choose on map' }).click();
  await (await waitForMap(picker)).click({ position: { x: 150, y: 240 } });
});

defineScene('city-picker', {
  login: 'newRider',
  path: '/',
  prepare: ({ page }) => page.getByRole('button', { name: 'City' }).click(),
});
