import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@ghatline/domain/common/time';
import { createSocketPushSender } from '@ghatline/server/adapters/websocket/pushSender';
import { deleteExpiredPushesJob } from '@ghatline/server/core/notifications/pushRelay';
import sql, { raw } from 'sql-template-tag';
import { setUpApiTest } from '../../support/apiTest';
import { addTestExpense, createExpenseRide } from '../../support/expenses';
import { createRiderWithFullUsage } from './fullUsage';

/** Tables that hold nothing about a rider. Every other table must be used by the scenario. */
const IMPERSONAL_TABLES = [
  'club_milestones',
  'deals',
  'invites',
  'migrations',
  'place_keys',
  'place_sources',
  'places',
  'rate_limits',
];

/** Tables in which other riders' records may still refer to the tombstone's id. */
const SHARED_TABLES = [
  'audit_entries',
  'clubs',
  'expenses',
  'ride_participants',
  'rides',
  'settlements',
  'sos_alerts',
  'users',
];

const server = await setUpApiTest({ createPushSender: createSocketPushSender });

/** Includes the job queue, whose names are qualified with their schema. */
const tableNames = await server.db.queryValues(sql`
  SELECT format('%I.%I', schemaname, tablename)::regclass::text FROM pg_tables
  WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);

async function findTablesContaining(values) {
  const patterns = values.map((value) => `%${value}%`);
  const matchingNames = [];
  for (const tableName of tableNames) {
    const rowCount = await server.db.executeStatement(sql`
      SELECT FROM ${raw(tableName)} AS record WHERE record::text LIKE ANY(${patterns}) LIMIT 1`);
    if (rowCount > 0) matchingNames.push(tableName);
  }
  return matchingNames.sort();
}

async function runPurge() {
  server.timeSource.advanceTime(DAY_MS);
  await server.runDueJobs();
}

test('after the purge, no table has the name, phone, contacts, photos or positions of the rider', async () => {
  const { rider, friend, personalValues } = await createRiderWithFullUsage(server);
  const usedTables = await findTablesContaining([rider.id, ...personalValues]);
  assert.deepEqual(
    tableNames.filter((name) => !name.includes('.') && !usedTables.includes(name)).sort(),
    IMPERSONAL_TABLES,
  );

  await rider.api.requestDeletion({});
  await server.runDueJobs();
  assert.ok(server.lockerClient.revokedTokens.size > 0);
  await runPurge();
  // A cron schedule follows the system clock, which the test does not advance.
  await deleteExpiredPushesJob.run(server.dependencies);

  assert.deepEqual(await findTablesContaining(personalValues), []);
  assert.deepEqual(await findTablesContaining([rider.id]), SHARED_TABLES);
  assert.equal((await friend.api.getStats({})).completedRideCount, 1);
});

test('a rider with a debt deletes their account: the debt and the totals stay', async () => {
  const {
    rideId,
    riders: [creditor, debtor],
  } = await createExpenseRide(server);
  await addTestExpense(rideId, creditor, 100_000);
  const expected = await creditor.api.listSettlements({ rideId });
  await debtor.api.requestDeletion({});
  await runPurge();

  assert.deepEqual(await creditor.api.listSettlements({ rideId }), expected);
  assert.equal((await creditor.api.getRide({ rideId })).expenseTotalMinor, 100_000);
  const { riders } = await creditor.api.getLedger({ rideId });
  assert.equal(riders.find(({ userId }) => userId === debtor.id).name, 'Deleted rider');
  const debt = expected.items.find(({ fromUserId }) => fromUserId === debtor.id);
  const payment = await creditor.api.updateSettlement({
    rideId,
    settlementId: debt.id,
    paid: true,
  });
  assert.deepEqual([payment.amountMinor, payment.paid], [33_333, true]);
});
