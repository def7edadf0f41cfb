import type { Coordinate } from '@ghatline/domain/common/geo';
import { MINUTE_MS } from '@ghatline/domain/common/time';
import { useQuery } from '@tanstack/react-query';
import type { LocationProvider } from '../../../ports/LocationProvider';
import { usePorts } from '../../../ports/Ports';
import { useCurrentUser } from '../../../session/sessionStore';

export const COARSE_POSITION_QUERY_KEY = ['coarsePosition'];

/** Rounded to about 1 km, so that a search reveals no address and its cached result is reused. */
async function readCoarsePosition(provider: LocationProvider): Promise<Coordinate | null> {
  const fix = (await provider.getLastKnownPosition()) ?? (await provider.getCurrentPosition());
  return fix && { lat: Number(fix.lat.toFixed(2)), lng: Number(fix.lng.toFixed(2)) };
}

/** Where "nearby" is measured from: the phone's position if permitted, else the rider's city. */
export function useNearbyCoordinate(): Coordinate | undefined {
  const { locationProvider } = usePorts();
  const { cityLat, cityLng } = useCurrentUser();
  const { data: position } = useQuery({
    queryKey: COARSE_POSITION_QUERY_KEY,
    queryFn: () => readCoarsePosition(locationProvider),
    // `static` keeps the refresh that follows each write from waiting for a GPS fix.
    staleTime: ({ state }) => (Date.now() - state.dataUpdatedAt < 5 * MINUTE_MS ? 'static' : 0),
    meta: { isPersisted: true },
  });
  if (position) return position;
  return cityLat === null || cityLng === null ? undefined : { lat: cityLat, lng: cityLng };
}
