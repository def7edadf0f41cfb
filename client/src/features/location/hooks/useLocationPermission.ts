import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { LocationPermission } from '../../../ports/LocationProvider';
import { usePorts } from '../../../ports/Ports';
import { COARSE_POSITION_QUERY_KEY } from './useNearbyCoordinate';

const PERMISSION_QUERY_KEY = ['locationPermission'];

interface LocationPermissionState {
  /** Undefined until the first check has finished. */
  permission: LocationPermission | undefined;
  /** Shows the system prompt, so call it only after a tap. */
  requestPermission: () => Promise<LocationPermission>;
}

/** The location permission. It is checked again when the rider returns from the system settings. */
export function useLocationPermission(): LocationPermissionState {
  const { locationProvider } = usePorts();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => locationProvider.getPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<LocationPermission> {
    const answer = await locationProvider.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, answer);
    void queryClient.resetQueries({ queryKey: COARSE_POSITION_QUERY_KEY });
    return answer;
  }

  return { permission, requestPermission };
}
