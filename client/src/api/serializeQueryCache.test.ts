import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { serializeQueryCache } from './serializeQueryCache';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

function saveAndRestore(queryClient: QueryClient) {
  const clientState = dehydrate(queryClient, { shouldDehydrateQuery: () => true });
  const text = serializeQueryCache({ timestamp: 0, buster: '', clientState });
  const restoredClient = new QueryClient();
  hydrate(restoredClient, JSON.parse(text).clientState);
  return { restoredClient, byteCount: Buffer.byteLength(text) };
}

test('keeps the newest queries that fit in an Android row, counting UTF-8 bytes', () => {
  const queryClient = new QueryClient();
  for (let index = 1; index <= 10; index++) {
    queryClient.setQueryData([index], 'ಕ'.repeat(150_000), { updatedAt: index });
  }
  const { restoredClient, byteCount } = saveAndRestore(queryClient);
  assert.ok(byteCount < ANDROID_ROW_LIMIT_BYTES);
  assert.deepEqual(
    restoredClient.getQueriesData({}).map(([key]) => key[0]),
    [10, 9, 8],
  );
});

test('keeps the data of a query whose refetch failed, without the error', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['club'], 'cached');
  await queryClient.prefetchQuery({
    queryKey: ['club'],
    queryFn: () => Promise.reject(new Error('offline')),
  });
  const state = saveAndRestore(queryClient).restoredClient.getQueryState(['club']);
  assert.deepEqual([state.data, state.status, state.error], ['cached', 'success', null]);
});

test('keeps only the first pages of a long list', () => {
  const queryClient = new QueryClient();
  const pages = Array.from({ length: 100 }, (_, index) => index);
  queryClient.setQueryData(['roster'], { pages, pageParams: pages });
  assert.deepEqual(saveAndRestore(queryClient).restoredClient.getQueryData(['roster']), {
    pages: [0, 1, 2, 3, 4],
    pageParams: [0, 1, 2, 3, 4],
  });
});

test('newer queries do not evict the data of the rider’s next ride', () => {
  const queryClient = new QueryClient();
  const rideList = { pages: [{ items: [{ id: 'next' }] }], pageParams: [null] };
  queryClient.setQueryData(['listRides', { scope: 'mine' }, 'pages'], rideList);
  ['next', 'browsed', 'browsedLater'].forEach((rideId, index) => {
    queryClient.setQueryData(['getRide', { rideId }], 'x'.repeat(800_000), {
      updatedAt: index + 1,
    });
  });
  const rideQueries = saveAndRestore(queryClient).restoredClient.getQueriesData({
    queryKey: ['getRide'],
  });
  assert.deepEqual(
    rideQueries.map(([key]) => key[1].rideId),
    ['next', 'browsedLater'],
  );
});
