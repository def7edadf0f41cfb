import { generateTestPhone } from '../support/testInstance';
import { expectAccessible } from './support/accessibility';
import { getButton, getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';
import { waitForMap } from './support/map';
import { chooseRouteEnds } from './support/rideForm';
import { completeProfileSetup, signIn } from './support/signIn';

test('a new rider founds a club, approves a member and schedules a ride that the member joins', async ({
  server,
  openApp,
}) => {
  const member = await server.createTestUser({ name: 'Farhan Ali' });
  const adminPage = await openApp(null);

  await test.step('sign in and create a club that approves its members', async () => {
    await signIn(adminPage, server, generateTestPhone());
    await completeProfileSetup(adminPage, 'Meera Hegde');
    await adminPage.getByRole('tab', { name: 'Clubs' }).click();
    await getButton(adminPage, 'Create club').click();
    await adminPage.getByRole('textbox', { name: 'Club name' }).fill('Kaapi & Corners');
    await adminPage.getByRole('radio', { name: /Ask to join/ }).click();
    await getButton(adminPage, 'Create club').click();
    await adminPage.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  });

  const memberPage = await openApp(member, '/', { colorScheme: 'light' });
  await test.step('ask to join, and approve the request', async () => {
    await getButton(memberPage, /Kaapi & Corners/).click();
    await getButton(memberPage, 'Ask to join').click();
    await getButton(memberPage, 'Send request').click();
    await getButton(adminPage, /Review/).click();
    await getButton(adminPage, 'Approve Farhan').click();
    await expect(getVisibleText(memberPage, 'You’re a member')).toBeVisible();
    await getButton(adminPage, /^Back$/).click();
  });

  await test.step('schedule a club ride from Bengaluru to Mysuru', async () => {
    await getButton(adminPage, 'Create ride').click();
    await chooseRouteEnds(adminPage, 'Bengaluru', 'Mysuru');
    await getButton(adminPage, 'Save ride').click();
    await expect(getButton(adminPage, 'Participants, 1 going')).toBeVisible();
  });

  await test.step('find the ride on Home, see its route and join it', async () => {
    await getButton(memberPage, /^Back$/).click();
    await expect(getVisibleText(memberPage, 'From your clubs')).toBeVisible();
    await getButton(memberPage, /Mysuru/).click();
    await waitForMap(memberPage);
    await expectAccessible(memberPage);
    await getButton(memberPage, 'Join ride').click();
    await expect(getButton(adminPage, 'Participants, 2 going')).toBeVisible();
  });

  const [ride] = (await member.api.listRides({ scope: 'mine' })).items;
  expect(ride).toMatchObject({ state: 'planned', visibility: 'club' });
  // The straight line is 127 km.
  expect(ride.plannedKm).toBeGreaterThan(130);
});
