import type { ClubSummary } from '@ghatline/domain/clubs/schemas';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { PagedList } from '../../../components/feedback/PagedList';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SectionHeader } from '../../../components/SectionHeader';
import { joinClassNames } from '../../../theme/classNames';
import { buildDiscoveryRows, buildSectionRows, type DirectoryRow } from '../core/clubLists';
import { useClubDiscovery } from '../hooks/useClubDiscovery';
import { useOwnClubs } from '../hooks/useOwnClubs';
import { ClubCard, ClubCardSkeleton } from './ClubCard';
import { ClubRow } from './ClubRow';

/** The rows of a recycling list cannot share a parent, so each draws its part of one card. */
function renderRow({ club, sectionTitle, isFirst, isLast }: DirectoryRow): ReactNode {
  return (
    <>
      {sectionTitle !== undefined && (
        <View className="pb-3">
          <SectionHeader title={sectionTitle} />
        </View>
      )}
      <View
        className={joinClassNames(
          'border-x border-border bg-surface px-4',
          isFirst && 'rounded-t-2xl border-t',
          isLast && 'mb-3 rounded-b-2xl border-b',
        )}
      >
        {!isFirst && <Divider />}
        <ClubRow club={club} />
      </View>
    </>
  );
}

/** Until `isListLoaded`, the list's own error stands for the whole screen. */
function DirectoryHeader({ isListLoaded }: { isListLoaded: boolean }): ReactNode {
  const { data, error, refetch } = useOwnClubs();
  const ownClubs = data?.items ?? [];
  return (
    <View className="gap-3">
      {isListLoaded && !data && error && <ErrorState error={error} onRetry={refetch} />}
      {!data && !error && (
        <>
          <Skeleton className="mt-2 h-4 w-24" />
          <View className="flex-row gap-3 pb-3">
            <ClubCardSkeleton />
            <ClubCardSkeleton />
          </View>
        </>
      )}
      {ownClubs.length > 0 && (
        <>
          <SectionHeader title="My clubs" />
          <View className="flex-row flex-wrap gap-3 pb-3">
            {ownClubs.map((club) => (
              <ClubCard key={club.id} club={club} />
            ))}
          </View>
        </>
      )}
    </View>
  );
}

/** The rider's own clubs and nearby clubs, or the clubs that match `searchText`. */
export function ClubDirectory({ searchText }: { searchText: string }): ReactNode {
  const query = useClubDiscovery(searchText);
  const hasOwnClubs = Boolean(useOwnClubs().data?.items.length);
  const isSearching = searchText !== '';
  return (
    <PagedList<ClubSummary, DirectoryRow>
      query={query}
      toRows={isSearching ? buildSectionRows : buildDiscoveryRows}
      renderItem={renderRow}
      getKey={({ club }) => club.id}
      separator="none"
      skeleton={
        <View className="gap-3 pt-2">
          <Skeleton className="h-4 w-24" />
          <ListSkeleton leading="tile" isInCard />
        </View>
      }
      header={!isSearching && <DirectoryHeader isListLoaded={query.data !== undefined} />}
      empty={
        isSearching ? (
          <EmptyState
            icon={SearchX}
            title="No clubs found"
            message="Try another name or city, or create the club yourself."
          >
            <Button label="Create club" size="medium" onPress={() => router.push('/club/new')} />
          </EmptyState>
        ) : (
          !hasOwnClubs && (
            <EmptyState
              icon={Users}
              title="No clubs to join yet"
              message="Create a club, and invite the people you ride with."
            />
          )
        )
      }
    />
  );
}
