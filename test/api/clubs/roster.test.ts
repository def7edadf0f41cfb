import assert from 'node:assert/strict';
import { test } from 'node:test';
import { creditClubs } from '@ghatline/server/core/clubs/milestones';
import { parse } from 'csv-parse/sync';
import sql from 'sql-template-tag';
import { setUpApiTest } from '../../support/apiTest';
import { addTestMember, createTestClub, insertTestMembers } from '../../support/clubs';
import { listAllItems } from '../../support/paging';

const server = await setUpApiTest();
const admin = await server.createTestUser({ name: 'Meera Hegde' });

async function findMember(viewer, clubId, { id }, status) {
  const { items } = await viewer.api.listClubMembers({ clubId, status });
  return items.find(({ userId }) => userId === id);
}

test('a roster of 2,000 pages without gaps, and the club detail stays under 10 KB', async () => {
  const { id: clubId } = await createTestClub(admin);
  await insertTestMembers(server, clubId, 1998);
  await addTestMember(admin, clubId, await server.createTestUser({ name: 'Kiran Shetty' }), 'lead');

  const members = await listAllItems(admin.api.listClubMembers, { clubId, limit: 100 });

  assert.deepEqual(
    [members.length, new Set(members.map(({ userId }) => userId)).size],
    [2000, 2000],
  );
  assert.deepEqual(
    members.slice(0, 3).map(({ role }) => role),
    ['admin', 'lead', 'member'],
  );
  for (const filter of [{ role: 'lead' }, { q: 'shet  KIR' }]) {
    const { items } = await admin.api.listClubMembers({ clubId, ...filter });
    assert.deepEqual(
      items.map(({ name }) => name),
      ['Kiran Shetty'],
    );
  }
  const club = await admin.api.getClub({ clubId });
  assert.equal(club.memberCount, 2000);
  assert.ok(Buffer.byteLength(JSON.stringify(club)) < 10_000);
});

test('a roster search finds a renamed member by the new name only', async () => {
  const { id: clubId } = await createTestClub(admin);
  const rider = await addTestMember(
    admin,
    clubId,
    await server.createTestUser({ name: 'Pooja Rao' }),
  );
  await rider.api.updateProfile({ name: 'Pooja Nair' });

  const countMatches = async (q) => (await admin.api.listClubMembers({ clubId, q })).items.length;
  assert.deepEqual([await countMatches('NAIR'), await countMatches('rao')], [1, 0]);
});

test('answers and a shown number reach only admins, and the number only while it is shown', async () => {
  const { id: clubId } = await createTestClub(admin, { joinQuestions: ['Why?'] });
  const lead = await addTestMember(admin, clubId, await server.createTestUser(), 'lead');
  const rider = await server.createTestUser();
  await rider.api.joinClub({ clubId, answers: ['Ghats'], sharePhone: true });

  const adminView = await findMember(admin, clubId, rider);
  const leadView = await findMember(lead, clubId, rider);
  assert.deepEqual([adminView.phone, adminView.answers.length], [rider.phone, 1]);
  assert.deepEqual([leadView.phone, leadView.answers], [undefined, undefined]);

  await rider.api.updateOwnMembership({ clubId, sharePhone: false });
  assert.equal((await findMember(admin, clubId, rider)).phone, undefined);
});

test('a private profile shows its city and bikes with its request, and not on the roster', async () => {
  const { id: clubId } = await createTestClub(admin, { privacy: 'approval' });
  const rider = await server.createTestUser({ visibility: 'private' });
  await server.db.executeStatement(sql`
    INSERT INTO bikes (user_id, make, model, year, created_at)
    VALUES (${rider.id}, 'Jawa', '42', 2022, now())`);
  await rider.api.joinClub({ clubId });
  const request = await findMember(admin, clubId, rider, 'pending');
  await admin.api.approveMembers({ clubId, userIds: [rider.id] });
  const member = await findMember(admin, clubId, rider);

  assert.deepEqual([request.city, request.bikes], ['Bengaluru', ['Jawa 42']]);
  assert.deepEqual([member.city, member.bikes], ['', []]);
});

test('a clubs-only profile hides its city from a club that the rider is no longer in', async () => {
  const { id: clubId } = await createTestClub(admin);
  const rider = await server.createTestUser();
  await addTestMember(admin, clubId, rider);
  assert.equal((await findMember(admin, clubId, rider)).city, 'Bengaluru');
  await admin.api.removeMember({ clubId, userId: rider.id, ban: true });
  assert.equal((await findMember(admin, clubId, rider, 'banned')).city, '');
});

test('the CSV has a byte order mark, keeps every name as text, and holds only shown numbers', async () => {
  const { id: clubId } = await createTestClub(admin, { joinQuestions: ['=Why?'] });
  const names = ['=SUM(A1)', '@cmd', 'a;b,c\n"d"', '<b>x</b>', 'ಮೀರಾ ಹೆಗಡೆ'];
  for (const name of names) {
    const { api } = await server.createTestUser({ name });
    await api.joinClub({ clubId, answers: ['+1 for ghats'], sharePhone: name === '@cmd' });
  }

  const { bytes } = await admin.api.exportClubMembers({ clubId });
  const [, ...rows] = parse(Buffer.from(bytes), { bom: true, columns: true });
  assert.deepEqual([...bytes.slice(0, 3)], [0xef, 0xbb, 0xbf]);
  assert.deepEqual(
    rows.map((row) => row.Name),
    ["'=SUM(A1)", "'@cmd", ...names.slice(2)],
  );
  assert.match(rows.map((row) => row.Phone).join(), /^,98450 \d{5},,,$/);
  assert.equal(rows[0]["'=Why?"], "'+1 for ghats");
});

test('a completed ride counts for the club, its milestones and the riders who were present', async () => {
  const { id: clubId } = await createTestClub(admin);
  const rider = await addTestMember(admin, clubId, await server.createTestUser());
  const endedAt = await server.dependencies.database.runInTransaction(async (transaction) => {
    await creditClubs(transaction, [
      { clubId, rideCount: 1, distanceKm: 1200, userIds: [rider.id] },
    ]);
    return transaction.now;
  });

  const { items } = await admin.api.listClubMembers({ clubId });
  assert.deepEqual(
    items.map(({ completedRideCount, lastRideAt }) => [completedRideCount, lastRideAt]),
    [
      [0, null],
      [1, endedAt.toISOString()],
    ],
  );
  const club = await admin.api.getClub({ clubId });
  assert.deepEqual([club.completedRideCount, club.totalKm], [1, 1200]);
  assert.equal((await rider.api.listNotifications({})).items[0].body, 'First ride and 1,000 km');
});
