import type { Page } from '@playwright/test';
import { getButton } from '../e2e/support/app';
import { waitForMap } from '../e2e/support/map';
import { choosePlace } from '../e2e/support/places';
import { defineScene, defineScreen } from './support/scenes';
import { tapButtons } from './support/steps';

function createPickerScene(preparePicker: (page: Page) => Promise<unknown>) {
  return {
    path: '/ride/new',
    endpointName: 'searchPlaces',
    async prepare({ page }) {
      await getButton(page, 'Choose the start').click();
      await preparePicker(page);
    },
  };
}

function createSearchScene(query: string) {
  return createPickerScene((page) =>
    page.getByRole('textbox', { name: 'Search for a place' }).fill(query),
  );
}

async function tapMap(page: Page) {
  const picker = page.getByRole('dialog');
  await getButton(picker, 'Choose on map').click();
  await (await waitForMap(picker)).click({ position: { x: 150, y: 240 } });
}

defineScreen('place-picker', createSearchScene('dadra'), ['loading', 'error', 'offline']);
defineScene('place-picker-empty', createSearchScene('qqqqzz'));
defineScene(
  'place-picker-recent',
  createPickerScene((page) => choosePlace(page, 'Cubbon Park')),
);
defineScene(
  'place-picker-no-location',
  createPickerScene(async (page) => {
    await getButton(page, 'Use my location').click();
    await page.getByText('Allow location').waitFor();
  }),
);
defineScene('place-picker-map', createPickerScene(tapMap));
defineScene('city-picker', { login: 'newRider', path: '/', prepare: tapButtons(/^City/) });
