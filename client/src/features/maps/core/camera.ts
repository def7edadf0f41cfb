import type { Coordinate } from '@ghatline/domain/common/geo';
import {
  fitViewport,
  type Padding,
  type Size,
  type Viewport,
} from '@ghatline/domain/maps/projection';

/** `heading` is the compass direction at the top of the map. An empty `fit` shows India. */
export type MapCamera =
  | { center: Coordinate; zoom: number; heading?: number }
  | { fit: readonly Coordinate[]; sideMargin?: number };

/** The view of the area inside a map's padding. */
export interface CameraTarget extends Viewport {
  heading: number;
}

const NO_PADDING: Padding = { top: 0, right: 0, bottom: 0, left: 0 };
const INDIA_CORNERS = [
  { lat: 7, lng: 68 },
  { lat: 36, lng: 97.5 },
];

export function completePadding(padding: Partial<Padding> = {}): Padding {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  return { top, right, bottom, left };
}

/** Room for a marker and its label. A short map gives up less of its height. */
function getMarkerMargin({ width, height }: Size, sideMargin = 52): Padding {
  const vertical = Math.min(44, height / 4);
  const horizontal = Math.min(sideMargin, width * 0.3);
  return { top: vertical, right: horizontal, bottom: vertical, left: horizontal };
}

export function resolveCamera(camera: MapCamera, size: Size): CameraTarget {
  if ('center' in camera) {
    return { ...size, center: camera.center, zoom: camera.zoom, heading: camera.heading ?? 0 };
  }
  const viewport =
    camera.fit.length > 0
      ? fitViewport(camera.fit, size, getMarkerMargin(size, camera.sideMargin))
      : fitViewport(INDIA_CORNERS, size, NO_PADDING);
  return { ...viewport, heading: 0 };
}
