import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createBatchLoader } from './batchLoader';

test('calls during a load share the next one, even if that load fails', async () => {
  const batches = [];
  let rejectFirstLoad;
  const loadValue = createBatchLoader((keys: number[]) =>
    batches.push(keys) === 1
      ? new Promise((_resolve, reject) => (rejectFirstLoad = reject))
      : Promise.resolve(keys.map((key) => key * 10)),
  );

  const firstValue = loadValue(1);
  await setImmediate();
  const laterValues = [loadValue(2), loadValue(3)];
  await setImmediate();
  assert.deepEqual(batches, [[1]]);

  rejectFirstLoad(new Error('load failed'));
  await assert.rejects(firstValue, /load failed/);
  assert.deepEqual(await Promise.all(laterValues), [20, 30]);
  assert.deepEqual(batches, [[1], [2, 3]]);
});

test('a load that never settles does not block later calls', async () => {
  const loadValue = createBatchLoader((keys: number[]) =>
    keys.includes(1) ? new Promise(() => undefined) : Promise.resolve(keys),
  );

  void loadValue(1);
  await setImmediate();
  assert.equal(await loadValue(2), 2);
});
