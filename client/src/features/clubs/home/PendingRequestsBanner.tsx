import type { ReactNode } from 'react';
import { JoinRequestsBanner } from '../../joinRequests/components/JoinRequestsBanner';
import { useOwnClubs } from '../hooks/useOwnClubs';

export function PendingRequestsBanner(): ReactNode {
  return useOwnClubs().data?.items.map((club) => (
    <JoinRequestsBanner
      key={club.id}
      requestCount={club.pendingCount}
      subjectName={club.name}
      href={`/club/${club.id}/requests`}
    />
  ));
}
