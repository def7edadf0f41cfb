import { findOwnEntry } from '@ghatline/domain/rides/participants';
import { isRideExpired } from '@ghatline/domain/rides/schedule';
import type { Ride } from '@ghatline/domain/rides/schemas';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { useServerTime } from '../../../hooks/useServerTime';

export function RideStatusBanner({ ride }: { ride: Ride }): ReactNode {
  const now = useServerTime();
  const { status, waitlistPosition } = ride.viewer;
  if (ride.state === 'completed') return null;
  if (ride.state === 'cancelled') {
    return (
      <Banner
        tone="neutral"
        icon={CalendarX}
        message={`This ride is off. ${ride.cancelReason ?? ''}`}
      />
    );
  }
  if (isRideExpired(ride, now)) {
    return (
      <Banner
        tone="neutral"
        icon={CalendarX}
        message="Nobody started this ride, so it doesn’t count in your stats."
      />
    );
  }
  if (status === 'waitlisted') {
    return (
      <Banner
        icon={Hourglass}
        message={`Waitlist #${waitlistPosition}. We’ll tell you when a place opens up.`}
      />
    );
  }
  if (status === 'pending')
    return <Banner icon={Hourglass} message="Waiting for the lead to approve you." />;
  return (
    findOwnEntry(ride)?.isCheckedIn && (
      <Banner tone="green" icon={CircleCheck} message="You’re checked in." />
    )
  );
}
