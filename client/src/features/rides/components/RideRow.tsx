import { formatDay, formatDayAndTime, formatTime } from '@ghatline/domain/common/format';
import { isSignedUp } from '@ghatline/domain/rides/policy';
import { isRideExpired } from '@ghatline/domain/rides/schedule';
import type { RideSummary } from '@ghatline/domain/rides/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinFacts } from '../../../components/joinFacts';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useServerTime } from '../../../hooks/useServerTime';
import { RouteThumbnail } from '../../maps/components/RouteThumbnail';
import { formatRideDistance, getStateLabel } from '../core/rideLabels';
import { ViewerStatus } from './ViewerStatus';

interface RideRowProps {
  ride: RideSummary;
  isUnderDayHeading?: boolean;
}

export function RideRow({ ride, isUnderDayHeading = false }: RideRowProps): ReactNode {
  const now = useServerTime();
  const isUpcoming = ride.state === 'planned' && !isRideExpired(ride, now);
  const formatDate = isUpcoming ? formatDayAndTime : formatDay;
  const formatStart = isUnderDayHeading ? formatTime : formatDate;
  return (
    <ListRow
      leading={<RouteThumbnail url={ride.thumbnailUrl} size="small" />}
      title={ride.title}
      numberOfLines={2}
      subtitle={
        <View
          className={
            isUpcoming
              ? undefined
              : 'mt-0.5 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1'
          }
        >
          <Text variant="small" color="muted" className="shrink">
            {joinFacts([formatStart(ride.startAt), formatRideDistance(ride)])}
          </Text>
          {isUpcoming && isSignedUp(ride) && <ViewerStatus ride={ride} />}
          {!isUpcoming && <Pill {...getStateLabel(ride, now)} />}
        </View>
      }
      hasChevron={false}
      onPress={() => router.push(`/ride/${ride.id}`)}
    />
  );
}
