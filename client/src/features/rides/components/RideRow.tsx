import { formatDayAndTime, formatTime } from '@ghatline/domain/common/format';
import { isSignedUp } from '@ghatline/domain/rides/policy';
import { isRideExpired } from '@ghatline/domain/rides/schedule';
import type { RideSummary } from '@ghatline/domain/rides/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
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
  const formatStart = isUnderDayHeading ? formatTime : formatDayAndTime;
  const now = useServerTime();
  const isUpcoming = ride.state === 'planned' && !isRideExpired(ride, now);
  return (
    <ListRow
      leading={<RouteThumbnail url={ride.thumbnailUrl} size="small" />}
      title={ride.title}
      titleAccessory={!isUpcoming && <Pill {...getStateLabel(ride, now)} />}
      subtitle={
        <>
          <Text variant="small" color="muted">
            {formatStart(ride.startAt)} · {formatRideDistance(ride)}
          </Text>
          {isUpcoming && isSignedUp(ride) && <ViewerStatus ride={ride} />}
        </>
      }
      hasChevron={false}
      onPress={() => router.push(`/ride/${ride.id}`)}
    />
  );
}
