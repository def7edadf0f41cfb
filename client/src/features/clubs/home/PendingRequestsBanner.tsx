import type { ReactNode } from 'react';
import { RequestsBanner } from '../components/RequestsBanner';
import { useOwnClubs } from '../hooks/useOwnClubs';

export function PendingRequestsBanner(): ReactNode {
  return useOwnClubs().data?.items.map((club) => (
    <RequestsBanner key={club.id} club={club} hasClubName />
  ));
}
