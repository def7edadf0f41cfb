import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/database';
import { DEMO_CODE, DEMO_LOGINS } from '../../dev/demo/logins';
import { assertRefused } from '../support/assertions';
import { spawnServer, startServerProcess } from '../support/serverProcess';
import { startSmsGateway } from '../support/smsGateway';
import { createTestApiClient, generateTestPhone } from '../support/testInstance';
import { openTestSocket } from '../support/testSocket';
import { waitUntil } from '../support/waitUntil';

const REQUIRED_SETTINGS = [
  'DATABASE_URL',
  'PUBLIC_URL',
  'SECRET_KEY',
  'KANNEL_URL',
  'KANNEL_USERNAME',
  'KANNEL_PASSWORD',
  'SMS_SENDER_ID',
];
const ALLOWED_ORIGIN = 'https://app.ghatline.example';
const FINGERPRINT = Array(32).fill('AB').join(':');
const IP_RATE_LIMIT = 4;

const databaseName = `ghatline_test_${randomBytes(6).toString('hex')}`;
await createDatabase(databaseName);
const gateway = await startSmsGateway();
const startInstance = (environment) =>
  startServerProcess({
    databaseUrl: getDatabaseUrl(databaseName),
    gateway,
    environment: { IP_RATE_LIMIT_PER_HOUR: String(IP_RATE_LIMIT), ...environment },
  });
const [defaultInstance, configuredInstance] = await Promise.all([
  startInstance({ DIGILOCKER_CLIENT_ID: '', DIGILOCKER_CLIENT_SECRET: '', TRUSTED_PROXIES: '' }),
  startInstance({
    CORS_ORIGINS: `${ALLOWED_ORIGIN}/app/`,
    TRUSTED_PROXIES: '127.0.0.1',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  }),
]);

after(async () => {
  await Promise.all([defaultInstance.stop(), configuredInstance.stop(), gateway.stop()]);
  await dropDatabase(databaseName);
});

test('the server refuses to start, and names every missing or invalid setting', async () => {
  const missingNames = [...REQUIRED_SETTINGS, 'DIGILOCKER_CLIENT_SECRET'];
  const { exitCode, getOutput } = spawnServer({
    ...Object.fromEntries(missingNames.map((name) => [name, ''])),
    DIGILOCKER_CLIENT_ID: 'client',
    TRUSTED_PROXIES: 'true',
  });
  assert.equal(await exitCode, 1);
  assert.deepEqual(getOutput().match(/\w+(?= is not set)/g), missingNames);
  assert.match(getOutput(), /TRUSTED_PROXIES is invalid: must list IP addresses/);
});

test('two instances that migrated an empty database at once share it, without demo data', async () => {
  const rider = await defaultInstance.createTestUser();
  const api = createTestApiClient(configuredInstance.url, rider.token);
  assert.deepEqual((await api.listClubs({ scope: 'discover' })).items, []);
  assert.deepEqual((await api.listDeals({})).items, []);
  assert.match((await api.searchPlaces({ q: 'Mysuru' })).items[0].label, /Mysuru/);
  await assertRefused(api.startLockerConnection({}), 'LOCKER_UNAVAILABLE');
});

test('the dev routes and the demo logins do not exist', async () => {
  assert.equal((await fetch(`${defaultInstance.url}/dev/outbox`)).status, 404);
  const demoLogin = { phone: DEMO_LOGINS.admin.phone, code: DEMO_CODE };
  await defaultInstance.api.requestSignInCode(demoLogin);
  await assert.rejects(defaultInstance.api.verifySignInCode(demoLogin), { name: 'ApiError' });
});

test('responses have security headers, and large ones are compressed', async () => {
  const { headers } = await fetch(`${defaultInstance.url}/openapi.json`);
  assert.match(headers.get('Content-Security-Policy'), /script-src 'self';/);
  assert.match(headers.get('Strict-Transport-Security'), /max-age=31536000/);
  assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
  assert.equal(headers.get('Referrer-Policy'), 'no-referrer');
  assert.equal(headers.get('X-Powered-By'), null);
  assert.equal(headers.get('Content-Encoding'), 'gzip');
});

test('only a listed origin may call the API from a page', async () => {
  async function getAllowedOrigin(instance, origin) {
    const { headers } = await fetch(`${instance.url}/health`, { headers: { Origin: origin } });
    return headers.get('Access-Control-Allow-Origin');
  }
  assert.equal(await getAllowedOrigin(configuredInstance, ALLOWED_ORIGIN), ALLOWED_ORIGIN);
  assert.equal(await getAllowedOrigin(configuredInstance, 'https://other.example'), null);
  assert.equal(await getAllowedOrigin(defaultInstance, ALLOWED_ORIGIN), null);
});

test('X-Forwarded-For counts only as far as a trusted proxy wrote it', async () => {
  async function isRateLimited(instance, getHeader) {
    const statuses = [];
    for (let index = 0; index <= IP_RATE_LIMIT; index++) {
      const response = await fetch(`${instance.url}/auth/request-code`, {
        method: 'POST',
        headers: { 'X-Forwarded-For': getHeader(`192.0.2.${index}`) },
        body: JSON.stringify({ phone: generateTestPhone() }),
      });
      statuses.push(response.status);
    }
    return statuses.includes(429);
  }
  assert.equal(await isRateLimited(defaultInstance, (address) => address), true);
  assert.equal(await isRateLimited(configuredInstance, (address) => address), false);
  assert.equal(
    await isRateLimited(configuredInstance, (address) => `${address}, 192.0.2.200`),
    true,
  );
});

test('the association files of app links exist only with their settings', async () => {
  const fetchFile = (instance, name) => fetch(`${instance.url}/.well-known/${name}`);
  const { applinks } = await (
    await fetchFile(configuredInstance, 'apple-app-site-association')
  ).json();
  assert.deepEqual(applinks.details, [
    { appIDs: ['ABCDE12345.com.ghatline.app'], components: [{ '/': '/i/*' }] },
  ]);
  const [{ target }] = await (await fetchFile(configuredInstance, 'assetlinks.json')).json();
  assert.deepEqual(
    [target.package_name, target.sha256_cert_fingerprints],
    ['com.ghatline.app', [FINGERPRINT]],
  );
  assert.equal((await fetchFile(defaultInstance, 'assetlinks.json')).status, 404);
});

test('SIGTERM lets a request in progress finish, and tells sockets to reconnect', async () => {
  const socket = await openTestSocket(configuredInstance.url);
  let releaseSms;
  gateway.onRequest = () => new Promise((resolve) => (releaseSms = resolve));
  const response = fetch(`${configuredInstance.url}/auth/request-code`, {
    method: 'POST',
    headers: { 'X-Forwarded-For': '192.0.2.100' },
    body: JSON.stringify({ phone: generateTestPhone() }),
  });
  await waitUntil(() => releaseSms);

  const exitCode = configuredInstance.stop();
  assert.equal(await socket.waitForClose(), 1012);
  releaseSms();
  assert.equal((await response).status, 200);
  assert.equal(await exitCode, 0);
});
