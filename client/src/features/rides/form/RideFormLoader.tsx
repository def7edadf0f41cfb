import type { Ride } from '@ghatline/domain/rides/schemas';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import type { ScreenHeaderProps } from '../../../components/layout/ScreenHeader';
import { RideFormSkeleton } from './RideFormSkeleton';

interface RideFormLoaderProps {
  rideId: string;
  headerProps: ScreenHeaderProps;
  children: (ride: Ride) => ReactNode;
}

/** Loads the ride that a form edits or copies. */
export function RideFormLoader({ rideId, headerProps, children }: RideFormLoaderProps): ReactNode {
  const { data: ride, error, refetch } = useApiQuery('getRide', { rideId });
  if (ride) return children(ride);
  return (
    <Screen {...headerProps} footer={!error && <Skeleton className="h-14 rounded-xl" />}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <RideFormSkeleton />}
    </Screen>
  );
}
