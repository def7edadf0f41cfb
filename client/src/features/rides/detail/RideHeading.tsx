import { formatCount, formatDayAndTime } from '@ghatline/domain/common/format';
import { formatMeeting } from '@ghatline/domain/rides/format';
import type { Ride } from '@ghatline/domain/rides/schemas';
import Calendar from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { joinFacts } from '../../../components/joinFacts';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useServerTime } from '../../../hooks/useServerTime';
import { formatRiddenPeriod } from '../core/completionTexts';
import { formatRideDistance, getStateLabel } from '../core/rideLabels';

/** A longer title is set smaller, so that the start time stays in view. */
const MAX_LARGE_TITLE_LENGTH = 40;

export function RideHeading({ ride }: { ride: Ride }): ReactNode {
  const stopCount = ride.waypoints.length - 2;
  const isCompleted = ride.state === 'completed';
  const hostLabel =
    ride.clubName ?? (ride.visibility === 'public' ? 'Public ride' : 'Private ride');
  const facts = isCompleted
    ? [ride.clubName, formatRiddenPeriod(ride)]
    : [hostLabel, formatRideDistance(ride), stopCount > 0 && formatCount(stopCount, 'stop')];
  return (
    <View className={isCompleted ? undefined : '-mb-2.5'}>
      <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-3 gap-y-1">
        <Text
          role="heading"
          variant={ride.title.length > MAX_LARGE_TITLE_LENGTH ? 'subheading' : 'title'}
          className="shrink"
        >
          {ride.title}
        </Text>
        <Pill {...getStateLabel(ride, useServerTime())} />
      </View>
      <Text variant="small" color="muted" className="mb-1">
        {joinFacts(facts)}
      </Text>
      {!isCompleted && (
        <ListRow
          leading={<IconTile icon={Calendar} />}
          title={joinFacts([formatDayAndTime(ride.startAt)])}
          titleAccessory={ride.seriesId !== null && <Pill label="Weekly" icon={Repeat} />}
          subtitle={formatMeeting(ride)}
        />
      )}
    </View>
  );
}
