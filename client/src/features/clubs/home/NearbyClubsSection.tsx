import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { ClubRow } from '../components/ClubRow';
import { excludeOwnClubs, isNearbyClub } from '../core/clubLists';
import { useClubDiscovery } from '../hooks/useClubDiscovery';

const MAX_CLUB_COUNT = 3;

export function NearbyClubsSection(): ReactNode {
  const clubs = excludeOwnClubs(useClubDiscovery().data?.items ?? [])
    .filter(isNearbyClub)
    .slice(0, MAX_CLUB_COUNT);
  if (clubs.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Nearby clubs"
        action={{ label: 'See all', onPress: () => router.navigate('/clubs') }}
      />
      <ListCard>
        {clubs.map((club) => (
          <ClubRow key={club.id} club={club} />
        ))}
      </ListCard>
    </>
  );
}
