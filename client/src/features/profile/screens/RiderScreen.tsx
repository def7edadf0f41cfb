import { getFirstName } from '@ghatline/domain/common/format';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isAccessError } from '../../../api/errorPredicates';
import { useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';
import { useApiQuery } from '../../../api/useApiQuery';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { useGoBack } from '../../../components/layout/useGoBack';
import { Text } from '../../../components/Text';
import { RideRow } from '../../rides/components/RideRow';
import { ProfileSkeleton } from '../components/ProfileSkeleton';
import { RiderOverview } from '../riders/RiderOverview';

export function RiderScreen(): ReactNode {
  const { id: userId } = useLocalSearchParams<{ id: string }>();
  const profileQuery = useApiQuery('getRiderProfile', { userId }, { staleTime: 0 });
  const ridesQuery = useApiInfiniteQuery('listRiderRides', { userId });
  const goBack = useGoBack('/clubs');
  return (
    <Screen title="Rider" body="fixed" fallbackHref="/clubs">
      {isAccessError(profileQuery.error) ? (
        <View className="px-4">
          <EmptyState
            tone="neutral"
            icon={Lock}
            title="Profile not available"
            message="This rider doesn’t share their profile with you, or has left Ghatline."
          >
            <Button label="Go back" variant="outline" size="medium" onPress={goBack} />
          </EmptyState>
        </View>
      ) : (
        <QueryView
          query={profileQuery}
          skeleton={
            <View className="gap-3 overflow-hidden px-4 flex-1">
              <View className="flex-row items-center gap-3">
                <Skeleton className="h-14 w-14 rounded-full" />
                <Skeleton className="h-5 w-2/5" />
              </View>
              <ProfileSkeleton />
            </View>
          }
        >
          {(rider) => (
            <PagedList
              query={ridesQuery}
              getKey={({ id }) => id}
              renderItem={(ride) => <RideRow ride={ride} />}
              header={<RiderOverview rider={rider} />}
              empty={
                <Text variant="small" color="muted">
                  {getFirstName(rider.name)} has no public rides coming up.
                </Text>
              }
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
