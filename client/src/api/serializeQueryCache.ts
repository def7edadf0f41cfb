import type { Page } from '@ghatline/domain/common/paging';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android cannot read an AsyncStorage row of over 2 MB. */
const MAX_CACHE_BYTES = 1_800_000;

/** A restored list refetches each of its pages in turn. */
const MAX_PAGE_COUNT = 5;

const ESSENTIAL_RIDE_COUNT = 3;

type DehydratedQuery = DehydratedState['queries'][number];

export function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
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

function getInput({ queryKey }: DehydratedQuery): { scope?: string; rideId?: string } {
  return queryKey[1] ?? {};
}

/** The rider's own lists, and all data of their next rides, which later browsing must not evict. */
function findEssentialQueries(queries: DehydratedQuery[]): Set<DehydratedQuery> {
  const ownLists = queries.filter((query) => getInput(query).scope === 'mine');
  const rideList = ownLists.find(
    ({ queryKey, state }) => queryKey[0] === 'listRides' && isInfiniteData(state.data),
  );
  const ridePages = rideList?.state.data as InfiniteData<Page<{ id: string }>> | undefined;
  const nextRides = ridePages?.pages[0]?.items.slice(0, ESSENTIAL_RIDE_COUNT) ?? [];
  const rideQueries = queries.filter((query) =>
    nextRides.some(({ id }) => id === getInput(query).rideId),
  );
  return new Set([...ownLists, ...rideQueries]);
}

/** Serialises the queries that fit in `MAX_CACHE_BYTES`: essential ones, then the most recent. */
export function serializeQueryCache(client: PersistedClient): string {
  const encoder = new TextEncoder();
  let remainingBytes = MAX_CACHE_BYTES;
  const storedQueries = client.clientState.queries.map(toStoredQuery);
  const essentials = findEssentialQueries(storedQueries);
  const queryTexts = storedQueries
    .sort(
      (first, second) =>
        Number(essentials.has(second)) - Number(essentials.has(first)) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .map((query) => JSON.stringify(query))
    .filter((queryText) => {
      const byteCount = encoder.encode(queryText).length;
      if (byteCount > remainingBytes) return false;
      remainingBytes -= byteCount;
      return true;
    });
  // This runs up to once a second, so each query is serialised only once.
  const clientState = `{"mutations":[],"queries":[${queryTexts.join(',')}]}`;
  return `{"buster":${JSON.stringify(client.buster)},"timestamp":${client.timestamp},"clientState":${clientState}}`;
}
