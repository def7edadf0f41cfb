import { listUserIds } from '@ghatline/domain/rides/participants';
import { canManageRide, isRideOpen } from '@ghatline/domain/rides/policy';
import type { Ride } from '@ghatline/domain/rides/schemas';
import type { ReactNode } from 'react';
import { JoinRequestsBanner } from '../../joinRequests/components/JoinRequestsBanner';

export function RideRequestsBanner({ ride }: { ride: Ride }): ReactNode {
  if (!isRideOpen(ride) || !canManageRide(ride)) return null;
  return (
    <JoinRequestsBanner
      requestCount={listUserIds(ride.participants, 'pending').length}
      href={`/ride/${ride.id}/requests`}
    />
  );
}
