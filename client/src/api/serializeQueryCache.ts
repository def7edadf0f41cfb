import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android cannot read an AsyncStorage row of over 2 MB. */
const MAX_CACHE_BYTES = 1_800_000;

/** A restored list refetches each of its pages in turn. */
const MAX_PAGE_COUNT = 5;

type DehydratedQuery = DehydratedState['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** A refetch that failed offline leaves an error beside good data. Only the data is stored. */
function toStoredQuery(query: DehydratedQuery): DehydratedQuery {
  const data = limitPages(query.state.data);
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Serialises the most recently fetched queries that fit in `MAX_CACHE_BYTES`. */
export function serializeQueryCache(client: PersistedClient): string {
  const encoder = new TextEncoder();
  let remainingBytes = MAX_CACHE_BYTES;
  const queries = client.clientState.queries
    .map(toStoredQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const byteCount = encoder.encode(JSON.stringify(query)).length;
      if (byteCount > remainingBytes) return false;
      remainingBytes -= byteCount;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
