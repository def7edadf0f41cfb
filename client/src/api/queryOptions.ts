import type { Page } from '@ghatline/domain/common/paging';
import { MINUTE_MS } from '@ghatline/domain/common/time';
import type { ApiClient, ApiResult } from '@ghatline/domain/contract/apiClient';
import { type Endpoint, fileOutputSchema } from '@ghatline/domain/contract/endpoint';
import {
  type EndpointName,
  endpoints,
  type Output,
  type RequestInput,
} from '@ghatline/domain/contract/endpoints';
import type { QueryKey } from '@tanstack/react-query';

interface CacheOptions {
  gcTime: number;
  meta?: { isPersisted: true };
}

/** Files are never kept. Searches and computed previews are kept briefly, and only in memory. */
function getCacheOptions(name: EndpointName, input: object): CacheOptions {
  const endpoint: Endpoint = endpoints[name];
  if (endpoint.output === fileOutputSchema) return { gcTime: 0 };
  const isSearch = ('q' in input && Boolean(input.q)) || endpoint.path.startsWith('/places');
  if (isSearch || endpoint.method !== 'GET') return { gcTime: 5 * MINUTE_MS };
  return { gcTime: Infinity, meta: { isPersisted: true } };
}

/** The TanStack Query options of one request, for `useApiQuery` and for prefetching. */
export function createQueryOptions<Name extends EndpointName>(
  apiClient: ApiClient,
  name: Name,
  input: RequestInput<Name>,
): CacheOptions & { queryKey: QueryKey; queryFn: () => Promise<ApiResult<Name>> } {
  return {
    queryKey: [name, input],
    queryFn: () => apiClient[name](input),
    ...getCacheOptions(name, input),
  };
}

export type PagedEndpointName = {
  [Name in EndpointName]: Output<Name> extends Page<unknown> ? Name : never;
}[EndpointName];

interface InfiniteQueryOptions extends CacheOptions {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: string | null }) => Promise<Page<unknown>>;
  initialPageParam: string | null;
  getNextPageParam: (page: Page<unknown>) => string | null;
}

/** The options of a paged list, for `useApiInfiniteQuery` and for prefetching. */
export function createInfiniteQueryOptions<Name extends PagedEndpointName>(
  apiClient: ApiClient,
  name: Name,
  input: RequestInput<Name>,
): InfiniteQueryOptions {
  return {
    queryKey: [name, input, 'pages'],
    queryFn: ({ pageParam }) =>
      apiClient[name]({ ...input, cursor: pageParam ?? undefined }) as Promise<Page<unknown>>,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...getCacheOptions(name, input),
  };
}
