import { MAX_PAGE_SIZE } from '@ghatline/domain/common/paging';
import { useEffect, useEffectEvent } from 'react';
import { type ApiInfiniteQuery, useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';

/** All clubs in which the rider is a member, then those that they have asked to join. */
export function useOwnClubs(): ApiInfiniteQuery<'listClubs'> {
  const query = useApiInfiniteQuery('listClubs', { scope: 'mine', limit: MAX_PAGE_SIZE });
  const nextCursor = query.isFetchingNextPage || query.error ? null : query.data?.nextCursor;
  const loadMore = useEffectEvent(query.loadMore);
  useEffect(() => {
    if (nextCursor) loadMore();
  }, [nextCursor]);
  return query;
}

/** The number of requests that wait for the rider, in all clubs of which they are an admin. */
export function usePendingRequestCount(): number {
  return useOwnClubs().data?.items.reduce((sum, club) => sum + club.pendingCount, 0) ?? 0;
}
