import { ApiError } from '@ghatline/domain/contract/errors';
import type { Route } from '@ghatline/domain/maps/routeSchemas';
import { useState } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import type { RideFieldErrors } from '../core/rideDraft';
import { listChosenWaypoints, type RoutePlan } from '../core/routePlan';

export interface RoutePreview {
  /** The last route that was calculated. It stays while a newer request runs or after one fails. */
  route: Route | undefined;
  status: 'current' | 'loading' | 'refused' | 'failed';
  /** Why the server refused the waypoints. */
  errors: RideFieldErrors | undefined;
  retry: () => void;
}

export function useRoutePreview(plan: RoutePlan): RoutePreview {
  const isComplete = !plan.waypoints.includes(null);
  // Labels stay out of the query key, so that renaming a point requests nothing.
  const waypoints = listChosenWaypoints(plan).map(({ lat, lng }) => ({ lat, lng }));
  const { data, error, isFetching, refetch } = useApiQuery(
    'calculateRoute',
    { waypoints, routePolyline: plan.routePolyline ?? undefined },
    { enabled: isComplete, staleTime: 'static' },
  );
  const [lastRoute, setLastRoute] = useState(data);
  const route = isComplete ? (data ?? lastRoute) : undefined;
  if (route !== lastRoute) setLastRoute(route);
  const errors = error instanceof ApiError ? error.fields : undefined;

  function getStatus(): RoutePreview['status'] {
    if (isFetching) return 'loading';
    if (errors) return 'refused';
    return error ? 'failed' : 'current';
  }

  return { route, status: getStatus(), errors, retry: () => void refetch() };
}
