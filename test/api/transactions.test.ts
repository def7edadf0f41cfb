import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createRosterEntry } from '@ghatline/domain/rides/roster';
import pg from 'pg';
import { setUpApiTest } from '../support/apiTest';
import { assertRefused } from '../support/assertions';
import { createTestClub } from '../support/clubs';
import { createActiveTestRide, createTestRide } from '../support/rides';
import { waitUntil } from '../support/waitUntil';

const FOREIGN_KEY_SQLSTATE = '23503';

const server = await setUpApiTest();

for (const isFollowedByRead of [false, true]) {
  test(`a write that fails before ${isFollowedByRead ? 'a read' : 'the commit'} rolls back with its own error`, async () => {
    const { id: userId, api, name } = await server.createTestUser();
    const result = server.dependencies.database.runInTransaction(async (transaction) => {
      const { users, participants, now } = transaction;
      await users.updateUser(userId, { name: 'Changed' });
      const participant = { ...createRosterEntry(userId, 'joined'), rideId: randomUUID() };
      await participants.upsertParticipants([participant], now);
      if (isFollowedByRead) await users.getUser(userId);
    });

    await assert.rejects(result, { code: FOREIGN_KEY_SQLSTATE });
    assert.equal((await api.getCurrentUser({})).name, name);
  });
}

/** Returns once the request waits for the rows that `client` has locked. */
async function blockRequest(context, rowSource, id, sendRequest) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  context.after(() => client.end());
  await client.query('BEGIN');
  await client.query(`SELECT FROM ${rowSource} FOR UPDATE`, [id]);

  const response = sendRequest();
  response.catch(() => undefined);
  const blockedPid = await waitUntil(async () => {
    const { rows } = await client.query(
      'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rows[0]?.pid;
  });
  return { client, response, blockedPid };
}

async function createActiveClubRide() {
  const admin = await server.createTestUser();
  const { id: clubId } = await createTestClub(admin);
  const { id: rideId } = await createActiveTestRide(admin, [], { clubId });
  return { api: admin.api, clubId, rideId };
}

test('a deadlock is retried, although it also fails a concurrent statement', async (context) => {
  const { api, clubId, rideId } = await createActiveClubRide();
  const { client, response } = await blockRequest(
    context,
    'memberships WHERE club_id = $1',
    clubId,
    () => api.endRide({ rideId }),
  );
  // The request has waited longer, so PostgreSQL aborts it, except on an overloaded machine.
  await client.query('SELECT FROM rides WHERE id = $1 FOR UPDATE', [rideId]).catch(() => undefined);
  await client.query('ROLLBACK');

  assert.equal((await response).state, 'completed');
  assert.equal((await api.getClub({ clubId })).completedRideCount, 1);
});

test('a cancelled lock is SERVICE_UNAVAILABLE, although it also fails a submitted statement', async (context) => {
  const { api, clubId, rideId } = await createActiveClubRide();
  const { client, response, blockedPid } = await blockRequest(
    context,
    'clubs WHERE id = $1',
    clubId,
    () => api.endRide({ rideId }),
  );
  // It has the SQLSTATE of a statement timeout.
  await client.query('SELECT pg_cancel_backend($1)', [blockedPid]);
  await assertRefused(response, 'SERVICE_UNAVAILABLE');
});

for (const name of ['updateRide', 'cancelRide']) {
  test(`${name} locks the rides of a series in the order of their ids`, async (context) => {
    const creator = await server.createTestUser();
    await createTestRide(creator, { repeatCount: 2 });
    const [lowerId, rideId] = (await creator.api.listRides({})).items.map(({ id }) => id).sort();
    const { client, response } = await blockRequest(context, 'rides WHERE id = $1', lowerId, () =>
      creator.api[name]({ rideId, scope: 'following' }),
    );

    await assert.doesNotReject(
      client.query('SELECT FROM rides WHERE id = $1 FOR UPDATE NOWAIT', [rideId]),
    );
    await client.query('ROLLBACK');
    assert.equal((await response).id, rideId);
  });
}

test('requestDeletion locks a club before its membership', async (context) => {
  const rider = await server.createTestUser();
  const { id: clubId } = await createTestClub(rider);
  const { client, response } = await blockRequest(context, 'clubs WHERE id = $1', clubId, () =>
    rider.api.requestDeletion({}),
  );

  await assert.doesNotReject(
    client.query('SELECT FROM memberships WHERE club_id = $1 FOR UPDATE NOWAIT', [clubId]),
  );
  await client.query('ROLLBACK');
  await assert.doesNotReject(response);
});
