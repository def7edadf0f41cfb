import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { MAX_PHOTO_BYTES } from '@ghatline/domain/profile/schemas';
import { createHttpApiClient } from './httpApiClient';

function createClient({ mock }: TestContext, createResponse: () => Response) {
  const session = { token: 'first' };
  const fetchMock = mock.method(globalThis, 'fetch', async () => createResponse());
  const client = createHttpApiClient('https://ghatline.test', {
    getToken: () => session.token,
    onTokenRejected: () => (session.token = null),
  });
  return { client, session, fetchMock };
}

function createRefusal(code: string) {
  return Response.json({ error: { code, message: '' } }, { status: 401 });
}

test('UNAUTHENTICATED ends the session that sent the request, and no later one', async (context) => {
  const { client, session } = createClient(context, () => createRefusal('UNAUTHENTICATED'));
  const earlierRequest = client.getCurrentUser({});
  session.token = 'second';
  await assert.rejects(earlierRequest, { code: 'UNAUTHENTICATED' });
  assert.equal(session.token, 'second');

  await assert.rejects(client.getCurrentUser({}), { code: 'UNAUTHENTICATED' });
  assert.equal(session.token, null);
});

for (const [status, expectedName] of [
  [200, 'NetworkError'],
  [401, 'ApiError'],
]) {
  test(`a Wi-Fi login page with status ${status} does not end the session`, async (context) => {
    const { client, session } = createClient(context, () => new Response('<html>', { status }));
    await assert.rejects(client.getCurrentUser({}), { name: expectedName });
    assert.equal(session.token, 'first');
  });
}

test('an oversized upload is refused without a request', async (context) => {
  const { client, fetchMock } = createClient(context, () => Response.json({}));
  const file = new Uint8Array(MAX_PHOTO_BYTES + 1);
  await assert.rejects(client.setProfilePhoto({ file }), { code: 'PAYLOAD_TOO_LARGE' });
  assert.equal(fetchMock.mock.callCount(), 0);
});
