import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createTokenRevoker } from './tokenRevoker';

test('a revocation is retried until the server accepts it or no longer knows the token', async ({
  mock,
}) => {
  mock.timers.enable({ apis: ['setTimeout'] });
  const fetchMock = mock.method(globalThis, 'fetch', () => Promise.reject(new Error('offline')));
  let storedValue = null;
  const revoker = createTokenRevoker('https://ghatline.test', {
    readToken: async () => storedValue,
    writeToken: async (value) => void (storedValue = value),
    deleteToken: async () => void (storedValue = null),
  });
  await revoker.revokeToken('valid');
  await revoker.revokeToken('unknown');
  assert.equal(storedValue, 'valid unknown');

  fetchMock.mock.mockImplementation(async (_url, { headers }) =>
    headers.Authorization === 'Bearer valid'
      ? Response.json({})
      : Response.json({ error: { code: 'UNAUTHENTICATED', message: '' } }, { status: 401 }),
  );
  mock.timers.tick(30_000);
  await yieldToEventLoop();
  assert.deepEqual([storedValue, fetchMock.mock.callCount()], [null, 4]);
});
