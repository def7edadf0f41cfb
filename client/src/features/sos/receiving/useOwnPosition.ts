import type { Coordinate } from '@ghatline/domain/common/geo';
import { useQuery } from '@tanstack/react-query';
import { usePorts } from '../../../ports/Ports';
import { useLocationStore } from '../../tracking/location/locationService';

const REFRESH_INTERVAL_MS = 15_000;

/** The tracker's position during a ride, and otherwise the phone's. It never leaves the phone. */
export function useOwnPosition(): Coordinate | null {
  const { locationProvider } = usePorts();
  const { data: position = null } = useQuery({
    queryKey: ['ownPosition'],
    queryFn: () => useLocationStore.getState().position ?? locationProvider.getCurrentPosition(),
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
  return position;
}
