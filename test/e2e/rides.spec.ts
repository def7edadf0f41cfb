import { readFile } from 'node:fs/promises';
import { formatDayAndTime } from '@ghatline/domain/common/format';
import { DAY_MS } from '@ghatline/domain/common/time';
import { addTestMember, createTestClub } from '../support/clubs';
import {
  createActiveTestRide,
  createTestRide,
  createTestRiders,
  getTimeFromNow,
  joinTestRide,
} from '../support/rides';
import { expectAccessible } from './support/accessibility';
import { getButton, goToRoute } from './support/app';
import { expect, test } from './support/fixtures';
import { waitForMap } from './support/map';

function getSheetButton(page, name) {
  return getButton(page.getByRole('dialog'), name);
}

test('the Rides tab groups, pages and discovers rides, and a code opens a private one', async ({
  server,
  openApp,
}) => {
  const [rider, other] = await createTestRiders(server, 2);
  const pastRide = await createActiveTestRide(rider, [], { title: 'Old run' });
  await rider.api.endRide({ rideId: pastRide.id });
  await createActiveTestRide(rider);
  for (const title of ['Weekly A', 'Weekly B']) {
    await createTestRide(rider, { title, startAt: '2099-01-04T05:00:00+05:30', repeatCount: 12 });
  }
  await createTestRide(other, { title: 'Open run' });
  const privateRide = await createTestRide(other, { title: 'Secret run', visibility: 'private' });
  const { code } = await other.api.getRideInvite({ rideId: privateRide.id });

  const page = await openApp(rider, '/rides');
  await expect(page.getByRole('heading', { name: 'Riding now' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sun 4 Jan 2099' })).toBeVisible();
  await expectAccessible(page);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await page.getByRole('heading', { name: 'Sun 22 Mar 2099' }).isVisible()).toBe(true);
  }).toPass();

  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(getButton(page, 'Old run')).toContainText('Completed');
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expect(getButton(page, 'Open run')).toBeVisible();
  await expect(getButton(page, 'Secret run')).toBeHidden();

  await getButton(page, 'Join by code').click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Join ride').click();
  await expect(getButton(page, 'Participants, 2 going')).toBeVisible();
});

