import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, SECOND_MS } from '@ghatline/domain/common/time';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { addTestMember, createTestClub } from '../../support/clubs';
import { listNotificationsOfKind } from '../../support/notifications';
import { createTestRiders } from '../../support/rides';

const server = await setUpApiTest();

async function createScenario(privacy = 'approval') {
  const admin = await server.createTestUser({ name: 'Meera Hegde' });
  const rider = await server.createTestUser({ name: 'Aditya Rao' });
  const { id: clubId } = await createTestClub(admin, { privacy, joinQuestions: ['Why?'] });
  return { admin, rider, clubId, userIds: [rider.id] };
}

test('an open club admits at once, and concurrent taps make one member', async () => {
  const { admin, rider, clubId } = await createScenario('open');
  const results = await Promise.all([1, 2, 3].map(() => rider.api.joinClub({ clubId })));

  for (const result of results) assert.deepEqual(result, { role: 'member', status: 'active' });
  assert.equal((await rider.api.getClub({ clubId })).memberCount, 2);
  assert.deepEqual(await admin.api.joinClub({ clubId }), { role: 'admin', status: 'active' });
});

test('a request keeps its answers under the questions that were asked', async () => {
  const { admin, rider, clubId } = await createScenario();
  await rider.api.joinClub({ clubId, answers: ['For the ghats'] });
  await rider.api.joinClub({ clubId });
  await admin.api.updateClub({ clubId, joinQuestions: ['Which bike?'] });

  const [request] = (await admin.api.listClubMembers({ clubId, status: 'pending' })).items;
  assert.deepEqual(request.answers, [{ question: 'Why?', answer: 'For the ghats' }]);
  assert.deepEqual(
    [request.name, request.city, request.phone],
    ['Aditya Rao', 'Bengaluru', undefined],
  );
});

test('an approval reaches the inbox and the push sender once, however often it is sent', async () => {
  const { admin, rider, clubId, userIds } = await createScenario();
  await rider.api.joinClub({ clubId });
  const result = await admin.api.approveMembers({ clubId, userIds });

  assert.deepEqual(await admin.api.approveMembers({ clubId, userIds }), result);
  assert.equal((await rider.api.getClub({ clubId })).membership.status, 'active');
  assert.deepEqual(
    (await listNotificationsOfKind(rider, 'club_join_approved')).map(({ path }) => path),
    [`/club/${clubId}`],
  );
  await server.runDueJobs();
  assert.equal(
    server.pushSender.messages.filter((push) => push.userIds.includes(rider.id)).length,
    1,
  );
});

test('a declined rider sees the reason and can ask again', async () => {
  const { admin, rider, clubId, userIds } = await createScenario();
  await rider.api.joinClub({ clubId });
  await admin.api.declineMembers({ clubId, userIds, reason: 'We are full.' });

  const { membership } = await rider.api.getClub({ clubId });
  assert.deepEqual([membership.status, membership.declineReason], ['declined', 'We are full.']);
  assert.equal(
    (await listNotificationsOfKind(rider, 'club_join_declined'))[0].body,
    'We are full.',
  );
  assert.equal((await rider.api.joinClub({ clubId })).status, 'pending');
});

test('a withdrawn request is skipped, and the others in the batch are decided', async () => {
  const { admin, rider, clubId } = await createScenario();
  const otherRider = await server.createTestUser();
  for (const { api } of [rider, otherRider]) await api.joinClub({ clubId });
  await rider.api.leaveClub({ clubId });

  assert.deepEqual(await admin.api.approveMembers({ clubId, userIds: [rider.id, otherRider.id] }), {
    decidedUserIds: [otherRider.id],
    skipped: [{ userId: rider.id, explanation: 'Aditya withdrew the request.' }],
  });
  assert.equal((await rider.api.getClub({ clubId })).membership, null);
});

test('of two admins who decide one request at once, the first wins and the second is told', async () => {
  const { admin, rider, clubId, userIds } = await createScenario();
  const otherAdmin = await server.createTestUser({ name: 'Vikram Pai' });
  await addTestMember(admin, clubId, otherAdmin, 'admin');
  await rider.api.joinClub({ clubId });

  const [approval, decline] = await Promise.allSettled([
    admin.api.approveMembers({ clubId, userIds }),
    otherAdmin.api.declineMembers({ clubId, userIds }),
  ]);

  assert.notEqual(approval.status, decline.status);
  const { code, fields } = approval.reason ?? decline.reason;
  const { membership } = await rider.api.getClub({ clubId });
  assert.equal(code, 'REQUEST_ALREADY_DECIDED');
  assert.deepEqual(
    [membership.status, fields.userIds],
    approval.reason
      ? ['declined', 'Vikram already declined Aditya.']
      : ['active', 'Meera already approved Aditya.'],
  );
});

