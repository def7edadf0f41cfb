import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { DAY_MS } from '@ghatline/domain/common/time';
import pg from 'pg';
import { setUpApiTest } from '../support/apiTest';
import { addTestMember, createTestClub } from '../support/clubs';
import {
  createActiveTestRide,
  createTestRide,
  createTestRiders,
  getTimeFromNow,
  joinTestRide,
} from '../support/rides';

const server = await setUpApiTest();

/** The statements of the first transaction that `sendRequest` causes. */
async function countStatements(sendRequest) {
  await server.runDueJobs();
  const query = mock.method(pg.Client.prototype, 'query');
  await sendRequest().finally(() => query.mock.restore());
  const statements = query.mock.calls.map(({ this: client, arguments: [statement] }) => ({
    client,
    text: statement.text ?? statement,
  }));
  const beginIndex = statements.findIndex(({ text }) => text.startsWith('BEGIN'));
  return statements
    .slice(beginIndex)
    .filter(({ client }) => client === statements[beginIndex].client)
    .findIndex(({ text }) => text.endsWith('COMMIT'));
}

/** A club whose lead has created `rideCount` full weekly rides, each with a waitlist. */
async function createSeries(rideCount) {
  const [admin, lead, member, waitlistedRider] = await createTestRiders(server, 4);
  const { id: clubId } = await createTestClub(admin);
  await addTestMember(admin, clubId, lead, 'lead');
  await addTestMember(admin, clubId, member);
  const input = { clubId, capacity: 2, repeatCount: rideCount };
  const { id: rideId } = await createTestRide(lead, input);
  for (const ride of (await lead.api.listRides({})).items) {
    await joinTestRide(ride, [member, waitlistedRider]);
  }
  return { admin, lead, clubId, rideId, input };
}

const SERIES_REQUESTS = {
  createRide: ({ lead, input }) => createTestRide(lead, input),
  updateRide: ({ lead, rideId }) =>
    lead.api.updateRide({
      rideId,
      scope: 'following',
      capacity: 3,
      startAt: getTimeFromNow(DAY_MS),
    }),
  cancelRide: ({ lead, rideId }) =>
    lead.api.cancelRide({ rideId, scope: 'following', reason: 'Rain' }),
  leaveClub: ({ lead, clubId }) => lead.api.leaveClub({ clubId }),
  removeMember: ({ admin, lead, clubId }) => admin.api.removeMember({ clubId, userId: lead.id }),
  deleteClub: ({ admin, clubId }) => admin.api.deleteClub({ clubId }),
  signOut: ({ lead }) => lead.api.signOut({}),
};

for (const [name, sendRequest] of Object.entries(SERIES_REQUESTS)) {
  test(`${name} runs as many statements for 4 rides as for 2`, async () => {
    const [shortSeries, longSeries] = await Promise.all([2, 4].map(createSeries));
    assert.equal(
      await countStatements(() => sendRequest(longSeries)),
      await countStatements(() => sendRequest(shortSeries)),
    );
  });
}

/** A rider with `count` of each kind of club and ride that a deletion handles differently. */
async function createOrganiser(count) {
  const [rider, other] = await createTestRiders(server, 2);
  for (let index = 0; index < count; index++) {
    const { id: clubId } = await createTestClub(rider);
    await addTestMember(rider, clubId, other);
    await joinTestRide(await createTestRide(rider, { clubId }), [other]);
    await createActiveTestRide(rider, [], { clubId });
    await createTestRide(rider, { clubId: (await createTestClub(rider)).id });
    await createTestRide(rider);
    await rider.api.joinClub({ clubId: (await createTestClub(other, { privacy: 'approval' })).id });
  }
  return { rider, other };
}

test('requestDeletion runs as many statements for 9 clubs and 12 rides as for 3 and 4', async () => {
  const [small, large] = await Promise.all([1, 3].map(createOrganiser));
  assert.equal(
    await countStatements(() => large.rider.api.requestDeletion({})),
    await countStatements(() => small.rider.api.requestDeletion({})),
  );

  const { items } = await large.other.api.listClubs({ scope: 'mine' });
  assert.deepEqual(
    items.map(({ membership, memberCount, pendingCount }) => [
      membership.role,
      memberCount,
      pendingCount,
    ]),
    Array(6).fill(['admin', 1, 0]),
  );
});
