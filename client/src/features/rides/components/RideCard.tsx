import { formatDayAndTime } from '@ghatline/domain/common/format';
import { formatAvailability } from '@ghatline/domain/rides/format';
import type { RideSummary } from '@ghatline/domain/rides/schemas';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { Pill } from '../../../components/Pill';
import { RiderStack } from '../../../components/RiderStack';
import { Text } from '../../../components/Text';
import { useIsNarrowScreen } from '../../../hooks/useIsCompactScreen';
import { useServerTime } from '../../../hooks/useServerTime';
import { RouteThumbnail } from '../../maps/components/RouteThumbnail';
import { formatCountdown, formatRideDistance, getStateLabel } from '../core/rideLabels';
import { ViewerStatus } from './ViewerStatus';

const FACT_PROPS = { color: 'foreground', iconColor: 'muted', numberOfLines: 1 } as const;

interface RideCardProps {
  ride: RideSummary;
  /** Marks the rider's next ride with a countdown. */
  isNext?: boolean;
}

export function RideCard({ ride, isNext = false }: RideCardProps): ReactNode {
  const now = useServerTime();
  const isNarrowScreen = useIsNarrowScreen();
  const factProps = { ...FACT_PROPS, variant: isNarrowScreen ? 'caption' : 'small' } as const;
  return (
    <Card padding="none" onPress={() => router.push(`/ride/${ride.id}`)}>
      <RouteThumbnail url={ride.thumbnailUrl} size="wide" />
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-3 gap-y-1">
          <Text variant="subheading" numberOfLines={2} className="shrink">
            {ride.title}
          </Text>
          <Pill {...getStateLabel(ride, now)} />
        </View>
        <View className="flex-row flex-wrap gap-2">
          <View className="min-w-[54%] shrink gap-2">
            <IconText icon={Calendar} {...factProps}>
              {formatDayAndTime(ride.startAt)}
            </IconText>
            <IconText icon={Route} {...factProps}>
              {formatRideDistance(ride)}
            </IconText>
          </View>
          <View className="grow basis-[38%] gap-2">
            <IconText icon={MapPin} {...factProps}>
              {ride.meetingPoint}
            </IconText>
            <IconText icon={Users} {...factProps}>
              {formatAvailability(ride)}
            </IconText>
          </View>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
          <RiderStack
            riders={ride.previewRiders}
            totalCount={ride.joinedCount}
            maxVisibleCount={isNarrowScreen ? 2 : 4}
          />
          <ViewerStatus ride={ride} />
        </View>
      </View>
      {isNext && (
        <View className="absolute right-2 top-2 rounded-full border border-border bg-background px-2.5 py-1">
          <Text
            variant="caption"
            weight="semibold"
            maxFontSizeMultiplier={isNarrowScreen ? 1 : 1.3}
          >
            {isNarrowScreen ? 'Next' : 'Next ride'} · {formatCountdown(ride.startAt, now)}
          </Text>
        </View>
      )}
    </Card>
  );
}
