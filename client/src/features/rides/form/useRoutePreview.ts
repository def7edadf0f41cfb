import { ApiError } from '@ghatline/domain/contract/errors';
import type { Route } from '@ghatline/domain/maps/routeSchemas';
import { haveSamePositions } from '@ghatline/domain/rides/changes';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { useMemo, useState } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import type { MapRoute } from '../../maps/components/mapProps';
import { createEditDraft, type RideFieldErrors } from '../core/rideDraft';
import { listChosenWaypoints, type RoutePlan } from '../core/routePlan';

type PreviewRoute = MapRoute & Pick<Route, 'plannedKm' | 'isApproximate' | 'durationMinutes'>;

export interface RoutePreview {
  /** The last route that was calculated. It stays while a newer request runs or after one fails. */
  route: PreviewRoute | undefined;
  status: 'current' | 'loading' | 'refused' | 'failed';
  /** Why the server refused the waypoints. */
  errors: RideFieldErrors | undefined;
  retryRequest: () => void;
}

/** A ride keeps its stored route until a position or the imported line changes. */
function isRouteUnchanged(plan: RoutePlan, ride: Ride): boolean {
  return (
    plan.routePolyline === createEditDraft(ride).routePlan.routePolyline &&
    haveSamePositions(listChosenWaypoints(plan), ride.waypoints)
  );
}

export function useRoutePreview(plan: RoutePlan, savedRide: Ride | undefined): RoutePreview {
  const savedRoute = useMemo(() => savedRide && { ...savedRide, legs: [savedRide] }, [savedRide]);
  const isUnchanged = savedRide !== undefined && isRouteUnchanged(plan, savedRide);
  const isComplete = !plan.waypoints.includes(null);
  // Labels stay out of the query key, so that renaming a point requests nothing.
  const waypoints = listChosenWaypoints(plan).map(({ lat, lng }) => ({ lat, lng }));
  const { data, error, isFetching, refetch } = useApiQuery(
    'calculateRoute',
    { waypoints, routePolyline: plan.routePolyline ?? undefined },
    { enabled: isComplete && !isUnchanged, staleTime: 'static' },
  );
  const [lastRoute, setLastRoute] = useState<PreviewRoute | undefined>(savedRoute);
  const currentRoute = isUnchanged ? savedRoute : data;
  const route = isComplete ? (currentRoute ?? lastRoute) : undefined;
  if (route !== lastRoute) setLastRoute(route);
  const errors = error instanceof ApiError ? error.fields : undefined;

  function getStatus(): RoutePreview['status'] {
    if (isFetching) return 'loading';
    if (errors) return 'refused';
    return error ? 'failed' : 'current';
  }

  return { route, status: getStatus(), errors, retryRequest: () => void refetch() };
}
