import { SECOND_MS } from '@ghatline/domain/common/time';
import { MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { checkConnectivity } from './connectivity';
import { isAccessError, isTransientError } from './errorPredicates';
import { NetworkError } from './NetworkError';

function checkConnectivityAfter(error: Error): void {
  if (error instanceof NetworkError) checkConnectivity();
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (isAccessError(error)) query.setState({ data: undefined });
      checkConnectivityAfter(error);
    },
  }),
  mutationCache: new MutationCache({ onError: checkConnectivityAfter }),
  // A phone can wrongly report that it is offline, so a request is always tried and never paused.
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      staleTime: 5 * SECOND_MS,
      gcTime: Infinity,
      retry: (failureCount, error) =>
        failureCount === 0 && isTransientError(error) && onlineManager.isOnline(),
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
