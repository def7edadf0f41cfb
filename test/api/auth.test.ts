import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@ghatline/domain/common/time';
import { UNAUTHENTICATED_CLOSE_CODE } from '@ghatline/domain/contract/socketMessages';
import sql from 'sql-template-tag';
import { setUpApiTest } from '../support/apiTest';
import { assertRefused } from '../support/assertions';
import { createTestApiClient, generateTestPhone, startTestInstance } from '../support/testInstance';

const server = await setUpApiTest();
const { api } = server;

async function requestCode(phone = generateTestPhone()) {
  await api.requestSignInCode({ phone });
  return { phone, code: server.getLatestSignInCode(phone) };
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

test('a valid code creates a private account with sharing off, and works once', async () => {
  const credentials = await requestCode();
  const { token, user } = await api.verifySignInCode(credentials);

  assert.deepEqual(
    [user.phone, user.name, user.visibility, user.locationSharing],
    [credentials.phone, '', 'clubs', false],
  );
  assert.deepEqual(await createTestApiClient(server.url, token).getCurrentUser({}), user);
  await assertRefused(api.verifySignInCode(credentials), 'CODE_EXPIRED');
});

test('a returning rider gets the same account', async () => {
  const rider = await server.createTestUser();
  const { user } = await api.verifySignInCode(await requestCode(rider.phone));
  assert.equal(user.id, rider.id);
});

test('one of several concurrent uses of a code succeeds', async () => {
  const credentials = await requestCode();
  const results = await Promise.allSettled(
    Array.from({ length: 6 }, () => api.verifySignInCode(credentials)),
  );
  assert.equal(results.filter(({ status }) => status === 'fulfilled').length, 1);
});

test('a code expires after 10 minutes', async () => {
  const credentials = await requestCode();
  server.timeSource.advanceTime(10 * MINUTE_MS);
  await assertRefused(api.verifySignInCode(credentials), 'CODE_EXPIRED');
});

test('a code is void after 5 failed attempts, and a new one works', async () => {
  const { phone, code } = await requestCode();
  const wrongCredentials = { phone, code: getWrongCode(code) };
  for (let attempt = 1; attempt <= 4; attempt++) {
    await assertRefused(api.verifySignInCode(wrongCredentials), 'INVALID_CODE');
  }
  await assertRefused(api.verifySignInCode(wrongCredentials), 'CODE_EXPIRED');

  const error = await assertRefused(api.verifySignInCode({ phone, code }), 'TOO_MANY_ATTEMPTS');
  assert.deepEqual([error.status, error.retryAfterSeconds], [429, 30]);
  assert.ok((await api.verifySignInCode(await requestCode(phone))).token);
});

test('all spellings of a number share one rate limit', async () => {
  const spellings = [
    '98450 12345',
    '098450-12345',
    '+91 098450 12345',
    '0091 9845012345',
    '९८४५०१२३४५',
  ];
  for (const phone of spellings) {
    assert.equal((await api.requestSignInCode({ phone })).phone, '+919845012345');
  }
  const error = await assertRefused(api.requestSignInCode({ phone: '9845012345' }), 'RATE_LIMITED');
  assert.ok(error.retryAfterSeconds > 0 && error.retryAfterSeconds <= 600);
});

test('code requests are limited per IP address, whatever X-Forwarded-For claims', async (context) => {
  await server.db.executeStatement(sql`TRUNCATE rate_limits`);
  const environment = { IP_RATE_LIMIT_PER_HOUR: '2' };
  const instance = await startTestInstance(server.databaseUrl, { environment });
  context.after(() => instance.stop());

  const statuses = [];
  for (const index of [1, 2, 3]) {
    const response = await fetch(`${instance.url}/auth/request-code`, {
      method: 'POST',
      headers: { 'X-Forwarded-For': `192.0.2.${index}` },
      body: JSON.stringify({ phone: generateTestPhone() }),
    });
    statuses.push(response.status);
  }
  assert.deepEqual(statuses, [200, 200, 429]);
});

test('a landline and a number from another country get no SMS', async () => {
  const messageCount = server.smsSender.messages.length;
  for (const phone of ['080 2345 6789', '+9112345678', '+447400123456']) {
    await assertRefused(api.requestSignInCode({ phone }), 'INVALID_INPUT', 'phone');
  }
  assert.equal(server.smsSender.messages.length, messageCount);
});

test('a gateway outage answers 503 and does not count against the number', async () => {
  const phone = generateTestPhone();
  server.smsSender.onSend = () => Promise.reject(new Error('gateway is down'));
  for (let attempt = 1; attempt <= 6; attempt++) {
    await assertRefused(api.requestSignInCode({ phone }), 'SMS_UNAVAILABLE');
  }
  server.smsSender.onSend = undefined;
  assert.ok((await api.verifySignInCode(await requestCode(phone))).token);
});

test('the database holds no code or token, and the log no phone number either', async () => {
  const { phone, code } = await requestCode();
  const codeHashes = await server.db.queryValues(sql`SELECT code_hash FROM sign_in_codes`);
  const { token } = await api.verifySignInCode({ phone, code });
  const sessionRows = await server.db.queryValues(sql`SELECT sessions::text FROM sessions`);

  assert.ok(!codeHashes.join().includes(code));
  assert.ok(!sessionRows.join().includes(token));
  const log = server.logLines.join().replace(/"(time|pid)":\d+/g, '');
  assert.match(log, /verifySignInCode/);
  for (const secret of [phone.slice(3), code, token]) assert.ok(!log.includes(secret));
});

test('signing out revokes that session alone, and closes its sockets on every instance', async (context) => {
  const otherInstance = await startTestInstance(server.databaseUrl);
  context.after(() => otherInstance.stop());
  const rider = await server.createTestUser();
  const otherSession = await api.verifySignInCode(await requestCode(rider.phone));
  const socket = await otherInstance.openSocket(rider);

  await rider.api.signOut({});

  await assertRefused(rider.api.getCurrentUser({}), 'UNAUTHENTICATED');
  assert.equal(await socket.waitForClose(), UNAUTHENTICATED_CLOSE_CODE);
  const revokedClient = createTestApiClient(otherInstance.url, rider.token);
  await assertRefused(revokedClient.getCurrentUser({}), 'UNAUTHENTICATED');
  const otherClient = createTestApiClient(server.url, otherSession.token);
  assert.equal((await otherClient.getCurrentUser({})).id, rider.id);
});
