import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, SECOND_MS } from '@ghatline/domain/common/time';
import { notifyUsers } from '@ghatline/server/core/notifications/notifyUsers';
import { addSosInboxEntriesJob } from '@ghatline/server/core/sos/groupDelivery';
import { setUpApiTest } from '../support/apiTest';
import { createTestClub } from '../support/clubs';

const server = await setUpApiTest();
const { database } = server.dependencies;
const DRAFT = {
  kind: 'club_announcement',
  title: 'Title',
  body: 'Body',
  path: '/',
  subjectIds: [],
};

function notifyRider(rider, draftFields = {}) {
  server.timeSource.advanceTime(SECOND_MS);
  return database.runInTransaction((transaction) =>
    notifyUsers(transaction, { ...DRAFT, userIds: [rider.id], ...draftFields }),
  );
}

function countPushes(rider) {
  return server.pushSender.messages.filter(({ userIds }) => userIds.includes(rider.id)).length;
}

test('the inbox is paged, newest first, and an open socket is told', async () => {
  const rider = await server.createTestUser();
  const socket = await server.openSocket(rider);
  for (const title of ['First', 'Second', 'Third']) await notifyRider(rider, { title });

  await socket.waitForMessage('changed', ({ resource }) => resource === 'inbox');
  const firstPage = await rider.api.listNotifications({ limit: 2 });
  const lastPage = await rider.api.listNotifications({ limit: 2, cursor: firstPage.nextCursor });
  const titles = [...firstPage.items, ...lastPage.items].map(({ title }) => title);
  assert.deepEqual(titles, ['Third', 'Second', 'First']);
  assert.deepEqual([lastPage.nextCursor, lastPage.unreadCount], [null, 3]);
});

test('a burst is one entry until its recipient, and nobody else, reads it', async () => {
  const [rider, otherRider] = [await server.createTestUser(), await server.createTestUser()];
  await notifyRider(rider, { groupKey: 'requests', title: '1 request' });
  await notifyRider(rider, { groupKey: 'requests', title: '2 requests' });
  const notificationIds = (await rider.api.listNotifications({})).items.map(({ id }) => id);

  await otherRider.api.markNotificationsRead({ notificationIds });
  assert.equal((await rider.api.listNotifications({})).unreadCount, 1);
  assert.equal((await rider.api.markNotificationsRead({ notificationIds })).unreadCount, 0);

  await notifyRider(rider, { groupKey: 'requests', title: '3 requests' });
  const titles = (await rider.api.listNotifications({})).items.map(({ title }) => title);
  assert.deepEqual(titles, ['3 requests', '2 requests']);
});

test('a failed push is retried', async () => {
  const rider = await server.createTestUser();
  server.pushSender.onSend = () => Promise.reject(new Error('push is down'));
  await notifyRider(rider);
  await server.runDueJobs();
  assert.equal(countPushes(rider), 0);

  server.pushSender.onSend = undefined;
  server.timeSource.advanceTime(HOUR_MS);
  await server.runDueJobs();
  assert.equal(countPushes(rider), 1);
});

test('a transaction that rolls back notifies nobody', async () => {
  const rider = await server.createTestUser();
  const failingTransaction = database.runInTransaction(async (transaction) => {
    await notifyUsers(transaction, { ...DRAFT, userIds: [rider.id] });
    throw new Error('use case failed');
  });
  await assert.rejects(failingTransaction, /use case failed/);

  await server.runDueJobs();
  assert.equal(countPushes(rider), 0);
  assert.deepEqual((await rider.api.listNotifications({})).items, []);
});

test('an SOS inbox job that runs again adds no entry, even after the first is read', async () => {
  const [sender, rider] = [await server.createTestUser(), await server.createTestUser()];
  const club = await createTestClub(sender, { privacy: 'open' });
  await rider.api.joinClub({ clubId: club.id });
  const { id: alertId } = await sender.api.sendSosAlert({});
  await rider.api.markNotificationsRead({});

  await addSosInboxEntriesJob.run(server.dependencies, { alertId, state: 'active' });

  const { items, unreadCount } = await rider.api.listNotifications({});
  assert.deepEqual([items.map(({ kind }) => kind), unreadCount], [['sos_alert'], 0]);
});
