import { formatKilometres } from '@ghatline/domain/common/format';
import type { NearbyRider } from '@ghatline/domain/profile/riders';
import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { IconText } from '../../../components/IconText';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useCurrentUser } from '../../../session/sessionStore';
import { VISIBILITY_TEXTS } from '../../privacy/components/visibilityTexts';

function renderRider({ id, name, city, photoUrl, bikeName, distanceKm }: NearbyRider): ReactNode {
  return (
    <ListRow
      leading={<Avatar id={id} name={name} photoUrl={photoUrl} />}
      title={name}
      numberOfLines={2}
      subtitle={bikeName ? `${city} · ${bikeName}` : city}
      trailing={
        distanceKm !== null &&
        distanceKm > 0 && (
          <IconText icon={MapPin} className="!gap-1">
            {formatKilometres(distanceKm)}
          </IconText>
        )
      }
      onPress={() => router.push(`/rider/${id}`)}
    />
  );
}

function DirectoryHeader(): ReactNode {
  const { city, visibility } = useCurrentUser();
  const { icon, summary } = VISIBILITY_TEXTS[visibility];
  return (
    <View className="gap-3 pb-2">
      <Banner
        tone="blue"
        icon={icon}
        message={summary}
        action={{ label: 'Change', onPress: () => router.push('/privacy') }}
      />
      <SectionHeader title={`Near ${city}`} />
    </View>
  );
}

/** Riders by the distance between their city and the viewer's. No GPS position is sent. */
export function RiderDirectory({ searchText }: { searchText: string }): ReactNode {
  const query = useApiInfiniteQuery(
    'listNearbyRiders',
    { q: searchText || undefined },
    { placeholderData: keepPreviousData },
  );
  const isSearching = searchText !== '';
  return (
    <PagedList
      query={query}
      getKey={({ id }) => id}
      renderItem={renderRider}
      header={!isSearching && !query.error && <DirectoryHeader />}
      empty={
        <EmptyState
          icon={UserSearch}
          title={isSearching ? 'No riders found' : 'No riders to show yet'}
          message={`You can find riders in your clubs, and riders with a public profile. ${isSearching ? 'Try another name or city.' : 'Join a club to meet more.'}`}
        />
      }
    />
  );
}
