import { mergeRiders, type PendingWrite, type WriteQueue } from './projectLedger';

function keepLatestWrites(writes: PendingWrite[]): PendingWrite[] {
  const writesById = new Map<string, PendingWrite>();
  for (const write of writes) {
    const { id, updatedAt } = write.entry;
    if (updatedAt > (writesById.get(id)?.entry.updatedAt ?? '')) writesById.set(id, write);
  }
  return [...writesById.values()];
}

/**
 * Unites the queues of the same ride and rider. A write that only one of them has resolved is sent
 * again, which has no second effect.
 */
export function mergeQueues(queues: WriteQueue[]): WriteQueue[] {
  const queuesByKey = new Map<string, WriteQueue>();
  for (const { header, writes } of queues) {
    const key = `${header.rideId}:${header.viewer.userId}`;
    const other = queuesByKey.get(key);
    queuesByKey.set(key, {
      header: { ...header, riders: mergeRiders(header.riders, other?.header.riders) },
      writes: keepLatestWrites([...(other?.writes ?? []), ...writes]),
    });
  }
  return [...queuesByKey.values()];
}
