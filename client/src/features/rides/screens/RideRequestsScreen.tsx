import { listUserIds } from '@ghatline/domain/rides/participants';
import type { ReactNode } from 'react';
import { useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';
import { JoinRequestQueue } from '../../joinRequests/components/JoinRequestQueue';
import { useRouteRide } from '../hooks/useRouteRide';

export function RideRequestsScreen(): ReactNode {
  const {
    rideId,
    query: { data: ride },
  } = useRouteRide();
  return (
    <JoinRequestQueue
      subjectName={ride?.title}
      waitingCount={ride && listUserIds(ride.participants, 'pending').length}
      fallbackHref={`/ride/${rideId}`}
      query={useApiInfiniteQuery('listRideRequests', { rideId })}
      decideRequests={({ decision, ...input }, apiClient) =>
        decision === 'approve'
          ? apiClient.approveParticipants({ rideId, ...input })
          : apiClient.declineParticipants({ rideId, ...input })
      }
    />
  );
}
