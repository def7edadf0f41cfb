// MapLibre's labels avoid other symbols, but not lines or DOM markers. So transparent "spacer"
// icons are laid wherever a label must not appear.

import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Box } from '@ghatline/domain/maps/labelPlacement';
import type { MapColors } from '@ghatline/domain/maps/mapColors';
import {
  DASH_PATTERN,
  DASHED_LINE_WIDTH,
  ROUTE_CASING_WIDTH,
  ROUTE_LINE_WIDTH,
} from '@ghatline/domain/maps/mapLayers';
import type { LineSection } from '@ghatline/domain/maps/polyline';
import type { Size } from '@ghatline/domain/maps/projection';
import type {
  LineLayerSpecification,
  MapStyleImageMissingEvent,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { Overlay } from './useOverlay';

const BYTES_PER_PIXEL = 4;
const ROUTE_SPACER_SIZE = { width: 6, height: 6 };
const ROUTE_SPACER_INTERVAL_PIXELS = 14;

function getSpacerImageId({ width, height }: Size): string {
  return `${Math.ceil(width)}x${Math.ceil(height)}`;
}

/** Creates a spacer image when a layer first needs it. The style has no other images. */
export function addSpacerImage({ id, target: map }: MapStyleImageMissingEvent): void {
  const [width = 1, height = 1] = id.split('x').map(Number);
  map.addImage(id, { width, height, data: new Uint8Array(width * height * BYTES_PER_PIXEL) });
}

function buildSpacerLayer(
  sourceId: string,
  layout: SymbolLayerSpecification['layout'],
): SymbolLayerSpecification {
  return {
    id: `${sourceId}-spacers`,
    type: 'symbol',
    source: sourceId,
    layout: { 'icon-allow-overlap': true, 'icon-padding': 0, ...layout },
    paint: { 'icon-opacity': 0 },
  };
}

export function buildReservationOverlay(
  sourceId: string,
  { lat, lng }: Coordinate,
  boxes: readonly Box[],
): Overlay {
  return {
    sourceId,
    data: {
      type: 'FeatureCollection',
      features: boxes.map((box) => ({
        type: 'Feature',
        properties: { imageId: getSpacerImageId(box), offset: [box.x, box.y] },
        geometry: { type: 'Point', coordinates: [lng, lat] },
      })),
    },
    layers: [
      buildSpacerLayer(sourceId, {
        'icon-image': ['get', 'imageId'],
        'icon-offset': ['get', 'offset'],
      }),
    ],
  };
}

export function buildRouteOverlay(
  sourceId: string,
  sections: LineSection[],
  colors: MapColors,
): Overlay {
  function buildLineLayer(
    name: 'dashes' | 'casing' | 'line',
    color: string,
    width: number,
  ): LineLayerSpecification {
    const isDashed = name === 'dashes';
    return {
      id: `${sourceId}-${name}`,
      type: 'line',
      source: sourceId,
      filter: ['==', ['get', 'isDashed'], isDashed],
      layout: { 'line-cap': isDashed ? 'butt' : 'round', 'line-join': 'round' },
      paint: {
        'line-color': color,
        'line-width': width,
        ...(isDashed && { 'line-dasharray': DASH_PATTERN.map((length) => length / width) }),
      },
    };
  }

  return {
    sourceId,
    data: {
      type: 'FeatureCollection',
      features: sections.map(({ coordinates, isDashed }) => ({
        type: 'Feature',
        properties: { isDashed },
        geometry: {
          type: 'LineString',
          coordinates: coordinates.map(({ lat, lng }) => [lng, lat]),
        },
      })),
    },
    layers: [
      buildLineLayer('dashes', colors.routeLine, DASHED_LINE_WIDTH),
      buildLineLayer('casing', colors.routeCasing, ROUTE_CASING_WIDTH),
      buildLineLayer('line', colors.routeLine, ROUTE_LINE_WIDTH),
      buildSpacerLayer(sourceId, {
        'icon-image': getSpacerImageId(ROUTE_SPACER_SIZE),
        'symbol-placement': 'line',
        'symbol-spacing': ROUTE_SPACER_INTERVAL_PIXELS,
      }),
    ],
  };
}
