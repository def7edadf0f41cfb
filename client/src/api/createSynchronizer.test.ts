import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createSynchronizer } from './createSynchronizer';

test('calls during a run share one later run', async ({ mock }) => {
  const resolvers = [];
  const sendPending = mock.fn(() => new Promise((resolve) => resolvers.push(resolve)));
  const queueRun = createSynchronizer(sendPending);
  void queueRun();
  await yieldToEventLoop();

  assert.equal(queueRun(), queueRun());
  await yieldToEventLoop();
  assert.equal(sendPending.mock.callCount(), 1);

  for (const resolveRun of resolvers) {
    resolveRun();
    await yieldToEventLoop();
  }
  assert.equal(sendPending.mock.callCount(), 2);
});

test('a failed run resolves, and is repeated until one succeeds', async ({ mock }) => {
  mock.timers.enable({ apis: ['setTimeout'] });
  const sendPending = mock.fn(() => Promise.resolve());
  sendPending.mock.mockImplementationOnce(() => Promise.reject(new Error('offline')));
  await createSynchronizer(sendPending, 1000)();

  for (const [durationMs, expectedCallCount] of [
    [999, 1],
    [1, 2],
    [5000, 2],
  ]) {
    mock.timers.tick(durationMs);
    await yieldToEventLoop();
    assert.equal(sendPending.mock.callCount(), expectedCallCount);
  }
});
