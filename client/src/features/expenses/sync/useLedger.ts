import { useMemo } from 'react';
import { isAccessError } from '../../../api/queryClient';
import { useApiQuery } from '../../../api/useApiQuery';
import { type ProjectedLedger, projectLedger } from '../core/projectLedger';
import { findQueue, useWriteQueueStore } from './writeQueueStore';

interface LedgerQuery {
  data: ProjectedLedger | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** A ride's ledger with this phone's queued writes. A rider who has lost access sees only those. */
export function useLedger(rideId: string): LedgerQuery {
  const { data: ledger, error, refetch } = useApiQuery('getLedger', { rideId });
  const queue = useWriteQueueStore((state) => findQueue(rideId, state));
  const hasOnlyQueue =
    isAccessError(error) ||
    (error !== null && queue?.writes.every(({ status }) => status === 'rejected'));
  const data = useMemo(() => {
    if (ledger) return projectLedger(ledger, queue);
    if (!queue || !hasOnlyQueue) return undefined;
    return projectLedger({ ...queue.header, entries: [], settlements: [] }, queue);
  }, [ledger, queue, hasOnlyQueue]);
  return { data, error, refetch };
}
