import type { ClubSummary } from '@ghatline/domain/clubs/schemas';
import { MAX_PAGE_SIZE, type Page } from '@ghatline/domain/common/paging';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../../api/useApiQuery';

/** The clubs in which the rider is a member, then those that they have asked to join. */
export function useOwnClubs(): UseQueryResult<Page<ClubSummary>> {
  return useApiQuery('listClubs', { scope: 'mine', limit: MAX_PAGE_SIZE });
}

/** The number of requests that wait for the rider, in all clubs of which they are an admin. */
export function usePendingRequestCount(): number {
  return useOwnClubs().data?.items.reduce((sum, club) => sum + club.pendingCount, 0) ?? 0;
}
