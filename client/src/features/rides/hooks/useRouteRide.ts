import type { Ride } from '@ghatline/domain/rides/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useApiQuery } from '../../../api/useApiQuery';

/** The ride that the current `/ride/[id]` route names. */
export function useRouteRide(): { rideId: string; query: UseQueryResult<Ride> } {
  const { id: rideId } = useLocalSearchParams<{ id: string }>();
  return { rideId, query: useApiQuery('getRide', { rideId }) };
}
