import type { Ride } from '@ghatline/domain/rides/schemas';
import { useMemo } from 'react';
import { useStableValue } from '../../../hooks/useStableValue';
import { buildGuidedRoute, type GuidedRoute } from '../core/guidedRoute';
import { useDownloadedRoute } from './useDownloadedRoute';

/** The last downloaded route. Until there is one, it is the ride's own line, without legs or steps. */
export function useGuidedRoute(ride: Ride): GuidedRoute {
  const { routePolyline, plannedKm, durationMinutes, isApproximate, routeSource: source } = ride;
  const line = { routePolyline, plannedKm, durationMinutes, isApproximate, source, legs: [] };
  const route = useStableValue(useDownloadedRoute(ride) ?? line);
  return useMemo(() => buildGuidedRoute(route), [route]);
}