test('an outsider waits, is promoted, sees who is going, adds details and leaves', async ({
  server,
  openApp,
}) => {
  const [lead, first, rider] = await createTestRiders(server, 3);
  const ride = await createTestRide(lead, { capacity: 2, startAt: getTimeFromNow(DAY_MS) });
  const rideId = ride.id;
  await joinTestRide(ride, [first]);

  const page = await openApp(rider, `/ride/${rideId}`);
  await getButton(page, 'Join waitlist').click();
  await expect(page.getByText('Waitlist #1')).toBeVisible();
  await expect(page.getByText(lead.name)).toBeHidden();
  await first.api.leaveRide({ rideId });
  await expect(page.getByText(lead.name)).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Your details').click();
  await getButton(page, 'Add a bike').click();
  for (const [name, value] of Object.entries({ Make: 'Jawa', Model: '42', Year: '2021' })) {
    await page.getByRole('textbox', { name }).fill(value);
  }
  await getButton(page, 'Save bike').click();
  await expect(page.getByRole('radio', { name: 'Jawa 42' })).toBeChecked();
  await page.getByRole('switch', { name: 'pillion' }).click();
  await page.getByRole('switch', { name: 'Show my number' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Jawa 42 · With pillion')).toBeVisible();
  expect((await lead.api.getRide({ rideId })).participants[1].phone).toBe(rider.phone);

  await getButton(page, 'Leave ride').click();
  await getSheetButton(page, 'Leave ride').click();
  await expect(getButton(page, 'Join ride')).toBeVisible();
});

test('a lead approves, assigns the sweep, removes a rider and hands over', async ({
  server,
  openApp,
}) => {
  const [lead, sweep, rider] = await createTestRiders(server, 3);
  const ride = await createTestRide(lead, {
    requiresApproval: true,
    startAt: getTimeFromNow(DAY_MS),
  });
  const rideId = ride.id;
  await joinTestRide(ride, [sweep, rider]);

  const page = await openApp(lead, `/ride/${rideId}/participants`);
  await getButton(page, '2 riders want to join').click();
  for (const { name } of [sweep, rider]) {
    await getButton(page, `Approve ${name}`).click();
    await expect(getButton(page, `Approve ${name}`)).toBeHidden();
  }
  await getButton(page, 'Done').click();

  await getButton(page, sweep.name).click();
  await getSheetButton(page, 'Make sweep').click();
  await expect(getButton(page, sweep.name)).toContainText('Sweep');
  await getButton(page, rider.name).click();
  await getSheetButton(page, 'Remove from ride').click();
  await getSheetButton(page, /^Remove$/).click();
  await expect(page.getByText('Removed from the ride')).toBeVisible();
  expect(await rider.api.joinRide({ rideId })).toEqual({ status: 'pending' });

  await getButton(page, 'Back').click();
  await getButton(page, 'Ride options').click();
  await getSheetButton(page, 'Hand over').click();
  await page.getByRole('radio', { name: sweep.name }).click();
  await getSheetButton(page, 'Hand over to').click();
  await expect(getButton(page, 'Leave ride')).toBeVisible();
  expect((await sweep.api.getRide({ rideId })).creatorId).toBe(sweep.id);
});

test('acceptance check 3: the lead checks riders in, and Start opens the Live ride map', async ({
  server,
  openApp,
}) => {
  const [lead, early, ticked, late] = await createTestRiders(server, 4);
  const ride = await createTestRide(lead);
  const rideId = ride.id;
  await joinTestRide(ride, [early, ticked, late]);

  const page = await openApp(lead, `/ride/${rideId}`, { permissions: [] });
  await getButton(page, 'I’m here').click();
  await expect(page.getByText('You’re checked in.')).toBeVisible();
  await getButton(page, 'Participants').click();
  await getButton(page, `Check in ${ticked.name}`).click();
  await expect(page.getByText('2 of 4 checked in')).toBeVisible();
  await early.api.setCheckIn({ rideId, userId: early.id });
  await expect(page.getByText('3 of 4 checked in')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Start ride').click();
  await expect(page.getByRole('dialog', { name: 'Allow location' })).toContainText('settings');
  await page.context().grantPermissions(['geolocation']);
  await getSheetButton(page, 'Try again').click();
  await expect(page.getByRole('dialog', { name: '1 rider isn’t here yet' })).toContainText(
    late.name,
  );
  await getSheetButton(page, 'Start now').click();
  await expect(page).toHaveURL(`/app/ride/${rideId}/live`);
  await expect(page.getByRole('region', { name: `Live map of ${ride.title}` })).toBeVisible();
  await waitForMap(page);
  expect((await lead.api.getRide({ rideId })).state).toBe('active');
});

test('a ride is shared and exported, and a series is cancelled from one ride on', async ({
  server,
  openApp,
}) => {
  const lead = await server.createTestUser();
  await createTestRide(lead, { startAt: '2099-01-04T06:00:00+05:30', repeatCount: 3 });
  const [firstRide, { id: rideId }] = (await lead.api.listRides({})).items;
  const { url } = await lead.api.getRideInvite({ rideId });

  const page = await openApp(lead, `/ride/${rideId}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(getButton(page, 'Start opens Sun 11 Jan, 4:00 am')).toBeDisabled();
  await getButton(page, 'Invite riders').click();
  await getSheetButton(page, /^Share$/).click();
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(readClipboard).toContain(url);
  expect(await readClipboard()).toMatch(/Sun 11 Jan, 6:00 am\nMeet at 6:00 am · Bengaluru\n.+ km/);
  await getSheetButton(page, 'Close').click();

  for (const [label, expectedText] of [
    ['Add to calendar', 'BEGIN:VEVENT'],
    ['Export route as GPX', '<trkpt'],
  ]) {
    await getButton(page, 'Ride options').click();
    const download = page.waitForEvent('download');
    await getSheetButton(page, label).click();
    expect(await readFile(await (await download).path(), 'utf8')).toContain(expectedText);
  }

  // The link is recorded instead of opened, since it leads outside the test server.
  const openedUrls = await page.evaluateHandle(() => {
    const urls = [];
    window.open = (openedUrl) => void urls.push(openedUrl);
    return urls;
  });
  await getButton(page, 'Open Mysuru in maps').click();
  expect(await openedUrls.jsonValue()).toEqual([expect.stringContaining('12.2958,76.6394')]);

  await getButton(page, 'Ride options').click();
  await getSheetButton(page, 'Cancel ride').click();
  await page.getByRole('radio', { name: 'This and later ones' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Monsoon break');
  await getSheetButton(page, 'Cancel ride').click();
  await expect(page.getByText('This ride is off. Monsoon break')).toBeVisible();
  expect((await lead.api.listRides({})).items).toEqual([firstRide]);
});

test('notifications open the ride, which a removed member loses at once', async ({
  server,
  openApp,
}) => {
  const [admin, member] = await createTestRiders(server, 2);
  const { id: clubId } = await createTestClub(admin);
  await addTestMember(admin, clubId, member);
  const ride = await createTestRide(admin, { clubId, visibility: 'club' });
  await joinTestRide(ride, [member]);
  const { startAt } = await admin.api.updateRide({
    rideId: ride.id,
    startAt: getTimeFromNow(DAY_MS),
  });

  const page = await openApp(member, '/notifications');
  await expect(getButton(page, `New ride: ${ride.title}`)).toBeVisible();
  await getButton(
    page,
    `from ${formatDayAndTime(ride.startAt)} to ${formatDayAndTime(startAt)}`,
  ).click();
  await expect(page.getByRole('heading', { name: ride.title })).toBeVisible();
  await admin.api.removeMember({ clubId, userId: member.id });
  await expect(page.getByRole('heading', { name: 'Not available' })).toBeVisible();

  const { code } = await admin.api.getRideInvite({ rideId: ride.id });
  await goToRoute(page, `/invite/${code}`);
  await expect(page).toHaveURL(new RegExp(`/club/${clubId}`));
});

test('a club admin takes over a lead’s ride', async ({ server, openApp }) => {
  const [admin, lead] = await createTestRiders(server, 2);
  const { id: clubId } = await createTestClub(admin);
  await addTestMember(admin, clubId, lead, 'lead');
  const ride = await createTestRide(lead, { clubId, visibility: 'club' });
  const page = await openApp(admin, `/ride/${ride.id}`);

  await getButton(page, 'Ride options').click();
  await getSheetButton(page, 'Take charge').click();
  await getSheetButton(page, /^Take over$/).click();
  await expect(getButton(page, 'Participants, 2 going')).toBeVisible();
  expect((await lead.api.getRide({ rideId: ride.id })).creatorId).toBe(admin.id);
});
