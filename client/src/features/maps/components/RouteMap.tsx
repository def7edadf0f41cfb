import { decodePolyline } from '@ghatline/domain/maps/polyline';
import { subtractPadding } from '@ghatline/domain/maps/projection';
import type { MapWaypoint } from '@ghatline/domain/maps/waypointLayout';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useStableValue } from '../../../hooks/useStableValue';
import { completePadding, resolveCamera } from '../core/camera';
import { layOutRouteMarkers } from '../core/routeMarkers';
import type { MapRoute } from './mapProps';
import { MapView, type MapViewProps } from './MapView';
import { RouteLine } from './RouteLine';
import { WaypointMarker } from './WaypointMarker';

export interface RouteMapProps extends Pick<
  MapViewProps,
  'padding' | 'coveredCorners' | 'isInteractive' | 'className'
> {
  /** A null entry is a point that the rider has not chosen yet. */
  waypoints: readonly (MapWaypoint | null)[];
  route?: MapRoute | null;
}

function describeRouteMap({ waypoints, isInteractive }: RouteMapProps): string {
  const name = isInteractive ? 'Interactive map' : 'Map';
  const [startLabel, endLabel] = [waypoints[0]?.label, waypoints.at(-1)?.label];
  return startLabel && endLabel ? `${name} of the route from ${startLabel} to ${endLabel}` : name;
}

/** A map that is fitted to a route and its labelled waypoints. */
export function RouteMap(props: RouteMapProps): ReactNode {
  const { route, padding, isInteractive, className } = props;
  const [size, handleLayout] = useMeasuredSize();
  const [zoom, setZoom] = useState<number>();
  const waypoints = useStableValue(props.waypoints);
  const coveredCorners = useStableValue(props.coveredCorners);
  const innerSize = useStableValue(size && subtractPadding(size, completePadding(padding)));
  const routePolyline = route?.routePolyline ?? '';

  const line = useMemo(() => decodePolyline(routePolyline), [routePolyline]);
  const viewport = useMemo(() => {
    const fit = [...line, ...waypoints.filter((waypoint) => waypoint !== null)];
    return innerSize && resolveCamera({ fit }, innerSize);
  }, [line, waypoints, innerSize]);
  const markers = useMemo(
    () =>
      viewport &&
      layOutRouteMarkers(waypoints, { line, fittedViewport: viewport, zoom, coveredCorners }).map(
        ({ index, ...marker }) => <WaypointMarker key={index} {...marker} />,
      ),
    [waypoints, line, viewport, zoom, coveredCorners],
  );

  return (
    <View testID="route-map" className={className} onLayout={handleLayout}>
      {viewport && (
        <MapView
          accessibilityLabel={describeRouteMap(props)}
          camera={viewport}
          padding={padding}
          coveredCorners={coveredCorners}
          isInteractive={isInteractive}
          onViewChange={isInteractive ? (view) => setZoom(view.zoom) : undefined}
          className="flex-1"
        >
          {route && <RouteLine route={route} />}
          {markers}
        </MapView>
      )}
    </View>
  );
}
