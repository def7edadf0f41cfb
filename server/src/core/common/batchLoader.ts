/** Keeps a load that has stalled from delaying the calls behind it. */
const MAX_WAIT_MS = 50;

function waitForLoad(load: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, MAX_WAIT_MS);
    const finishWaiting = (): void => resolve(clearTimeout(timer));
    load.then(finishWaiting, finishWaiting);
  });
}

/**
 * Returns a function that loads one value. Calls that arrive during a load share the next one, so
 * each result is read after its call. `loadValues` returns one value for each key, in order.
 */
export function createBatchLoader<Key, Value>(
  loadValues: (keys: Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  let previousLoad: Promise<unknown> = Promise.resolve();
  let nextBatch: { keys: Key[]; values: Promise<Value[]> } | null = null;

  return async (key) => {
    if (!nextBatch) {
      const keys: Key[] = [];
      const values = previousLoad.then(() => {
        nextBatch = null;
        return loadValues(keys);
      });
      previousLoad = waitForLoad(values);
      nextBatch = { keys, values };
    }
    const index = nextBatch.keys.push(key) - 1;
    return (await nextBatch.values)[index] as Value;
  };
}
