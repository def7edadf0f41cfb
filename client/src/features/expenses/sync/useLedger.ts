import type { Ledger } from '@ghatline/domain/expenses/schemas';
import { useMemo } from 'react';
import { isAccessError } from '../../../api/errorPredicates';
import { useApiQuery } from '../../../api/useApiQuery';
import { type ProjectedLedger, projectLedger, type WriteQueue } from '../core/projectLedger';
import { findQueue, useWriteQueueStore } from './writeQueueStore';

interface LedgerQuery {
  data: ProjectedLedger | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

const projectionCache = new WeakMap<Ledger, { queue?: WriteQueue; projection: ProjectedLedger }>();

/** Ride detail, the list and the form share one projection, which sums every share of the ride. */
function getProjection(ledger: Ledger, queue: WriteQueue | undefined): ProjectedLedger {
  const cached = projectionCache.get(ledger);
  if (cached && cached.queue === queue) return cached.projection;
  const projection = projectLedger(ledger, queue);
  projectionCache.set(ledger, { queue, projection });
  return projection;
}

/** A ride's ledger with this phone's queued writes. A rider who has lost access sees only those. */
export function useLedger(rideId: string, options?: { enabled: boolean }): LedgerQuery {
  const { data: ledger, error, refetch } = useApiQuery('getLedger', { rideId }, options);
  const queue = useWriteQueueStore((state) => findQueue(rideId, state));
  const hasOnlyQueue =
    isAccessError(error) ||
    (error !== null && queue?.writes.every(({ status }) => status === 'rejected'));
  const data = useMemo(() => {
    if (ledger) return getProjection(ledger, queue);
    if (!queue || !hasOnlyQueue) return undefined;
    return projectLedger({ ...queue.header, entries: [], settlements: [] }, queue);
  }, [ledger, queue, hasOnlyQueue]);
  return { data, error, refetch };
}
