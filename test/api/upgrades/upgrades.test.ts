import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { runExclusively } from '@ghatline/server/adapters/postgres/migrations';
import { expect } from '@playwright/test';
import sql from 'sql-template-tag';
import { createTestDatabase } from '../../support/testDatabase';
import { createTestApiClient, startTestInstance } from '../../support/testInstance';

const SNAPSHOT_DIRECTORY = new URL('snapshots/', import.meta.url);

for (const fileName of readdirSync(SNAPSHOT_DIRECTORY)) {
  test(`the data, sessions and queued jobs of ${fileName} open after the migrations`, async (context) => {
    const content = gunzipSync(readFileSync(new URL(fileName, SNAPSHOT_DIRECTORY)));
    const { savedAt, token, statements, reads } = JSON.parse(content);
    const database = await createTestDatabase({ isEmpty: true });
    await runExclusively(database.url, 'restore', (client) => client.query(statements));
    // The reminders run as soon as the workers start, so the time is set before that.
    const server = await startTestInstance(database.url, {
      async prepareData({ timeSource }) {
        const plannedRide = reads.find(({ output }) => output.state === 'planned').output;
        timeSource.setTime(plannedRide.startAt);
      },
    });
    context.after(() => server.stop().then(database.drop));

    await server.runDueJobs();
    assert.ok(server.pushSender.messages.some(({ title }) => title.startsWith('Time to start')));
    await server.db.executeStatement(sql`DELETE FROM notifications WHERE kind = 'ride_reminder'`);

    server.timeSource.setTime(savedAt);
    const api = createTestApiClient(server.url, token);
    for (const { name, input, output } of reads)
      expect(await api[name](input), name).toMatchObject(output);
  });
}
