import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONFIRMATION_TIMEOUT_MS } from '@ghatline/domain/sos/policy';
import { unlockOrphanedJobs } from '@ghatline/server/adapters/postgres/jobRecovery';
import { createSocketPushSender } from '@ghatline/server/adapters/websocket/pushSender';
import { PermanentSmsError } from '@ghatline/server/ports/SmsSender';
import sql from 'sql-template-tag';
import { setUpApiTest } from '../../support/apiTest';
import { createTestClub, insertTestMembers } from '../../support/clubs';
import { listNotificationsOfKind } from '../../support/notifications';
import { startServerProcess } from '../../support/serverProcess';
import { startSmsGateway } from '../../support/smsGateway';
import { createSosScenario, listSmsTexts, SOS_POSITION } from '../../support/sos';
import { createTestDatabase } from '../../support/testDatabase';
import { startTestInstance } from '../../support/testInstance';
import { waitUntil } from '../../support/waitUntil';

const server = await setUpApiTest();
const listTexts = (recipient) => listSmsTexts(server.smsSender, recipient);
const findPush = ({ id }, { pushSender } = server) =>
  pushSender.messages.find(({ path }) => path === `/sos/${id}`);

function failRequest() {
  throw new Error('service is down');
}

function waitForContactStatuses(sender, alert, expectedStatuses) {
  return waitUntil(async () => {
    const { recipients } = await sender.api.getSosAlert({ alertId: alert.id });
    const contacts = recipients.filter(({ kind }) => kind === 'contact');
    return contacts.map(({ status }) => status).join() === expectedStatuses.join();
  });
}

test('while push throws, the alert reaches the contacts, the sockets and the inbox', async () => {
  const { sender, rider } = await createSosScenario(server);
  const socket = await server.openSocket(rider);
  server.pushSender.onSend = failRequest;
  const alert = await sender.api.sendSosAlert(SOS_POSITION);

  await waitForContactStatuses(sender, alert, ['sent', 'sent']);
  assert.equal((await socket.waitForMessage('sos')).alert.state, 'active');
  assert.equal((await listNotificationsOfKind(rider, 'sos_alert')).length, 1);
  await waitUntil(() => server.logLines.some((line) => /sendSosPush.*job failed/.test(line)));
});

test('while the gateway is down, the group is alerted, and the SMS follows its return', async () => {
  const [scenario, safeScenario] = [
    await createSosScenario(server),
    await createSosScenario(server),
  ];
  server.smsSender.onSend = failRequest;
  const alert = await scenario.sender.api.sendSosAlert(SOS_POSITION);
  const safeAlert = await safeScenario.sender.api.sendSosAlert(SOS_POSITION);
  await waitForContactStatuses(scenario.sender, alert, ['retrying', 'retrying']);
  await server.runDueJobs();
  assert.ok(findPush(alert));
  await safeScenario.sender.api.resolveSosAlert({ alertId: safeAlert.id });

  // The backoff that a long outage would have built up.
  await server.db.executeStatement(sql`
    SELECT FROM graphile_worker.reschedule_jobs(
      ARRAY(SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'sendSosContactSms'),
      run_at := now() + interval '6 h', attempts := 500)`);
  server.smsSender.onSend = undefined;
  await waitForContactStatuses(scenario.sender, alert, ['sent', 'sent']);
  assert.deepEqual(
    scenario.contacts.map((contact) => listTexts(contact).length),
    [1, 1],
  );
  assert.match(await waitUntil(() => listTexts(safeScenario.contacts[0])[0]), /is safe/);
});

test('a number that the gateway refuses stops no other', async () => {
  const { sender, contacts } = await createSosScenario(server);
  server.smsSender.onSend = ({ phone }) => {
    if (phone === contacts[0].phone) throw new PermanentSmsError('status 400');
  };
  await waitForContactStatuses(sender, await sender.api.sendSosAlert({}), ['failed', 'sent']);
});

