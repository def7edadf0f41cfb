import { useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isAccessError } from '../../../api/errorPredicates';
import { useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';
import { useApiQuery } from '../../../api/useApiQuery';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { QueryView } from '../../../components/feedback/QueryView';
import { IconText } from '../../../components/IconText';
import { Screen } from '../../../components/layout/Screen';
import { useGoBack } from '../../../components/layout/useGoBack';
import { RideRow } from '../../rides/components/RideRow';
import { ProfileSkeleton } from '../components/ProfileSkeleton';
import { RiderHeroSkeleton } from '../riders/RiderHero';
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
              <RiderHeroSkeleton />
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
                <Card className="mt-1">
                  <IconText icon={CalendarOff}>No public rides coming up</IconText>
                </Card>
              }
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
