import { type LineSection, splitRouteLine } from '@ghatline/domain/maps/polyline';
import { useMemo } from 'react';
import { useStableValue } from '../../../hooks/useStableValue';
import type { MapRoute } from '../components/mapProps';

/** A route's solid and dashed sections, decoded again only when its line changes. */
export function useRouteSections({ routePolyline, legs }: MapRoute): LineSection[] {
  const offRoadRanges = useStableValue(legs.flatMap((leg) => leg.offRoadRanges));
  return useMemo(
    () => splitRouteLine({ routePolyline, legs: [{ offRoadRanges }] }),
    [routePolyline, offRoadRanges],
  );
}
