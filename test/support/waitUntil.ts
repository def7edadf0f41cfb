import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 15;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
) {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (Date.now() > deadlineMs) {
      throw new Error(`condition not met within ${timeoutMs} ms: ${getValue.toString()}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
