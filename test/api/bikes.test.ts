import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpApiTest } from '../support/apiTest';

const server = await setUpApiTest();

test('of 8 bikes added at once, 5 are kept', async () => {
  const rider = await server.createTestUser();
  const results = await Promise.allSettled(
    Array.from({ length: 8 }, (_, index) =>
      rider.api.addBike({ make: 'Jawa', model: '42', year: 2015 + index }),
    ),
  );
  assert.deepEqual(
    results.flatMap(({ reason }) => reason?.code ?? []),
    Array(3).fill('LIMIT_REACHED'),
  );
  assert.equal((await rider.api.listBikes({})).items.length, 5);
});
