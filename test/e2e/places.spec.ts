import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { getVisibleText, goToRoute } from './support/app';
import { expect, test } from './support/fixtures';
import { waitForMap } from './support/map';
import { choosePlace } from './support/places';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

test('the picker searches, recovers from a lost connection, and remembers its picks', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createTestUser(), '/ride/new');
  const picker = page.getByRole('dialog');
  const searchField = picker.getByRole('textbox');
  await clickButton(page, 'Choose the start');
  await expect(searchField).toBeFocused();
  await expect(picker.getByRole('button', { name: /^Nandi Hills/ })).toBeVisible();

  await page.keyboard.type('qqqqzz');
  await expect(picker.getByRole('heading', { name: 'No place found' })).toBeVisible();

  await page.context().setOffline(true);
  await searchField.fill('manali');
  await expect(picker.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.context().setOffline(false);
  await expect(picker.getByRole('group', { name: 'Results' }).getByRole('button')).toHaveText([
    /Kullu, Himachal\sPradesh/,
    /Chennai, Tamil\sNadu/,
  ]);
  await expectAccessible(page);
  await page.keyboard.press('Enter');

  await expect(picker.getByRole('heading', { name: 'Choose the end' })).toBeVisible();
  await goToRoute(page, '/ride/new');
  await clickButton(page, 'Choose the end');
  await expect(picker.getByRole('button', { name: /^Manali/ })).toBeVisible();
  await picker.getByRole('button', { name: 'Clear' }).click();
  await expect(picker.getByRole('heading', { name: 'Recent' })).toBeHidden();

  await clickButton(page, 'Use my location');
  await expect(picker.getByRole('alert')).toHaveText(/^Allow location/);
  await searchField.click();
  await choosePlace(page, '31.9600, 77.1100');
  await expect(page.getByRole('button', { name: /Near Kullu/ }).first()).toBeVisible();
});

test('the rider’s position and a tap on the map are labelled by the places around them', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createTestUser(), '/ride/new', {
    permissions: ['geolocation'],
    geolocation: { latitude: 12.74, longitude: 77.83 },
  });
  const picker = page.getByRole('dialog');
  await clickButton(page, 'Choose the start');
  await clickButton(page, 'Use my location');

  await expect(picker.getByRole('heading', { name: 'Choose the end' })).toBeVisible();
  await picker.getByRole('button', { name: 'Choose on map' }).click();
  await expect(picker.getByRole('button', { name: 'Use this point' })).toBeDisabled();
  await (await waitForMap(picker)).click({ position: { x: 200, y: 500 } });
  const label = await picker.getByText(/^Near |^\d+ km [a-z-]+ of /).innerText();
  await clickButton(page, 'Use this point');

  await expect(picker).toBeHidden();
  expect(label).not.toBe('Near Hosur');
  await expect(getVisibleText(page, 'Near Hosur').first()).toBeVisible();
  await expect(getVisibleText(page, label).first()).toBeVisible();
});