test('a club of 2,000 whose SMS hang delays neither the contacts nor the push of the next alert', async (context) => {
  const admin = await server.createTestUser();
  const { id: clubId } = await createTestClub(admin);
  await insertTestMembers(server, clubId, 60);
  await server.db.executeStatement(sql`
    UPDATE memberships SET role = 'lead' WHERE club_id = ${clubId} AND role = 'member'`);
  await insertTestMembers(server, clubId, 1940);
  let hangingCount = 0;
  const testEnd = new Promise((resolve) => context.after(resolve));
  server.smsSender.onSend = async ({ phone }) => {
    if (phone.startsWith('+91')) return;
    hangingCount++;
    await testEnd;
  };
  const clubAlert = await admin.api.sendSosAlert({});
  assert.equal((await waitUntil(() => findPush(clubAlert))).userIds.length, 2000);
  server.timeSource.advanceTime(CONFIRMATION_TIMEOUT_MS);
  const dueJobs = server.runDueJobs();
  context.after(() => dueJobs);
  await waitUntil(() => hangingCount >= 10);

  const { sender } = await createSosScenario(server);
  const alert = await sender.api.sendSosAlert({});
  await waitForContactStatuses(sender, alert, ['sent', 'sent']);
  await waitUntil(() => findPush(alert));
  const inboxRows = sql`SELECT FROM notifications WHERE path = ${`/sos/${clubAlert.id}`}`;
  await waitUntil(async () => (await server.db.executeStatement(inboxRows)) === 2000);
});

test('a server that is killed right after answering loses nothing, not even a job it had begun', async (context) => {
  const database = await createTestDatabase();
  const gateway = await startSmsGateway();
  const serverProcess = await startServerProcess({ databaseUrl: database.url, gateway });
  context.after(() => serverProcess.stop('SIGKILL').then(gateway.stop));
  const begunScenario = await createSosScenario(serverProcess);
  const { sender, rider, contacts } = await createSosScenario(serverProcess);

  let hangingCount = 0;
  gateway.onRequest = () => new Promise(() => hangingCount++);
  await begunScenario.sender.api.sendSosAlert(SOS_POSITION);
  await waitUntil(() => hangingCount >= 2);
  const alert = await sender.api.sendSosAlert(SOS_POSITION);
  await serverProcess.stop('SIGKILL');

  const restarted = await startTestInstance(database.url, {
    createPushSender: createSocketPushSender,
  });
  context.after(() => restarted.stop().then(database.drop));
  for (const contact of [...begunScenario.contacts, ...contacts]) {
    await waitUntil(() => listSmsTexts(restarted.smsSender, contact).length === 1);
  }
  await waitUntil(() =>
    restarted.db.executeStatement(sql`SELECT FROM pushes WHERE path = ${`/sos/${alert.id}`}`),
  );
  const socket = await restarted.openSocket(rider);
  assert.equal((await socket.waitForMessage('sos')).alert.id, alert.id);
});

test('a slow job of a running server stays locked', async (context) => {
  const { sender } = await createSosScenario(server);
  const testEnd = new Promise((resolve) => context.after(resolve));
  server.smsSender.onSend = () => testEnd;
  await sender.api.sendSosAlert({});
  const countSlowJobs = () =>
    server.db.executeStatement(sql`
      SELECT FROM graphile_worker.jobs
      WHERE task_identifier = 'sendSosContactSms' AND locked_at < now() - interval '2 s'`);
  await waitUntil(async () => (await countSlowJobs()) === 2);
  await unlockOrphanedJobs(server.db);
  assert.equal(await countSlowJobs(), 2);
});

test('a transaction whose jobs cannot be stored commits nothing', async () => {
  const rider = await server.createTestUser();
  await assert.rejects(
    server.dependencies.database.runInTransaction(async (transaction) => {
      await transaction.users.updateUser(rider.id, { name: 'Uncommitted' });
      transaction.enqueueJob({ name: 'sendSosPush', maxAttempts: 0 }, {});
    }),
    /check constraint/,
  );
  assert.equal((await rider.api.getCurrentUser({})).name, rider.name);
});
