import type { QueryClient } from '@tanstack/react-query';

const COALESCING_DELAY_MS = 250;

/** Returns a function that invalidates every query soon. A burst of calls causes one refresh. */
export function createQueryRefresher(queryClient: QueryClient): () => void {
  let isScheduled = false;

  async function refreshQueries(): Promise<void> {
    // A running request may predate the change. Restarting it instead of waiting for it would let
    // frequent changes keep a slow connection from ever finishing one.
    const runningQueries = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
    await Promise.allSettled(runningQueries.map(async (query) => query.promise));
    isScheduled = false;
    await queryClient.invalidateQueries();
  }

  return () => {
    if (isScheduled) return;
    isScheduled = true;
    setTimeout(() => void refreshQueries(), COALESCING_DELAY_MS);
  };
}
