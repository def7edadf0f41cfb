import sql from 'sql-template-tag';
import { createTestPhoto } from '../support/images';
import { generateTestPhone } from '../support/testInstance';
import { expectAccessible } from './support/accessibility';
import { getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';
import { addPhoto } from './support/photos';
import { chooseCity } from './support/places';
import { completeProfileSetup, signIn } from './support/signIn';

test('profile setup saves a photo and the consent to share location', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null, '/', {
    permissions: ['geolocation'],
    geolocation: { latitude: 12.9716, longitude: 77.5946 },
  });
  await signIn(page, server, generateTestPhone());

  await addPhoto(page, Buffer.from('not an image'));
  await expect(getVisibleText(page, 'Choose a JPEG, PNG or WebP photo')).toBeVisible();
  await addPhoto(page, await createTestPhoto());
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();

  await expect(getVisibleText(page, 'Allowed')).toBeVisible();
  await page.getByRole('switch', { name: 'Share my location on rides' }).click();
  await completeProfileSetup(page, 'Asha Kamath');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.locator('img[src*="/photos/"]')).toBeVisible();
  expect(await server.db.executeStatement(sql`SELECT FROM users WHERE location_sharing`)).toBe(1);
});

test('editing the profile changes the name and city and keeps the sharing consent', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser({ locationSharing: true });
  const page = await openApp(rider, '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Omkar Deshmukh');
  await chooseCity(page, 'Pune');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Omkar Deshmukh' })).toBeVisible();
  await expectAccessible(page);
  expect(await rider.api.getCurrentUser({})).toMatchObject({
    city: 'Pune',
    cityLat: expect.closeTo(18.5, 0),
    locationSharing: true,
  });
});
