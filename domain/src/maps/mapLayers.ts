import type { MapColors } from './mapColors';

/** Closer views magnify the tiles of this zoom. */
export const MAX_TILE_ZOOM = 14;
/** A phone shows about 30 km at this zoom. Closer in, a base map without streets is mostly empty. */
export const REGIONAL_ZOOM = 10;

export type TileLayerName = 'sea' | 'land' | 'urbanAreas' | 'rivers' | 'lakes' | 'roads' | 'places';

export type RoadClass = 'highway' | 'primary' | 'secondary' | 'street';

/** A value that is linear between its stops, and constant outside them. */
export type ZoomStops = readonly [ZoomStop, ...ZoomStop[]];
type ZoomStop = readonly [zoom: number, value: number];

export interface ShapeLayer {
  tileLayer: TileLayerName;
  roadClass?: RoadClass;
  color: keyof MapColors;
  /** Absent for a filled area. */
  lineWidth?: ZoomStops;
  opacity?: ZoomStops;
}

/**
 * The base map from bottom to top, for MapLibre and for thumbnails. Natural Earth's shapes can be
 * a kilometre off, so they fade before a street would appear to run through water.
 */
// prettier-ignore
export const SHAPE_LAYERS: readonly ShapeLayer[] = [
  { tileLayer: 'sea', color: 'water', opacity: [[10, 1], [13, 0.15]] },
  { tileLayer: 'land', color: 'land' },
  { tileLayer: 'urbanAreas', color: 'urban', opacity: [[7, 0.9], [10, 0.55], [12, 0]] },
  { tileLayer: 'rivers', color: 'water', lineWidth: [[3, 0.5], [7, 1.4], [11, 3]], opacity: [[3.5, 0], [5, 1], [10, 1], [12, 0]] },
  { tileLayer: 'lakes', color: 'water', opacity: [[10, 1], [13, 0.15]] },
  { tileLayer: 'roads', roadClass: 'street', color: 'minorRoad', lineWidth: [[12, 0.6], [14, 2], [17, 7]] },
  { tileLayer: 'roads', roadClass: 'secondary', color: 'secondaryRoad', lineWidth: [[6, 0.5], [11, 1], [14, 3.5], [17, 10]] },
  { tileLayer: 'roads', roadClass: 'primary', color: 'majorRoad', lineWidth: [[6, 0.5], [11, 1.5], [14, 5], [17, 13]] },
  { tileLayer: 'roads', roadClass: 'highway', color: 'majorRoad', lineWidth: [[3, 0.4], [7, 1.4], [11, 2.5], [14, 6], [17, 16]] },
];

export const ROUTE_LINE_WIDTH = 7;
export const ROUTE_CASING_WIDTH = 11;
export const DASHED_LINE_WIDTH = 4;
/** The length of a dash and of a gap, in pixels. */
export const DASH_PATTERN = [7, 5];

export function interpolateZoomStops(stops: ZoomStops, zoom: number): number {
  const [lowerZoom, lowerValue] = stops.findLast(([stopZoom]) => stopZoom <= zoom) ?? stops[0];
  const upperStop = stops.find(([stopZoom]) => stopZoom > lowerZoom);
  if (!upperStop || zoom < lowerZoom) return lowerValue;
  const [upperZoom, upperValue] = upperStop;
  return lowerValue + ((upperValue - lowerValue) * (zoom - lowerZoom)) / (upperZoom - lowerZoom);
}
