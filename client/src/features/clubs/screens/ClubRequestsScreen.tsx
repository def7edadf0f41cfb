import { MAX_PAGE_SIZE } from '@ghatline/domain/common/paging';
import type { ReactNode } from 'react';
import { useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';
import { JoinRequestQueue } from '../../joinRequests/components/JoinRequestQueue';
import { useRouteClub } from '../hooks/useRouteClub';

export function ClubRequestsScreen(): ReactNode {
  const { clubId, clubQuery } = useRouteClub();
  const query = useApiInfiniteQuery('listClubMembers', {
    clubId,
    status: 'pending',
    limit: MAX_PAGE_SIZE,
  });
  return (
    <JoinRequestQueue
      subjectName={clubQuery.data?.name}
      waitingCount={clubQuery.data?.pendingCount}
      fallbackHref={`/club/${clubId}`}
      query={query}
      canBan
      decideRequests={async ({ decision, ban, ...input }, apiClient) => {
        const result = await apiClient[`${decision}Members`]({ clubId, ...input });
        const [userId] = result.decidedUserIds;
        if (ban && userId) await apiClient.removeMember({ clubId, userId, ban });
        return result;
      }}
    />
  );
}
