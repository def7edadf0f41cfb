import type { Route, Waypoint } from '@ghatline/domain/maps/routeSchemas';
import { getWaypointKind } from '@ghatline/domain/maps/waypointSymbols';
import { memo, type ReactNode } from 'react';
import { RouteLine } from '../../maps/components/RouteLine';
import { WaypointMarker } from '../../maps/components/WaypointMarker';

interface RouteLayerProps {
  route: Route;
  waypoints: Waypoint[];
}

/** Waypoints have no labels here, since riders gather at them and need the room for their own. */
export const RouteLayer = memo(function RouteLayer({
  route,
  waypoints,
}: RouteLayerProps): ReactNode {
  return (
    <>
      <RouteLine route={route} />
      {waypoints.map((waypoint, index) => (
        <WaypointMarker
          key={index}
          kind={getWaypointKind(index, waypoints.length)}
          coordinate={waypoint}
        />
      ))}
    </>
  );
});
