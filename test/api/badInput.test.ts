import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpApiTest } from '../support/apiTest';
import { assertRefused } from '../support/assertions';

const server = await setUpApiTest();
const rider = await server.createTestUser();

async function sendProfileBody(body) {
  const response = await fetch(`${server.url}/me`, {
    method: 'PATCH',
    headers: { Authorization: `Bearer ${rider.token}`, 'Content-Type': 'application/json' },
    body,
  });
  const { error } = await response.json();
  return [response.status, ...Object.keys(error.fields ?? {})];
}

const BODY_CASES = [
  ['malformed JSON', '{"name":', [400, 'body']],
  ['an array', '[]', [400, 'body']],
  ['deep nesting', `{"name":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, [400, 'name']],
  ['a NUL character', '{"name":"a\\u0000b"}', [400, 'name']],
  ['an unpaired surrogate', '{"name":"a\\ud800"}', [400, 'name']],
  ['an invisible name', '{"name":" \\u200b "}', [400, 'name']],
  ['a name over its limit', JSON.stringify({ name: 'a'.repeat(61) }), [400, 'name']],
  ['a latitude out of range', '{"cityLat":91}', [400, 'cityLat']],
  ['more than 1 MB', JSON.stringify({ name: 'a'.repeat(1024 * 1024) }), [413]],
];

for (const [description, body, expected] of BODY_CASES) {
  test(`a body with ${description} is refused`, async () => {
    assert.deepEqual(await sendProfileBody(body), expected);
  });
}

test('an invalid path or query parameter is named', async () => {
  await assertRefused(rider.api.getPhoto({ photoId: '42' }), 'INVALID_INPUT', 'photoId');
  await assertRefused(rider.api.listNotifications({ limit: 101 }), 'INVALID_INPUT', 'limit');
  await assertRefused(rider.api.listNotifications({ limit: 'ten' }), 'INVALID_INPUT', 'limit');
  await assertRefused(rider.api.listNotifications({ cursor: 'x' }), 'INVALID_INPUT', 'cursor');
});

test('fields that an endpoint does not declare are neither written nor returned', async () => {
  const user = await rider.api.updateProfile({ phone: '+919999999999', photoId: rider.id });
  assert.equal(user.phone, rider.phone);
  assert.ok(!('photoId' in user));
});
