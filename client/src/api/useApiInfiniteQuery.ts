import type { Page } from '@ghatline/domain/common/paging';
import type { Output, RequestInput } from '@ghatline/domain/contract/endpoints';
import {
  type InfiniteData,
  type keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { usePorts } from '../ports/Ports';
import { createInfiniteQueryOptions, type PagedEndpointName } from './queryOptions';
import { useIsSubscribed } from './useIsSubscribed';

interface InfiniteQueryOptions {
  enabled?: boolean;
  placeholderData?: typeof keepPreviousData;
}

/** A component renders when a field that was read changes, so `isFetching` is left out. */
export type PagedQuery<Data> = Pick<
  UseInfiniteQueryResult<Data>,
  'data' | 'error' | 'refetch' | 'hasNextPage' | 'isFetchingNextPage'
> & {
  /** Fetches the next page, if there is one. Pass it to a list's `onEndReached`. */
  loadMore: () => void;
};

export type ApiInfiniteQuery<Name extends PagedEndpointName> = PagedQuery<Output<Name>>;

function mergePages({ pages }: InfiniteData<Page<unknown>>): Page<unknown> {
  return {
    ...pages[0],
    items: pages.flatMap((page) => page.items),
    nextCursor: pages.at(-1)?.nextCursor ?? null,
  };
}

/** Reads a paged endpoint. `data` has the shape of one page, with the items of all loaded pages. */
export function useApiInfiniteQuery<Name extends PagedEndpointName>(
  name: Name,
  input: RequestInput<Name>,
  options?: InfiniteQueryOptions,
): ApiInfiniteQuery<Name> {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  const queryOptions = createInfiniteQueryOptions(apiClient, name, input);
  const query = useInfiniteQuery({
    ...queryOptions,
    select: mergePages,
    subscribed: useIsSubscribed(),
    ...options,
  });
  const { data, error, refetch, hasNextPage, isFetchingNextPage } = query;

  async function fetchNextPage(): Promise<void> {
    if (!hasNextPage || isFetchingNextPage) return;
    // A query runs one fetch at a time, and cancelling a refresh would keep the stale pages.
    if (queryClient.isFetching({ queryKey: queryOptions.queryKey, exact: true }))
      await refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  const loadMore = (): void => void fetchNextPage();
  return {
    data,
    error,
    refetch,
    hasNextPage,
    isFetchingNextPage,
    loadMore,
  } as ApiInfiniteQuery<Name>;
}
