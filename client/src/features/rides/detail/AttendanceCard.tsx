import { formatCount } from '@ghatline/domain/common/format';
import { formatAvailability, hasLimitedSlots } from '@ghatline/domain/rides/format';
import { findOwnEntry, listJoined } from '@ghatline/domain/rides/participants';
import { canViewParticipants, countFreeSlots, isRideOpen } from '@ghatline/domain/rides/policy';
import { isCheckInOpen } from '@ghatline/domain/rides/schedule';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Motorbike from 'lucide-react-native/icons/motorbike';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinFacts } from '../../../components/joinFacts';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { RiderStack } from '../../../components/RiderStack';
import { Text } from '../../../components/Text';
import { useIsNarrowScreen } from '../../../hooks/useIsCompactScreen';
import { useServerTime } from '../../../hooks/useServerTime';
import { RideExpensesRow } from '../../expenses/components/RideExpensesRow';
import { describeBike } from '../core/rideLabels';

function AttendanceSummary({ ride }: { ride: Ride }): ReactNode {
  const now = useServerTime();
  const avatarCount = useIsNarrowScreen() ? 2 : 3;
  const riders = listJoined(ride).filter(({ isAbsent }) => !isAbsent);
  const isVisible = canViewParticipants(ride);
  const showsCapacity = isRideOpen(ride) && hasLimitedSlots(ride);
  const title = isRideOpen(ride)
    ? formatAvailability(ride)
    : formatCount(isVisible ? riders.length : ride.joinedCount, 'rider');
  const pillionCount = riders.filter(({ hasPillion }) => hasPillion).length;
  const details = [
    showsCapacity && `${ride.joinedCount} of ${ride.capacity} going`,
    isRideOpen(ride) && pillionCount > 0 && formatCount(pillionCount, 'pillion'),
    isVisible &&
      isCheckInOpen(ride, now) &&
      `${riders.filter(({ isCheckedIn }) => isCheckedIn).length} checked in`,
    !isVisible && 'Names are for the group only',
  ].filter(Boolean);

  return (
    <View>
      <ListRow
        title={title}
        accessibilityLabel={`Participants, ${title}`}
        trailing={<RiderStack riders={riders} maxVisibleCount={avatarCount} />}
        hasChevron={isVisible}
        onPress={isVisible ? () => router.push(`/ride/${ride.id}/participants`) : undefined}
      />
      {details.length > 0 && (
        <View className={showsCapacity ? 'gap-2 pb-3' : '-mt-2 pb-3'}>
          {showsCapacity && (
            <ProgressBar label="Places taken" value={ride.joinedCount} max={ride.capacity} />
          )}
          <Text variant="small" color="muted">
            {joinFacts(details)}
          </Text>
        </View>
      )}
    </View>
  );
}

function describeWaitlist(ride: Ride): string {
  if (ride.waitlistCount > 0) return `${ride.waitlistCount} waiting`;
  return countFreeSlots(ride) > 0 ? 'Opens when full' : 'Nobody waiting';
}

interface AttendanceCardProps {
  ride: Ride;
  onEditParticipation: () => void;
}

export function AttendanceCard({ ride, onEditParticipation }: AttendanceCardProps): ReactNode {
  const ownEntry = findOwnEntry(ride);
  return (
    <ListCard>
      <AttendanceSummary ride={ride} />
      {isRideOpen(ride) && ownEntry && (
        <ListRow
          icon={Motorbike}
          title="Your details"
          subtitle={describeBike(ownEntry) || 'Bike, pillion and phone number'}
          onPress={onEditParticipation}
        />
      )}
      {isRideOpen(ride) && hasLimitedSlots(ride) && (
        <ListRow icon={Hourglass} title="Waitlist" value={describeWaitlist(ride)} />
      )}
      {ride.expenseTotalMinor !== null && (
        <RideExpensesRow rideId={ride.id} totalMinor={ride.expenseTotalMinor} />
      )}
    </ListCard>
  );
}
