import { MINUTE_MS } from '@ghatline/domain/common/time';
import type { Route } from '@ghatline/domain/maps/routeSchemas';
import { hasJoinedRide, isRideOpen } from '@ghatline/domain/rides/policy';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { useApiQuery } from '../../../api/useApiQuery';

/** Renaming a stop changes the steps and not the line. */
const MAX_ROUTE_AGE_MS = 30 * MINUTE_MS;

/**
 * Keeps the turns of a joined ride on the phone, for guidance without a signal. A route is large, so
 * a change to the ride fetches it again only if its line differs or the copy is old.
 */
export function useDownloadedRoute(ride: Ride | undefined): Route | undefined {
  const isNeeded = ride !== undefined && isRideOpen(ride) && hasJoinedRide(ride);
  return useApiQuery(
    'getRideRoute',
    { rideId: ride?.id ?? '' },
    {
      staleTime: 0,
      enabled: ({ state: { data, dataUpdatedAt } }) =>
        isNeeded &&
        (data?.routePolyline !== ride.routePolyline ||
          Date.now() - dataUpdatedAt > MAX_ROUTE_AGE_MS),
    },
  ).data;
}
