import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { MAP_COLORS, type MapColors, type MapTheme } from './mapColors';
import {
  MAX_TILE_ZOOM,
  REGIONAL_ZOOM,
  SHAPE_LAYERS,
  type ShapeLayer,
  type ZoomStops,
} from './mapLayers';

export const BASE_SOURCE_ID = 'base';
/** Lines that are inserted before this layer lie above the roads and below all labels. */
export const FIRST_LABEL_LAYER_ID = 'roadLabels';

/** The style has no `glyphs`, so MapLibre draws labels with the page's own CSS font families. */
const LABEL_FONT_FAMILIES = ['Inter_500Medium', 'Inter', 'system-ui'];

interface MapStyleOptions {
  theme: MapTheme;
  /** Absolute, because MapLibre requests tiles from a worker. */
  serverUrl: string;
  /** From `getBaseMap`. A new version bypasses the tiles that browsers have cached. */
  version: string;
}

function toZoomExpression(stops: ZoomStops): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

function buildShapeLayer(layer: ShapeLayer, colors: MapColors): LayerSpecification {
  const { tileLayer, roadClass, lineWidth } = layer;
  const source = { id: roadClass ?? tileLayer, source: BASE_SOURCE_ID, 'source-layer': tileLayer };
  const color = colors[layer.color];
  const opacity = layer.opacity ? toZoomExpression(layer.opacity) : 1;
  if (!lineWidth) {
    return { ...source, type: 'fill', paint: { 'fill-color': color, 'fill-opacity': opacity } };
  }
  return {
    ...source,
    type: 'line',
    filter: roadClass ? ['==', ['get', 'roadClass'], roadClass] : true,
    // Round ends would double the vertex count of a city's streets.
    layout: roadClass === 'street' ? {} : { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-opacity': opacity,
      'line-width': toZoomExpression(lineWidth),
    },
  };
}

function buildPlaceAndLabelLayers(colors: MapColors): LayerSpecification[] {
  const text = { 'text-field': '{name}', 'text-font': LABEL_FONT_FAMILIES };
  const paint = {
    'text-color': colors.placeLabel,
    'text-halo-color': colors.land,
    'text-halo-width': 1.25,
  };
  return [
    {
      id: 'placeDots',
      type: 'circle',
      source: BASE_SOURCE_ID,
      'source-layer': 'places',
      filter: ['==', ['get', 'hasDot'], true],
      paint: {
        'circle-radius': ['case', ['has', 'name'], 2, 1.5],
        'circle-color': ['case', ['has', 'name'], colors.placeLabel, colors.majorRoad],
        'circle-opacity': ['case', ['has', 'name'], 0.65, 1],
      },
    },
    {
      id: FIRST_LABEL_LAYER_ID,
      type: 'symbol',
      source: BASE_SOURCE_ID,
      'source-layer': 'roads',
      filter: ['has', 'name'],
      layout: {
        ...text,
        'text-size': 11,
        'text-padding': 12,
        'symbol-placement': 'line',
        'symbol-spacing': 400,
      },
      paint,
    },
    {
      id: 'placeLabels',
      type: 'symbol',
      source: BASE_SOURCE_ID,
      'source-layer': 'places',
      filter: ['has', 'name'],
      layout: {
        ...text,
        'text-size': ['step', ['zoom'], 11, REGIONAL_ZOOM, 12],
        'text-padding': 2,
        'text-variable-anchor': [
          'bottom',
          'top',
          'left',
          'right',
          'top-left',
          'bottom-right',
          'top-right',
          'bottom-left',
        ],
        'text-radial-offset': 0.7,
        'symbol-sort-key': ['get', 'rank'],
      },
      paint,
    },
  ];
}

/** The MapLibre style of the base map. It is plain JSON, so a server-rendered page can embed it. */
export function buildMapStyle({ theme, serverUrl, version }: MapStyleOptions): StyleSpecification {
  const colors = MAP_COLORS[theme];
  const tileUrl = `${serverUrl}/map/tiles/{z}/{x}/{y}?version=${encodeURIComponent(version)}`;
  return {
    version: 8,
    sources: { [BASE_SOURCE_ID]: { type: 'vector', tiles: [tileUrl], maxzoom: MAX_TILE_ZOOM } },
    transition: { duration: 0 },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': colors.land } },
      ...SHAPE_LAYERS.map((layer) => buildShapeLayer(layer, colors)),
      ...buildPlaceAndLabelLayers(colors),
    ],
  };
}
