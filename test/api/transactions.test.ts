import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createRosterEntry } from '@ghatline/domain/rides/roster';
import { setUpApiTest } from '../support/apiTest';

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
