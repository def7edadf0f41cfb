import type { ReactNode } from 'react';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Screen } from '../../../components/layout/Screen';
import { RideDetail } from '../detail/RideDetail';
import { RideDetailSkeleton } from '../detail/RideDetailSkeleton';
import { useRouteRide } from '../hooks/useRouteRide';

export function RideScreen(): ReactNode {
  const { data: ride, error, refetch } = useRouteRide().query;
  if (ride) return <RideDetail ride={ride} onRefresh={refetch} />;
  if (!error) return <RideDetailSkeleton />;
  return (
    <Screen title="Ride" fallbackHref="/rides">
      <ErrorState error={error} onRetry={refetch} />
    </Screen>
  );
}
