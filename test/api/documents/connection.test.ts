import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@ghatline/domain/common/time';
import { createDigiLockerClient } from '@ghatline/server/adapters/digilocker/lockerClient';
import { parseDigiLockerSettings } from '@ghatline/server/composition/digiLockerSettings';
import { decryptText, encryptText } from '@ghatline/server/core/documents/encryption';
import sql from 'sql-template-tag';
import { assertRefused } from '../../support/assertions';
import {
  authorizeLocker,
  createConnectedRider,
  getRedirectUrl,
  setUpLockerTest,
} from './lockerTest';

const { locker, server } = await setUpLockerTest();

async function getStatus(rider) {
  return (await rider.api.getLockerConnection({})).status;
}

test('the callback returns to the app, which completes the connection once', async () => {
  const rider = await server.createTestUser();
  await assertRefused(rider.api.listDocuments({}), 'LOCKER_RECONNECT');
  assert.equal((await authorizeLocker(rider)).screenUrl, `${server.url}/app/documents`);
  const answer = await authorizeLocker(rider, { returnTo: 'phone' });
  assert.equal(answer.screenUrl, 'ghatline://documents');

  await rider.api.completeLockerConnection(answer);
  await rider.api.completeLockerConnection(answer);
  assert.equal(await getStatus(rider), 'connected');
  assert.equal(locker.accessTokens.size, 1);
});

test('a link that is passed to another person connects nobody’s locker', async () => {
  const [sender, recipient] = [await server.createTestUser(), await server.createTestUser()];
  const answer = await authorizeLocker(sender);
  for (const rider of [recipient, sender]) {
    await assertRefused(rider.api.completeLockerConnection(answer), 'LOCKER_AUTHORIZATION_INVALID');
    assert.equal(await getStatus(rider), 'disconnected');
  }

  const { state } = await authorizeLocker(sender);
  await assertRefused(
    sender.api.completeLockerConnection({ ...answer, state }),
    'LOCKER_RECONNECT',
  );
  assert.equal(locker.accessTokens.size, 0);
});

test('a declined consent returns without a code, and a link expires after 15 minutes', async () => {
  const rider = await server.createTestUser();
  const answer = await authorizeLocker(rider);
  const callbackUrl = `${server.url}/documents/callback?state=${answer.state}&error=access_denied`;
  assert.equal((await getRedirectUrl(callbackUrl)).search, `?state=${answer.state}`);

  server.timeSource.advanceTime(15 * MINUTE_MS);
  assert.match(await (await fetch(callbackUrl)).text(), /This link has expired/);
  await assertRefused(rider.api.completeLockerConnection(answer), 'LOCKER_AUTHORIZATION_INVALID');
});

test('an expired token is refreshed until the locker refuses the refresh token', async () => {
  const { api } = await createConnectedRider(server);
  for (let hour = 1; hour <= 2; hour++) {
    server.timeSource.advanceTime(HOUR_MS);
    locker.accessTokens.clear();
    assert.equal((await api.listDocuments({})).items.length, 1);
  }
  server.timeSource.advanceTime(HOUR_MS);
  locker.refreshTokens.clear();
  await assertRefused(api.listDocuments({}), 'LOCKER_RECONNECT');
});

test('concurrent requests share one refresh, since a refresh token works once', async () => {
  const { api } = await createConnectedRider(server);
  server.timeSource.advanceTime(HOUR_MS);
  await Promise.all([api.listDocuments({}), api.listDocuments({}), api.listDocuments({})]);
  assert.equal(locker.accessTokens.size, 2);
});

test('without a refresh token, the rider reconnects after an hour and stays signed in', async () => {
  locker.issuesRefreshTokens = false;
  const rider = await createConnectedRider(server);
  server.timeSource.advanceTime(HOUR_MS);
  await assertRefused(rider.api.listDocuments({}), 'LOCKER_RECONNECT');

  await rider.api.completeLockerConnection(await authorizeLocker(rider));
  assert.equal((await rider.api.listDocuments({})).items.length, 1);
});

test('disconnecting deletes the references at once, and revokes the tokens after an outage', async () => {
  const rider = await createConnectedRider(server);
  await rider.api.listDocuments({});
  locker.intercept = (_request, response) => response.sendStatus(503);
  await rider.api.disconnectLocker({});
  await rider.api.disconnectLocker({});
  await server.runDueJobs();
  assert.equal(await getStatus(rider), 'disconnected');
  assert.deepEqual(
    await server.db.queryRows(sql`SELECT FROM document_refs WHERE user_id = ${rider.id}`),
    [],
  );

  locker.intercept = undefined;
  server.timeSource.advanceTime(MINUTE_MS);
  await server.runDueJobs();
  assert.deepEqual([...locker.accessTokens, ...locker.refreshTokens], []);
});

test('disconnecting during the code exchange revokes the new tokens', async () => {
  const rider = await server.createTestUser();
  const answer = await authorizeLocker(rider);
  locker.intercept = (_request, _response, next) =>
    rider.api.disconnectLocker({}).then(() => next());
  await assertRefused(rider.api.completeLockerConnection(answer), 'LOCKER_AUTHORIZATION_INVALID');
  await server.runDueJobs();
  assert.deepEqual([await getStatus(rider), locker.accessTokens.size], ['disconnected', 0]);
});

test('a wrong client secret is an outage, and a changed secret key needs a reconnection', async () => {
  const client = createDigiLockerClient({ ...locker.settings, clientSecret: 'wrong' });
  await assertRefused(client.refreshTokens('token'), 'LOCKER_UNAVAILABLE');
  assert.throws(() => decryptText('new key', encryptText('old key', 'token')), {
    code: 'LOCKER_RECONNECT',
  });
});

test('credentials are optional, but only as a pair', () => {
  assert.equal(parseDigiLockerSettings({ DIGILOCKER_CLIENT_ID: '' }), undefined);
  const environment = {
    DIGILOCKER_URL: locker.settings.baseUrl,
    DIGILOCKER_CLIENT_ID: locker.settings.clientId,
  };
  assert.throws(() => parseDigiLockerSettings(environment), /DIGILOCKER_CLIENT_SECRET is not set/);
  assert.deepEqual(
    parseDigiLockerSettings({
      ...environment,
      DIGILOCKER_CLIENT_SECRET: locker.settings.clientSecret,
    }),
    locker.settings,
  );
});
