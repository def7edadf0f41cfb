import { readFile } from 'node:fs/promises';
import { insertTestMembers } from '../support/clubs';
import { createTestRide, joinTestRide } from '../support/rides';
import { expectAccessible } from './support/accessibility';
import { getButton, getVisibleText } from './support/app';
import { chooseClubOption, createClubScenario } from './support/clubs';
import { expect, test } from './support/fixtures';

test('acceptance check 9: the only admin is told why they cannot leave, and hands over', async ({
  server,
  openApp,
}) => {
  const { admin, member, clubId, path } = await createClubScenario(server);
  const page = await openApp(admin, path);
  await chooseClubOption(page, 'Leave club');
  await expect(getVisibleText(page, 'A club needs at least one admin')).toBeVisible();
  await expect(getButton(page, 'Choose the new admin')).toBeDisabled();

  await page.getByRole('radio', { name: 'Kiran Shetty' }).click();
  await expectAccessible(page);
  await getButton(page, 'Make Kiran admin and leave').click();
  await expect(getButton(page, 'Join club')).toBeVisible();
  expect((await member.api.getClub({ clubId })).membership.role).toBe('admin');
});

test('a role change, a ban and an unban reach the member’s open screen and the audit log', async ({
  server,
  openApp,
}) => {
  const { admin, member, clubId, path } = await createClubScenario(server);
  const ride = await createTestRide(admin, { clubId, visibility: 'club' });
  await joinTestRide(ride, [member]);
  const [page, memberPage] = await Promise.all([openApp(admin, path), openApp(member, path)]);
  await expect(getVisibleText(memberPage, ride.title)).toBeVisible();

  await page.getByRole('tab', { name: 'Members' }).click();
  await getButton(page, /Kiran Shetty/).click();
  await page.getByRole('dialog').getByRole('radio', { name: /^Lead/ }).click();
  await expectAccessible(page);
  await getButton(page, 'Make Kiran a lead').click();
  await expect(getButton(memberPage, 'Create ride')).toBeVisible();

  await getButton(page, /Kiran Shetty/).click();
  await getButton(page, /Remove from club.*They lose their place on 1 ride/).click();
  await page.getByRole('switch', { name: 'Also ban Kiran' }).click();
  await getButton(page, 'Remove and ban').click();
  await expect(getVisibleText(memberPage, 'An admin has banned you')).toBeVisible();
  await expect(getVisibleText(memberPage, ride.title)).toBeHidden();

  await chooseClubOption(page, 'Banned riders');
  await getButton(page, 'Unban Kiran Shetty').click();
  await expect(getButton(memberPage, 'Ask to join')).toBeVisible();

  await getButton(page, 'Back').click();
  await chooseClubOption(page, 'Audit log');
  await expect(
    getVisibleText(page, 'Meera Hegde changed Kiran Shetty from member to lead'),
  ).toBeVisible();
  await expectAccessible(page);
});

test('the roster pages as it scrolls, filters, searches and exports', async ({
  server,
  openApp,
}) => {
  const { admin, clubId, path } = await createClubScenario(server);
  await insertTestMembers(server, clubId, 250);
  const page = await openApp(admin, `${path}?tab=members`);
  const rows = getButton(page, /Joined \w+ \d{4}/);

  await page.getByRole('radio', { name: 'Admins' }).click();
  await expect(rows).toHaveText([/Meera Hegde \(you\)/]);
  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByRole('textbox', { name: 'Search members' }).fill('shet');
  await expect(rows).toHaveText([/Kiran Shetty/]);
  await getButton(page, 'Clear').click();

  await getButton(page, /^Member 1 /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getButton(page, /^Member 250 /)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });
  expect(await rows.count()).toBeLessThan(60);

  const download = page.waitForEvent('download');
  await chooseClubOption(page, 'Export members');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Member 250,Member');
});

test('an announcement is pinned on the club’s page, and does not notify a member who muted it', async ({
  server,
  openApp,
}) => {
  const { admin, member, path } = await createClubScenario(server);
  const [page, memberPage] = await Promise.all([openApp(admin, path), openApp(member, path)]);
  await chooseClubOption(memberPage, /^Mute club/);
  await expect(getVisibleText(memberPage, 'Club muted')).toBeVisible();

  await getButton(page, /^Announcements/).click();
  await getButton(page, 'New announcement').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Tank up tonight.');
  await page.getByRole('switch', { name: 'Pin' }).click();
  await getButton(page, /^Post$/).click();
  await expect(getButton(memberPage, /Tank up tonight/)).toBeVisible();
  expect((await member.api.listNotifications({})).items).toEqual([]);
  await expectAccessible(page);

  await getButton(page, 'Announcement options').click();
  await getButton(page, /^Delete$/).click();
  await getButton(page, 'Delete announcement').click();
  await expect(getVisibleText(page, 'No announcements yet')).toBeVisible();
  await expect(getButton(memberPage, /Tank up tonight/)).toBeHidden();
});

test('the browser’s Back button asks before it discards a typed club', async ({
  server,
  openApp,
}) => {
  const { admin } = await createClubScenario(server);
  const page = await openApp(admin);
  await page.getByRole('tab', { name: 'Clubs' }).click();
  await getButton(page, 'Create club').click();
  await page.getByRole('textbox', { name: 'Club name' }).pressSequentially('Ghat');

  // page.goBack() would wait for the navigation that the form cancels.
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await expect(page.getByRole('heading', { name: 'Discard changes?' })).toBeVisible();
  await expect(page).toHaveURL(/\/club\/new$/);
  await getButton(page, /^Discard$/).click();
  await expect(page).toHaveURL(/\/clubs$/);
});
