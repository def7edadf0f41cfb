import sharp from 'sharp';
import { createTestClub } from '../support/clubs';
import { createTestPhoto } from '../support/images';
import { createTestRide } from '../support/rides';
import { generateTestPhone } from '../support/testInstance';
import { expectAccessible } from './support/accessibility';
import { getButton, getVisibleText, goToRoute } from './support/app';
import { chooseClubOption, createClubScenario } from './support/clubs';
import { expect, test } from './support/fixtures';
import { chooseCity } from './support/places';
import { completeProfileSetup, signIn } from './support/signIn';
import { countTaps } from './support/taps';

test('a club is created within 4 taps from Home, then edited and deleted', async ({
  server,
  openApp,
}) => {
  const founder = await server.createTestUser();
  const page = await openApp(founder);
  const tapCount = await countTaps(page, async () => {
    await page.getByRole('tab', { name: 'Clubs' }).click();
    await getButton(page, 'Create club').click();
    await expect(page.getByRole('textbox', { name: 'Club name' })).toBeFocused();
    await page.keyboard.insertText('Kaapi & Corners');
    await expectAccessible(page);
    await getButton(page, 'Create club').click();
    await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  });
  expect(tapCount).toBeLessThanOrEqual(4);
  await getButton(page, 'Close').click();

  await chooseClubOption(page, 'Edit club');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add emblem').click();
  const buffer = await createTestPhoto();
  await (await fileChooser).setFiles({ name: 'emblem.png', mimeType: 'image/png', buffer });
  await chooseCity(page, 'Pune');
  for (const [index, question] of ['Why?', 'Which bike?'].entries()) {
    await getButton(page, 'Add a join question').click();
    await page.getByRole('textbox', { name: `Join question ${index + 1}` }).fill(question);
  }
  await getButton(page, 'Remove question 1').click();
  await getButton(page, /^Save$/).click();
  await expect(getVisibleText(page, 'Pune · You’re an admin')).toBeVisible();
  const [{ id: clubId }] = (await founder.api.listClubs({ scope: 'mine' })).items;
  expect(await founder.api.getClub({ clubId })).toMatchObject({
    joinQuestions: ['Which bike?'],
    lat: expect.closeTo(18.5, 1),
    emblemUrl: expect.stringContaining('/photos/'),
  });

  await chooseClubOption(page, 'Delete club');
  await expect(getButton(page, 'Delete club')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type the club’s name' }).fill('kaapi & corners');
  await getButton(page, 'Delete club').click();
  await expect(getVisibleText(page, 'No clubs to join yet')).toBeVisible();
  await expect(getButton(page, /Kaapi/)).toBeHidden();
});

test('a rider finds clubs near the phone and by a misspelt name, and joins an open one', async ({
  server,
  openApp,
}) => {
  const { admin } = await createClubScenario(server, { rules: 'Full gear.' });
  await createTestClub(admin, { name: 'Misal Milers', city: 'Pune', lat: 18.54, lng: 73.86 });
  const page = await openApp(await server.createTestUser(), '/clubs', {
    permissions: ['geolocation'],
    geolocation: { latitude: 18.52, longitude: 73.86 },
  });
  await expect(getButton(page, /Misal Milers/)).toContainText('2.2 km');
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Search by club or city' }).fill('kapi');
  await expect(getButton(page, /Misal Milers/)).toBeHidden();
  await getButton(page, /Kaapi & Corners/).click();
  await expect(getVisibleText(page, 'Full gear.')).toBeVisible();
  await expect(getVisibleText(page, '8 members to go')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Members' })).toBeHidden();
  await expectAccessible(page);

  await getButton(page, 'Join club').click();
  await expect(getVisibleText(page, 'You’re a member')).toBeVisible();
});

test('a rider asks to join, and an admin approves within 2 taps from Home', async ({
  server,
  openApp,
}) => {
  const { admin, path } = await createClubScenario(server, {
    privacy: 'approval',
    joinQuestions: ['Why?'],
  });
  const rider = await server.createTestUser({ name: 'Aditya Rao' });
  const [adminPage, page] = await Promise.all([openApp(admin), openApp(rider, path)]);

  await getButton(page, 'Ask to join').click();
  await getButton(page, 'Send request').click();
  await expect(getVisibleText(page, 'Answer this question')).toBeVisible();
  await page.getByRole('textbox', { name: 'Why?' }).fill('For the ghats');
  await page.getByRole('switch', { name: 'Show my number to the admins', checked: false }).click();
  await getButton(page, 'Send request').click();
  await expect(getVisibleText(page, 'Your request is waiting')).toBeVisible();

  await expect(adminPage.getByRole('tab', { name: 'Clubs, 1 waiting' })).toBeVisible();
  const tapCount = await countTaps(adminPage, async () => {
    await getButton(adminPage, /1 rider wants to join/).click();
    await expect(getVisibleText(adminPage, 'For the ghats')).toBeVisible();
    await expect(getVisibleText(adminPage, rider.phone.slice(-5))).toBeVisible();
    await expectAccessible(adminPage);
    await getButton(adminPage, 'Approve Aditya Rao').click();
  });
  expect(tapCount).toBe(2);
  await expect(getVisibleText(page, 'You’re a member')).toBeVisible();
});

test('requests are declined with a reason, approved together, withdrawn and banned', async ({
  server,
  openApp,
}) => {
  const { admin, clubId, path } = await createClubScenario(server, { privacy: 'approval' });
  const riders = await Promise.all(
    ['Aditya', 'Pooja', 'Sameer'].map((name) => server.createTestUser({ name })),
  );
  for (const { api } of riders) await api.joinClub({ clubId });
  const [adminPage, page] = await Promise.all([
    openApp(admin, '/notifications'),
    openApp(riders[0], path),
  ]);

  await getButton(adminPage, /Sameer and 2 others want to join/).click();
  await getButton(adminPage, 'Decline Aditya').click();
  await adminPage.getByRole('textbox', { name: 'Reason' }).fill('We are full.');
  await getButton(adminPage, /^Decline$/).click();
  await expect(getVisibleText(adminPage, '2 waiting')).toBeVisible();
  await getButton(adminPage, 'Select all').click();
  await getButton(adminPage, 'Approve 2').click();
  await expect(getVisibleText(adminPage, 'Nobody is waiting')).toBeVisible();

  await expect(getVisibleText(page, 'Your request was declined. “We are full.”')).toBeVisible();
  await getButton(page, 'Ask to join').click();
  await getButton(page, 'Send request').click();
  await getButton(page, 'Withdraw request').click();
  await expect(getButton(page, 'Ask to join')).toBeVisible();
  expect(await admin.api.getClub({ clubId })).toMatchObject({ memberCount: 4, pendingCount: 0 });

  await riders[0].api.joinClub({ clubId });
  await getButton(adminPage, 'Decline Aditya').click();
  await adminPage.getByRole('switch', { name: 'Also ban Aditya' }).click();
  await getButton(adminPage, 'Decline and ban').click();
  await expect(getVisibleText(page, 'An admin has banned you')).toBeVisible();
});

test('an invitation link survives sign-in and profile setup', async ({ server, openApp }) => {
  const { admin, clubId } = await createClubScenario(server, { privacy: 'approval' });
  const page = await openApp(null);
  await page.goto((await admin.api.getClubInvite({ clubId })).url);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Open invitation' }).click();
  await expect(getVisibleText(page, 'Sign in to open your invitation')).toBeVisible();
  await signIn(page, server, generateTestPhone());
  await completeProfileSetup(page, 'Asha Kamath');

  await expect(getVisibleText(page, 'You’re invited to this club')).toBeVisible();
  await expect(getButton(page, 'Ask to join')).toBeVisible();
});

test('an admin resets, copies and saves the invitation', async ({ server, openApp }) => {
  const { admin, clubId, path } = await createClubScenario(server);
  const { code: oldCode } = await admin.api.getClubInvite({ clubId });
  const page = await openApp(admin, path, { permissions: ['clipboard-read', 'clipboard-write'] });
  await getButton(page, 'Invite riders').click();
  await getButton(page, 'Reset invitation').click();
  await getButton(page, /^Reset$/).click();
  await expect(getVisibleText(page, 'New invitation ready')).toBeVisible();

  const { code, url } = await admin.api.getClubInvite({ clubId });
  await expect(getVisibleText(page, `${code.slice(0, 4)} ${code.slice(4)}`)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Copy link').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);
  const download = page.waitForEvent('download');
  await getButton(page, 'Share QR code').click();
  expect((await sharp(await (await download).path()).stats()).entropy).toBeGreaterThan(0.5);

  await goToRoute(page, `/invite/${oldCode}`);
  await expect(getVisibleText(page, 'This invitation no longer works')).toBeVisible();
});

test('a pasted message leads to a private ride', async ({ server, openApp }) => {
  const creator = await server.createTestUser();
  const ride = await createTestRide(creator, { visibility: 'private' });
  const { url } = await creator.api.getRideInvite({ rideId: ride.id });
  const page = await openApp(await server.createTestUser(), '/clubs');

  await getButton(page, 'Join by code').click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill('a3a3 a3a3');
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'That code doesn’t work')).toBeVisible();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(`Come along! ${url} See you`);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Join ride').click();
  await expect(page).toHaveURL(`/app/ride/${ride.id}`);
});
