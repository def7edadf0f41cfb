import { decodePolyline } from '@ghatline/domain/maps/polyline';
import { type Padding, subtractPadding } from '@ghatline/domain/maps/projection';
import type { MapWaypoint } from '@ghatline/domain/maps/waypointLayout';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { completePadding, resolveCamera } from '../core/camera';
import { layOutRouteMarkers } from '../core/routeMarkers';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useStableValue } from '../hooks/useStableValue';
import type { MapEventProps, MapRoute } from './mapProps';
import { MapView } from './MapView';
import { RouteLine } from './RouteLine';
import { WaypointMarker } from './WaypointMarker';

export interface RouteMapProps extends Pick<MapEventProps, 'onPress'> {
  /** A null entry is a point that the rider has not chosen yet. */
  waypoints: readonly (MapWaypoint | null)[];
  route?: MapRoute | null;
  /** What the screen's overlays cover. Room for the markers is added to it. */
  padding?: Partial<Padding>;
  isInteractive?: boolean;
  className?: string;
}

function describeRouteMap({ waypoints, isInteractive }: RouteMapProps): string {
  const name = isInteractive ? 'Interactive map' : 'Map';
  const [startLabel, endLabel] = [waypoints[0]?.label, waypoints.at(-1)?.label];
  return startLabel && endLabel ? `${name} of the route from ${startLabel} to ${endLabel}` : name;
}

/** A map that is fitted to a route and its labelled waypoints. */
export function RouteMap(props: RouteMapProps): ReactNode {
  const { route, padding, isInteractive, onPress, className } = props;
  const [size, handleLayout] = useMeasuredSize();
  const [zoom, setZoom] = useState<number>();
  const waypoints = useStableValue(props.waypoints);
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
      layOutRouteMarkers(waypoints, line, viewport, zoom).map(({ index, ...marker }) => (
        <WaypointMarker key={index} {...marker} />
      )),
    [waypoints, line, viewport, zoom],
  );

  return (
    <View testID="route-map" className={className} onLayout={handleLayout}>
      {viewport && (
        <MapView
          accessibilityLabel={describeRouteMap(props)}
          camera={viewport}
          padding={padding}
          isInteractive={isInteractive}
          onPress={onPress}
          onZoomChange={isInteractive ? setZoom : undefined}
          className="flex-1"
        >
          {route && <RouteLine route={route} />}
          {markers}
        </MapView>
      )}
    </View>
  );
}
