import { notifyUsers } from '@ghatline/server/core/notifications/notifyUsers';
import { createTestClub } from '../support/clubs';
import { expectAccessible } from './support/accessibility';
import { getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';

test('a join request reaches the bell at once and opens the approval queue', async ({
  server,
  openApp,
}) => {
  const admin = await server.createTestUser();
  const rider = await server.createTestUser({ name: 'Kiran Shetty' });
  const { id: clubId } = await createTestClub(admin, { privacy: 'approval' });
  await admin.api.markNotificationsRead({});
  const page = await openApp(admin);
  const bell = page.getByRole('button', { name: 'Inbox' });
  await expect(bell).toHaveText('');

  await rider.api.joinClub({ clubId });
  await expect(bell).toHaveText('1');
  await bell.click();
  const entry = page.getByRole('button', { name: /^Unread.*Kiran/ });
  await expect(entry).toBeVisible();
  await expectAccessible(page);
  await entry.click();
  await expect(page).toHaveURL(`/app/club/${clubId}/requests`);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('button', { name: /^(?!Unread).*Kiran.*(Just now|ago)$/ }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(bell).toHaveText('');
});

test('the inbox loads older entries on scrolling and marks all of them read', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser();
  for (let index = 1; index <= 45; index++) {
    await server.dependencies.database.runInTransaction((transaction) =>
      notifyUsers(transaction, {
        userIds: [rider.id],
        kind: 'club_announcement',
        title: `Announcement ${index}`,
        body: 'Breakfast is at Maddur.',
        path: '/clubs',
        subjectIds: [],
      }),
    );
  }
  const page = await openApp(rider, '/notifications');
  await expect(getVisibleText(page, '45 unread')).toBeVisible();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getVisibleText(page, /^Announcement 1$/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByRole('button', { name: /^Unread/ })).toHaveCount(0);
  expect((await rider.api.listNotifications({})).unreadCount).toBe(0);
});
