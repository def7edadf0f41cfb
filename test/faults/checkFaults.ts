// `npm run test:faults`. These tests wait for real timeouts, so they are not part of `npm test`.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createUseCasePool } from '@ghatline/server/adapters/postgres/pool';
import { createLogger } from '@ghatline/server/adapters/system/logger';
import sql from 'sql-template-tag';
import { assertRefused } from '../support/assertions';
import { createTestDatabase } from '../support/testDatabase';
import { waitUntil } from '../support/waitUntil';
import { startDeployment } from './deployment';

const OPTIONS = { timeout: 240_000 };
const OUTAGE_MS = Number(process.env.FAULT_OUTAGE_SECONDS ?? 4) * 1000;
/** The server's query timeout, and time for a loaded machine. */
const MAX_REFUSAL_DURATION_MS = 15_000;

function assertRefusedInTime(failures) {
  assert.deepEqual([...new Set(failures.map(({ status }) => status))], [503]);
  const maxDurationMs = Math.max(...failures.map(({ durationMs }) => durationMs));
  assert.ok(maxDurationMs < MAX_REFUSAL_DURATION_MS, `a refusal took ${maxDurationMs} ms`);
}

test('PostgreSQL ends every session and refuses connections', OPTIONS, async (context) => {
  const { api, db, databaseProxy, failures, withdrawConsent, assertRecovery } =
    await startDeployment(context);
  await db.executeStatement(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()`);
  databaseProxy.refuseConnections();
  await assertRefused(api.checkHealth({}), 'SERVICE_UNAVAILABLE');
  await waitUntil(() => withdrawConsent().catch(() => null));
  await sleep(OUTAGE_MS);

  await databaseProxy.acceptConnections();
  await assertRecovery();
  assertRefusedInTime(failures);
});

test('every connection to PostgreSQL stalls and is never closed', OPTIONS, async (context) => {
  const { api, databaseProxy, failures, withdrawConsent, assertRecovery } =
    await startDeployment(context);
  databaseProxy.stallConnections();
  const healthCheck = assertRefused(api.checkHealth({}), 'SERVICE_UNAVAILABLE');
  await withdrawConsent();
  await sleep(OUTAGE_MS);

  await databaseProxy.acceptConnections();
  await Promise.all([healthCheck, assertRecovery()]);
  assertRefusedInTime(failures);
});

test('a server is killed and started again', OPTIONS, async (context) => {
  const deployment = await startDeployment(context);
  await deployment.faultyInstance.stop('SIGKILL');
  await deployment.withdrawConsent();

  await deployment.restartFaultyInstance();
  await deployment.assertRecovery();
});

test('one of two instances dies during a ride', OPTIONS, async (context) => {
  const { faultyInstance, healthyInstance, loadBalancer, withdrawConsent, assertRecovery } =
    await startDeployment(context);
  await faultyInstance.stop('SIGKILL');
  await withdrawConsent();

  loadBalancer.setTargetUrl(healthyInstance.url);
  await assertRecovery(faultyInstance);
});

test('two database connections stay open past the idle timeout', OPTIONS, async (context) => {
  const database = await createTestDatabase();
  const pool = createUseCasePool(database.url, 3, createLogger('silent'));
  context.after(() => pool.end().then(database.drop));
  const clients = await Promise.all([pool.connect(), pool.connect(), pool.connect()]);
  const idleTimeout = once(pool, 'remove');
  for (const client of clients) client.release();
  await idleTimeout;
  await sleep(1000);
  assert.equal(pool.totalCount, 2);
});
