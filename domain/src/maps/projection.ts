import { type Coordinate, RADIANS_PER_DEGREE } from '../common/geo';
import { type Bounds, calculateBounds } from './bounds';

/** Zoom levels follow MapLibre: the Web Mercator world is this many pixels wide at zoom 0. */
export const TILE_SIZE_PIXELS = 512;

const MAX_LATITUDE = 85.051129;
/** A single point has no extent to fit, so it is shown with the towns around it. */
const SINGLE_POINT_ZOOM = 9;
const MAX_FIT_ZOOM = 15;

export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Viewport extends Size {
  center: Coordinate;
  zoom: number;
}

export function projectToWorld({ lat, lng }: Coordinate, zoom: number): Pixel {
  const worldSize = TILE_SIZE_PIXELS * 2 ** zoom;
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectFromWorld({ x, y }: Pixel, zoom: number): Coordinate {
  const worldSize = TILE_SIZE_PIXELS * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x / worldSize - 0.5) * 360,
  };
}

/** The world pixel at the viewport's top left corner. */
export function getViewportOrigin({ center, zoom, width, height }: Viewport): Pixel {
  const { x, y } = projectToWorld(center, zoom);
  return { x: x - width / 2, y: y - height / 2 };
}

export function projectToViewport(coordinate: Coordinate, viewport: Viewport): Pixel {
  const origin = getViewportOrigin(viewport);
  const { x, y } = projectToWorld(coordinate, viewport.zoom);
  return { x: x - origin.x, y: y - origin.y };
}

export function getViewportBounds(viewport: Viewport): Bounds {
  const { zoom, width, height } = viewport;
  const { x, y } = getViewportOrigin(viewport);
  const { lat: north, lng: west } = unprojectFromWorld({ x, y }, zoom);
  const { lat: south, lng: east } = unprojectFromWorld({ x: x + width, y: y + height }, zoom);
  return { west, south, east, north };
}

export function subtractPadding({ width, height }: Size, padding: Padding): Size {
  return {
    width: Math.max(1, width - padding.left - padding.right),
    height: Math.max(1, height - padding.top - padding.bottom),
  };
}

/** The closest viewport of `size` that shows all `coordinates` (at least one) inside `margin`. */
export function fitViewport(
  coordinates: readonly Coordinate[],
  size: Size,
  margin: Padding,
): Viewport {
  const { west, south, east, north } = calculateBounds(coordinates);
  const topLeft = projectToWorld({ lat: north, lng: west }, 0);
  const bottomRight = projectToWorld({ lat: south, lng: east }, 0);
  const { width, height } = subtractPadding(size, margin);
  const scale = Math.min(width / (bottomRight.x - topLeft.x), height / (bottomRight.y - topLeft.y));
  const zoom = Number.isFinite(scale)
    ? Math.max(0, Math.min(MAX_FIT_ZOOM, Math.log2(scale)))
    : SINGLE_POINT_ZOOM;
  const centerPixel = {
    x: ((topLeft.x + bottomRight.x) * 2 ** zoom + margin.right - margin.left) / 2,
    y: ((topLeft.y + bottomRight.y) * 2 ** zoom + margin.bottom - margin.top) / 2,
  };
  return { ...size, center: unprojectFromWorld(centerPixel, zoom), zoom };
}
