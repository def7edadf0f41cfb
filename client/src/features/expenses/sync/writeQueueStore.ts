import { createPersistedStore } from '../../../session/createPersistedStore';
import { useSessionStore } from '../../../session/sessionStore';
import { mergeQueues } from '../core/mergeQueues';
import type { LedgerHeader, PendingWrite, WriteQueue } from '../core/projectLedger';

interface WriteQueueState {
  queues: WriteQueue[];
}

/** It survives a session that the server ends, so that its rider can sign in again and sync. */
export const useWriteQueueStore = createPersistedStore<WriteQueueState>(
  'expenseWrites',
  { queues: [] },
  {
    survivesSignOut: true,
    mergeStates: (first, second) => ({ queues: mergeQueues([...first.queues, ...second.queues]) }),
  },
);

useSessionStore.subscribe(({ token, user }, previousState) => {
  if (!token || previousState.token) return;
  useWriteQueueStore.setState(({ queues }) => ({
    queues: queues.filter(({ header }) => header.viewer.userId === user?.id),
  }));
});

export function discardAllWrites(): void {
  useWriteQueueStore.setState({ queues: [] });
}

export function findQueue(
  rideId: string,
  { queues } = useWriteQueueStore.getState(),
): WriteQueue | undefined {
  return queues.find(({ header }) => header.rideId === rideId);
}

function setQueue(queue: WriteQueue): void {
  useWriteQueueStore.setState(({ queues }) => {
    const otherQueues = queues.filter(({ header }) => header.rideId !== queue.header.rideId);
    return { queues: queue.writes.length > 0 ? [...otherQueues, queue] : otherQueues };
  });
}

/** Adds `write` in place of any earlier write of the same expense. */
export function enqueueWrite(
  { rideId, title, startAt, viewer, riders }: LedgerHeader,
  write: PendingWrite,
): void {
  const otherWrites = findQueue(rideId)?.writes.filter(({ entry }) => entry.id !== write.entry.id);
  setQueue({
    header: { rideId, title, startAt, viewer, riders },
    writes: [...(otherWrites ?? []), write],
  });
}

/** Removes a write, or replaces it. It does nothing if the rider has changed the expense again. */
export function resolveWrite(
  rideId: string,
  { entry: { id, updatedAt } }: PendingWrite,
  replacement?: PendingWrite,
): void {
  const queue = findQueue(rideId);
  // Not compared by reference, since a change in another tab replaces every object in the store.
  const queued = queue?.writes.find(
    ({ entry }) => entry.id === id && entry.updatedAt === updatedAt,
  );
  if (!queue || !queued) return;
  const writes = queue.writes.flatMap((other) => (other === queued ? (replacement ?? []) : other));
  setQueue({ ...queue, writes });
}

/** The number of changes that exist only on this phone. */
export function useUnsyncedCount(): number {
  return useWriteQueueStore(
    ({ queues }) =>
      queues.flatMap(({ writes }) => writes).filter(({ status }) => status !== 'sent').length,
  );
}
