/**
 * Awaits statements that share a round trip. Unlike `Promise.all`, it rejects with the first error in
 * argument order, and only once all have settled, so that no statement outlives its transaction.
 */
export async function awaitInOrder<Promises extends Promise<unknown>[]>(
  ...promises: Promises
): Promise<{ [Index in keyof Promises]: Awaited<Promises[Index]> }> {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
