import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { addTestMember, createTestClub } from '../../support/clubs';
import { createTestPhoto } from '../../support/images';

const server = await setUpApiTest();
const admin = await server.createTestUser({ name: 'Meera Hegde' });

test('the founder is the admin and earns club_founder once', async () => {
  const founder = await server.createTestUser();
  const club = await createTestClub(founder);
  await createTestClub(founder);

  assert.deepEqual(
    [club.membership.role, club.membership.status, club.memberCount],
    ['admin', 'active', 1],
  );
  const codes = await server.db.queryValues(sql`
    SELECT code FROM achievements WHERE user_id = ${founder.id}`);
  assert.deepEqual(codes, ['club_founder']);
});

test('concurrent retries with one id create one club, which another rider cannot claim', async () => {
  const founder = await server.createTestUser();
  const id = randomUUID();
  const clubs = await Promise.all([1, 2, 3].map(() => createTestClub(founder, { id })));

  assert.deepEqual(clubs, [clubs[0], clubs[0], clubs[0]]);
  assert.equal((await founder.api.listClubs({ scope: 'mine' })).items.length, 1);
  await assertRefused(createTestClub(admin, { id }), 'ID_CONFLICT');
});

for (const [field, value] of [
  ['name', '  '],
  ['name', 'a'.repeat(61)],
  ['description', 'a\0b'],
  ['lat', 91],
  ['privacy', 'secret'],
  ['joinQuestions', ['One?', 'Two?', 'Three?', 'Four?']],
]) {
  test(`${field} ${JSON.stringify(value).slice(0, 20)} is refused by name`, async () => {
    await assertRefused(createTestClub(admin, { [field]: value }), 'INVALID_INPUT', field);
  });
}

test('an edit changes only the given fields, and never roadsideEligible', async () => {
  const club = await createTestClub(admin, {
    rules: 'Full gear.',
    joinQuestions: ['Why?'],
    roadsideEligible: true,
  });
  const edited = await admin.api.updateClub({
    clubId: club.id,
    name: 'New',
    roadsideEligible: true,
  });
  assert.deepEqual(edited, { ...club, name: 'New', roadsideEligible: false });
});

test('the audit log says who changed what, and omits requests that changed nothing', async () => {
  const { id: clubId, name } = await createTestClub(admin, { privacy: 'approval' });
  const rider = await addTestMember(
    admin,
    clubId,
    await server.createTestUser({ name: 'Kiran' }),
    'lead',
  );
  await admin.api.changeMemberRole({ clubId, userId: rider.id, role: 'lead' });
  await admin.api.updateClub({ clubId, name, rules: 'Full gear.' });
  await admin.api.updateClub({ clubId, name });
  await admin.api.removeMember({ clubId, userId: rider.id, ban: true });
  await admin.api.removeMember({ clubId, userId: rider.id, ban: true });

  const firstPage = await admin.api.listAuditEntries({ clubId, limit: 3 });
  const lastPage = await admin.api.listAuditEntries({ clubId, cursor: firstPage.nextCursor });
  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map((entry) => [
      entry.actorName,
      entry.action,
      entry.targetName,
      entry.details,
    ]),
    [
      ['Meera Hegde', 'member_banned', 'Kiran', {}],
      ['Meera Hegde', 'club_edited', null, { changedFields: ['rules'] }],
      ['Meera Hegde', 'role_changed', 'Kiran', { previousRole: 'member', role: 'lead' }],
      ['Meera Hegde', 'request_approved', 'Kiran', {}],
      ['Meera Hegde', 'club_created', null, {}],
    ],
  );
});

test('deleting a club tells its members, refreshes their screens and deletes its emblem', async () => {
  const { id: clubId } = await createTestClub(admin);
  const member = await addTestMember(admin, clubId, await server.createTestUser());
  const file = await createTestPhoto();
  const { emblemUrl } = await admin.api.setClubEmblem({ clubId, file });
  await admin.api.createAnnouncement({ clubId, text: 'Last ride on Sunday.' });
  assert.equal((await fetch(server.url + emblemUrl)).status, 200);
  const socket = await server.openSocket(member);

  await admin.api.deleteClub({ clubId });

  await socket.waitForMessage('changed', ({ id }) => id === clubId);
  await assertRefused(member.api.getClub({ clubId }), 'NOT_FOUND');
  await assertRefused(member.api.listClubMembers({ clubId }), 'NOT_FOUND');
  const { items } = await member.api.listNotifications({});
  assert.deepEqual(
    items.map(({ kind }) => kind),
    ['club_deleted'],
  );
  assert.equal((await fetch(server.url + emblemUrl)).status, 404);
});
