// The props that the phone and browser implementations of a component share.

import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Box } from '@ghatline/domain/maps/labelPlacement';
import type { splitRouteLine } from '@ghatline/domain/maps/polyline';
import type { Padding } from '@ghatline/domain/maps/projection';
import type { ReactNode } from 'react';
import type { CameraTarget } from '../core/camera';
import type { CoveredCorners } from '../core/coveredAreas';

export type MapRoute = Parameters<typeof splitRouteLine>[0];

export interface MapEventProps {
  onPress?: (coordinate: Coordinate) => void;
  /** Called when the camera comes to rest. */
  onViewChange?: (view: CameraTarget) => void;
  /** Called when the rider, and not the `camera` prop, moves the map. */
  onUserMove?: () => void;
}

export interface MapSurfaceProps extends MapEventProps {
  accessibilityLabel: string;
  target: CameraTarget;
  /** When false, `target` is only the first view. */
  isCameraControlled: boolean;
  padding: Padding;
  coveredCorners?: CoveredCorners;
  isInteractive: boolean;
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinate: Coordinate;
  zIndex?: number;
  /** Without it, the marker is hidden from screen readers. */
  accessibilityLabel?: string;
  /** Areas, relative to `coordinate`, that the browser map keeps free of town and road names. */
  reservedBoxes?: readonly Box[];
  /** Centred on `coordinate`. Android cuts off whatever overflows their layout box. */
  children: ReactNode;
}

export interface RouteLineProps {
  route: MapRoute;
}