test('a burst of requests is pushed once, and ends with the throttle interval or the queue', async () => {
  const { admin, clubId } = await createScenario();
  const userIds = [];
  async function countPushesAfterRequest(delayMs) {
    server.timeSource.advanceTime(delayMs);
    const rider = await server.createTestUser();
    userIds.push(rider.id);
    await rider.api.joinClub({ clubId });
    await server.runDueJobs();
    return server.pushSender.messages.filter((push) => push.userIds.includes(admin.id)).length;
  }

  assert.equal(await countPushesAfterRequest(0), 1);
  assert.equal(await countPushesAfterRequest(SECOND_MS), 1);
  assert.equal(await countPushesAfterRequest(HOUR_MS), 2);

  await admin.api.approveMembers({ clubId, userIds: userIds.slice(1) });
  assert.equal((await listNotificationsOfKind(admin, 'club_join_requested'))[0].readAt, null);
  await admin.api.approveMembers({ clubId, userIds });
  assert.notEqual((await listNotificationsOfKind(admin, 'club_join_requested'))[0].readAt, null);
  assert.equal(await countPushesAfterRequest(SECOND_MS), 3);
});

test('a burst of requests is one inbox entry, and a milestone is announced once', async () => {
  const { admin, clubId } = await createScenario();
  const riders = await createTestRiders(server, 9);
  await Promise.all(riders.map(({ api }) => api.joinClub({ clubId })));

  const [entry, ...otherEntries] = await listNotificationsOfKind(admin, 'club_join_requested');
  assert.match(entry.title, /and 8 others want to join$/);
  assert.deepEqual([entry.path, otherEntries], [`/club/${clubId}/requests`, []]);

  await admin.api.approveMembers({ clubId, userIds: riders.map(({ id }) => id) });
  await admin.api.markNotificationsRead({});
  await riders[0].api.leaveClub({ clubId });
  const { items } = await riders[0].api.listClubMilestones({ clubId });
  assert.deepEqual(
    items.map(({ kind, threshold, value, reachedAt }) => [
      kind,
      threshold,
      value,
      reachedAt !== null,
    ]),
    [
      ['members', 10, 9, true],
      ['members', 25, 9, false],
      ['rides', 1, 0, false],
      ['km', 500, 0, false],
    ],
  );
  await addTestMember(admin, clubId, riders[0]);
  assert.deepEqual(
    (await listNotificationsOfKind(admin, 'club_milestone')).map(({ body }) => body),
    ['10 members'],
  );
});

test('a removed lead needs approval in an open club, whatever they try, and returns as a member', async () => {
  const { admin, rider, clubId, userIds } = await createScenario('open');
  await addTestMember(admin, clubId, rider, 'lead');
  await admin.api.removeMember({ clubId, userId: rider.id });

  for (const resetRequest of [
    () => rider.api.leaveClub({ clubId }),
    () => rider.api.leaveClub({ clubId }),
    () => admin.api.declineMembers({ clubId, userIds }),
  ]) {
    await resetRequest();
    assert.equal((await rider.api.joinClub({ clubId })).status, 'pending');
  }
  await admin.api.approveMembers({ clubId, userIds });
  assert.deepEqual(await rider.api.joinClub({ clubId }), { role: 'member', status: 'active' });
});

test('a ban lasts until an admin lifts it', async () => {
  const { admin, rider, clubId } = await createScenario('open');
  await rider.api.joinClub({ clubId });
  await admin.api.removeMember({ clubId, userId: rider.id, ban: true });
  await admin.api.removeMember({ clubId, userId: rider.id });
  await rider.api.leaveClub({ clubId });
  await assertRefused(rider.api.joinClub({ clubId }), 'BANNED');

  await admin.api.unbanMember({ clubId, userId: rider.id });
  assert.equal((await rider.api.joinClub({ clubId })).status, 'pending');
});
