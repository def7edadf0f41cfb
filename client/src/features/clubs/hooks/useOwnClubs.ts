import { MAX_PAGE_SIZE } from '@ghatline/domain/common/paging';
import { useEffect } from 'react';
import { type ApiInfiniteQuery, useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';

/** All clubs in which the rider is a member, then those that they have asked to join. */
export function useOwnClubs(): ApiInfiniteQuery<'listClubs'> {
  const query = useApiInfiniteQuery('listClubs', { scope: 'mine', limit: MAX_PAGE_SIZE });
  const { data, isFetching, isError, fetchNextPage } = query;
  const nextCursor = isFetching || isError ? null : data?.nextCursor;
  useEffect(() => {
    if (nextCursor) void fetchNextPage({ cancelRefetch: false });
  }, [nextCursor, fetchNextPage]);
  return query;
}

/** The number of requests that wait for the rider, in all clubs of which they are an admin. */
export function usePendingRequestCount(): number {
  return useOwnClubs().data?.items.reduce((sum, club) => sum + club.pendingCount, 0) ?? 0;
}
