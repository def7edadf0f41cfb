/**
 * Awaits locks and reads that a transaction sends in one round trip, and that run in order. Unlike
 * `Promise.all`, it rejects with the first error in that order, which caused any later one.
 */
export async function awaitInOrder<Promises extends Promise<unknown>[]>(
  ...promises: Promises
): Promise<{ [Index in keyof Promises]: Awaited<Promises[Index]> }> {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
