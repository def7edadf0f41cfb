import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ApiError } from '@ghatline/domain/contract/errors';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { setUpApiTest } from '../../support/apiTest';
import { assertRefused } from '../../support/assertions';
import { addTestMember, createTestClub } from '../../support/clubs';
import { createTestRiders } from '../../support/rides';

const server = await setUpApiTest();
const riders = await createTestRiders(server, 4);
const [admin, rider, outsider] = riders;

async function createClubWithRider(role, privacy = 'open') {
  const { id: clubId } = await createTestClub(admin, { privacy });
  await addTestMember(admin, clubId, rider, role);
  return clubId;
}

function readCounts(clubId) {
  return server.db.queryRow(sql`
    SELECT member_count, pending_count,
      count(*) FILTER (WHERE status = 'active') AS active_row_count,
      count(*) FILTER (WHERE status = 'pending') AS pending_row_count,
      count(*) FILTER (WHERE status = 'active' AND role = 'admin') AS admin_count
    FROM clubs JOIN memberships ON club_id = id WHERE id = ${clubId} GROUP BY id`);
}

test('acceptance check 9: the only admin cannot leave, demote themself or remove themself', async () => {
  const clubId = await createClubWithRider('lead');
  const userId = admin.id;
  await assertRefused(admin.api.leaveClub({ clubId }), 'LAST_ADMIN');
  await assertRefused(admin.api.leaveClub({ clubId, successorId: userId }), 'LAST_ADMIN');
  await assertRefused(admin.api.changeMemberRole({ clubId, userId, role: 'lead' }), 'LAST_ADMIN');
  await assertRefused(admin.api.removeMember({ clubId, userId, ban: true }), 'LAST_ADMIN');
});

test('handing over and leaving is one request, which fails as a whole', async () => {
  const clubId = await createClubWithRider('member', 'approval');
  await outsider.api.joinClub({ clubId });
  await assertRefused(admin.api.leaveClub({ clubId, successorId: outsider.id }), 'NOT_A_MEMBER');

  await admin.api.leaveClub({ clubId, successorId: rider.id });
  assert.equal((await admin.api.getClub({ clubId })).membership, null);
  assert.equal((await rider.api.getClub({ clubId })).membership.role, 'admin');
  assert.equal((await rider.api.listNotifications({})).items[0].title, 'You’re now an admin');
});

test('a lead cannot appoint an admin by leaving', async () => {
  const clubId = await createClubWithRider('lead');
  await addTestMember(admin, clubId, outsider);
  await assertRefused(rider.api.leaveClub({ clubId, successorId: outsider.id }), 'FORBIDDEN');
});

const OPERATIONS = {
  join: (_actor, target, clubId) => target.api.joinClub({ clubId, sharePhone: true }),
  leave: (actor, _target, clubId) => actor.api.leaveClub({ clubId }),
  handOver: (actor, { id }, clubId) => actor.api.leaveClub({ clubId, successorId: id }),
  approve: (actor, { id }, clubId) => actor.api.approveMembers({ clubId, userIds: [id] }),
  decline: (actor, { id }, clubId) => actor.api.declineMembers({ clubId, userIds: [id] }),
  promote: (actor, { id }, clubId) =>
    actor.api.changeMemberRole({ clubId, userId: id, role: 'admin' }),
  demote: (actor, { id }, clubId) =>
    actor.api.changeMemberRole({ clubId, userId: id, role: 'lead' }),
  remove: (actor, { id }, clubId) => actor.api.removeMember({ clubId, userId: id }),
  ban: (actor, { id }, clubId) => actor.api.removeMember({ clubId, userId: id, ban: true }),
  unban: (actor, { id }, clubId) => actor.api.unbanMember({ clubId, userId: id }),
};

for (const name of ['demote', 'remove', 'leave']) {
  test(`when both admins ${name} at the same moment, exactly one succeeds`, async () => {
    const clubIds = await Promise.all([1, 2, 3, 4, 5].map(() => createClubWithRider('admin')));
    for (const clubId of clubIds) {
      const results = await Promise.allSettled([
        OPERATIONS[name](admin, rider, clubId),
        OPERATIONS[name](rider, admin, clubId),
      ]);
      assert.deepEqual(results.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
      assert.equal((await readCounts(clubId)).adminCount, 1);
    }
  });
}

test('after any sequence of concurrent operations, an admin exists and the counts agree', async () => {
  const riderIndex = fc.nat(riders.length - 1);
  const operationName = fc.constantFrom(
    'join',
    'join',
    'approve',
    'promote',
    ...Object.keys(OPERATIONS),
  );
  const batch = fc.array(fc.tuple(operationName, riderIndex, riderIndex), {
    minLength: 1,
    maxLength: 4,
  });
  function ignoreRefusal(error) {
    if (!(error instanceof ApiError) || error.status >= 500) throw error;
  }

  const property = fc.asyncProperty(
    fc.constantFrom('open', 'approval'),
    fc.array(batch, { minLength: 12, maxLength: 20 }),
    async (privacy, batches) => {
      const clubId = await createClubWithRider('admin', privacy);
      for (const operations of batches) {
        await Promise.all(
          operations.map(([name, actorIndex, targetIndex]) =>
            OPERATIONS[name](riders[actorIndex], riders[targetIndex], clubId).catch(ignoreRefusal),
          ),
        );
        const counts = await readCounts(clubId);
        assert.ok(counts.adminCount >= 1);
        assert.equal(counts.memberCount, counts.activeRowCount);
        assert.equal(counts.pendingCount, counts.pendingRowCount);
      }
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 15 });
});
