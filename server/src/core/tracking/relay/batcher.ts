const BATCH_INTERVAL_MS = 500;

export interface Batcher {
  /** Includes the rider in the ride's next batch. */
  addRider(rideId: string, userId: string): void;
  close(): void;
}

/** Sends at most one batch per ride and interval, and at once after an interval without one. */
export function createBatcher(sendBatch: (rideId: string, userIds: Set<string>) => void): Batcher {
  /** A ride has an entry for as long as a call of `flushBatch` is scheduled for it. */
  const batchesByRideId = new Map<string, Set<string>>();

  function flushBatch(rideId: string): void {
    const userIds = batchesByRideId.get(rideId);
    if (!userIds?.size) {
      batchesByRideId.delete(rideId);
      return;
    }
    batchesByRideId.set(rideId, new Set());
    setTimeout(flushBatch, BATCH_INTERVAL_MS, rideId).unref();
    sendBatch(rideId, userIds);
  }

  return {
    addRider(rideId, userId) {
      const userIds = batchesByRideId.get(rideId);
      if (userIds) {
        userIds.add(userId);
      } else {
        batchesByRideId.set(rideId, new Set([userId]));
        flushBatch(rideId);
      }
    },
    close: () => batchesByRideId.clear(),
  };
}
