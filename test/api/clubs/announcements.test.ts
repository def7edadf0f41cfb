import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { createClubWithCallers, createTestClub } from '../../support/clubs';
import { listNotificationsOfKind } from '../../support/notifications';

const server = await setUpApiTest();

async function countAnnouncementNotifications(rider) {
  return (await listNotificationsOfKind(rider, 'club_announcement')).length;
}

test('an announcement reaches each unmuted member once, and leaves the inbox when deleted', async () => {
  const { clubId, callers } = await createClubWithCallers(server);
  const { admin, lead, member } = callers;
  await admin.api.updateOwnMembership({ clubId, muted: true });
  const announcement = { clubId, id: randomUUID(), text: 'Tank up tonight.' };
  await Promise.all([1, 2].map(() => lead.api.createAnnouncement(announcement)));
  await server.runDueJobs();

  const pushes = server.pushSender.messages.filter(({ body }) => body === announcement.text);
  assert.deepEqual(
    pushes.map(({ userIds }) => userIds),
    [[member.id]],
  );
  assert.equal(await countAnnouncementNotifications(member), 1);
  assert.equal((await admin.api.listAnnouncements({ clubId })).items.length, 1);

  await lead.api.deleteAnnouncement({ clubId, announcementId: announcement.id });
  assert.equal(await countAnnouncementNotifications(member), 0);
});

test('one announcement is pinned at most, also when two are pinned at once', async () => {
  const { clubId, callers } = await createClubWithCallers(server);
  const { admin, lead, member } = callers;
  await Promise.all(
    [admin, lead].map(({ api, name }) =>
      api.createAnnouncement({ clubId, text: name, pinned: true }),
    ),
  );
  const { items } = await member.api.listAnnouncements({ clubId });
  assert.deepEqual(items.map(({ pinned }) => pinned).sort(), [false, true]);

  const announcementId = items.find(({ pinned }) => !pinned).id;
  await lead.api.updateAnnouncement({ clubId, announcementId, pinned: true });
  assert.equal((await member.api.getClub({ clubId })).pinnedAnnouncement.id, announcementId);
  await lead.api.updateAnnouncement({ clubId, announcementId, pinned: false });
  assert.equal((await member.api.getClub({ clubId })).pinnedAnnouncement, null);
});

test('an admin cannot read, pin or delete another club’s announcement through their own club', async () => {
  const [author, otherAdmin] = [await server.createTestUser(), await server.createTestUser()];
  const club = await createTestClub(author);
  const { id } = await author.api.createAnnouncement({ clubId: club.id, text: 'Members only.' });
  const { id: clubId } = await createTestClub(otherAdmin);
  const { api } = otherAdmin;

  await assertRefused(api.createAnnouncement({ clubId, id, text: 'Hello' }), 'ID_CONFLICT');
  await assertRefused(
    api.updateAnnouncement({ clubId, announcementId: id, pinned: true }),
    'NOT_FOUND',
  );
  await assertRefused(api.deleteAnnouncement({ clubId, announcementId: id }), 'NOT_FOUND');
});
