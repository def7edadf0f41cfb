import type { Page } from '@ghatline/domain/common/paging';
import type { Output, RequestInput } from '@ghatline/domain/contract/endpoints';
import {
  type InfiniteData,
  type keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { usePorts } from '../ports/Ports';
import { createInfiniteQueryOptions, type PagedEndpointName } from './queryOptions';

interface InfiniteQueryOptions {
  enabled?: boolean;
  placeholderData?: typeof keepPreviousData;
}

export type ApiInfiniteQuery<Name extends PagedEndpointName> = UseInfiniteQueryResult<
  Output<Name>
> & {
  /** Fetches the next page, if there is one. Pass it to a list's `onEndReached`. */
  loadMore: () => void;
};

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
  const query = useInfiniteQuery({
    ...createInfiniteQueryOptions(apiClient, name, input),
    select: mergePages,
    subscribed: useIsFocused(),
    ...options,
  });

  async function fetchNextPage(): Promise<void> {
    // A query runs one fetch at a time, and cancelling a refresh would keep the stale pages.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, loadMore: () => void fetchNextPage() } as ApiInfiniteQuery<Name>;
}
