import type { Page } from '@playwright/test';
import { addTestMember, createTestClub } from '../support/clubs';
import { createTestPhoto } from '../support/images';
import { createTestRide, createTestRiders, joinTestRide } from '../support/rides';
import { createLiveTestRide, sendTestPings } from '../support/tracking';
import { expectAccessible } from './support/accessibility';
import { getButton, getVisibleText, goToRoute } from './support/app';
import { expect, test } from './support/fixtures';
import { addPhoto } from './support/photos';

async function fillFields(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name }).fill(value);
  }
}

test('acceptance check 12: after a first ride, Profile shows its achievement and counts 1 ride', async ({
  server,
  openApp,
}) => {
  const {
    rideId,
    riders: [rider],
  } = await createLiveTestRide(server, 1);
  await sendTestPings(rider, rideId, 42);
  const page = await openApp(rider, '/profile');
  const rideCount = page.getByText('Completed rides').locator('..');
  await expect(rideCount).toHaveText('0Completed rides');
  await expect(getButton(page, /First ride 0 of 1/)).toBeVisible();

  await page.getByRole('tab', { name: 'Home' }).click();
  await rider.api.endRide({ rideId });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(rideCount).toHaveText('1Completed rides');
  await expect(getButton(page, /First ride \w{3} \d{4} 100 km 4\d of 100/)).toBeVisible();
  await expect(page.getByRole('img', { name: /: 42 km$/ })).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Ride history').click();
  await expect(getButton(page, /Mysuru breakfast run.*Completed/)).toBeVisible();
});

test('an empty ride history leads to Discover', async ({ server, openApp }) => {
  const page = await openApp(await server.createTestUser(), '/profile');
  await getButton(page, 'Ride history').click();
  await getButton(page, 'Discover rides').click();
  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: 'My rides' }).click();
  await expect(page.getByRole('heading', { name: 'Nothing planned' })).toBeVisible();
});

test('a rider adds a fifth bike with a photo, edits it and removes it', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser();
  for (const model of ['Ronin', 'Raider', 'Apache', 'Victor']) {
    await rider.api.addBike({ make: 'TVS', model, year: 2020 });
  }
  const page = await openApp(rider, '/profile');
  await getButton(page, 'Garage').click();
  await getButton(page, 'Add a bike').click();
  await fillFields(page, { Make: 'Jawa', Model: 'Perak', Year: '2022', Registration: '22 BH' });
  await getButton(page, 'Save bike').click();
  await expect(getVisibleText(page, 'Enter it as on the plate')).toBeVisible();

  // The bike is stored before its photo is refused, so the second save is a retry.
  await addPhoto(page, Buffer.from('not an image'));
  await fillFields(page, { Registration: '22bh-1234 aa' });
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Save bike').click();
  await expect(getVisibleText(page, 'Choose a JPEG, PNG or WebP photo')).toBeVisible();
  await getButton(page, 'Remove photo').click();
  await addPhoto(page, await createTestPhoto());
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Save bike').click();
  const card = getButton(page, '22 BH 1234 AA');
  await expect(card.locator('img[src*="/photos/"]')).toBeVisible();
  await expect(getButton(page, 'Remove one to add another')).toBeDisabled();
  await expectAccessible(page);

  await card.click();
  await fillFields(page, { Year: '2023' });
  await getButton(page, 'Save bike').click();
  await getButton(page, 'Jawa · 2023').click();
  await getButton(page, 'Remove from garage').click();
  await getButton(page, 'Remove bike').click();
  await expect(getVisibleText(page, '4 of 5 bikes')).toBeVisible();
});

test('a nearby rider leads to their profile and their public ride', async ({ server, openApp }) => {
  const [viewer, hiddenRider] = await createTestRiders(server, 2);
  const rider = await server.createTestUser({
    name: 'Kavya Urs',
    city: 'Mysuru',
    visibility: 'public',
  });
  await rider.api.addBike({ make: 'Jawa', model: 'Perak', year: 2022 });
  const ride = await createTestRide(rider);
  await createTestRide(rider, { title: 'Family trip', visibility: 'private' });

  const page = await openApp(viewer, '/clubs');
  await page.getByRole('tab', { name: 'Riders' }).click();
  const row = getButton(page, /Kavya Urs Mysuru · Jawa Perak 1\d\d km/);
  await expect(row).toBeVisible();
  await expect(page.getByText(hiddenRider.name)).toBeHidden();
  await expectAccessible(page);

  await row.click();
  await expect(getButton(page, ride.title)).toBeVisible();
  await expect(page.getByText('Family trip')).toBeHidden();
  await expectAccessible(page);
  await getButton(page, ride.title).click();
  await expect(page).toHaveURL(`/app/ride/${ride.id}`);
});

test('a roster and a participant list open a profile, until its rider hides it', async ({
  server,
  openApp,
}) => {
  const [admin, viewer] = await createTestRiders(server, 2);
  const club = await createTestClub(admin);
  await addTestMember(admin, club.id, viewer);
  const ride = await createTestRide(admin);
  await joinTestRide(ride, [viewer]);

  const page = await openApp(viewer, `/club/${club.id}`);
  await page.getByRole('tab', { name: 'Members' }).click();
  await getButton(page, admin.name).click();
  await getButton(page, 'View profile').click();
  await expect(getVisibleText(page, `With you in ${club.name}`)).toBeVisible();

  await admin.api.updateProfile({ visibility: 'private' });
  await goToRoute(page, `/ride/${ride.id}/participants`);
  await getButton(page, admin.name).click();
  await expect(page.getByRole('heading', { name: 'Profile not available' })).toBeVisible();
});
