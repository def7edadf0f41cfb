import type { MapColors } from '@ghatline/domain/maps/mapColors';
import {
  DASH_PATTERN,
  DASHED_LINE_WIDTH,
  interpolateZoomStops,
  ROUTE_CASING_WIDTH,
  ROUTE_LINE_WIDTH,
  SHAPE_LAYERS,
} from '@ghatline/domain/maps/mapLayers';
import type { Pixel } from '@ghatline/domain/maps/projection';
import { WAYPOINT_SYMBOLS, type WaypointKind } from '@ghatline/domain/maps/waypointSymbols';
import type { FeatureLister } from './visibleTiles';

export interface PixelSection {
  pixels: Pixel[];
  isDashed: boolean;
}

function toPathData(part: Pixel[]): string {
  const points = part.map(({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`);
  return `M${points.filter((point, index) => point !== points[index - 1]).join(' ')}`;
}

export function drawShapeLayers(
  listFeatures: FeatureLister,
  zoom: number,
  colors: MapColors,
): string {
  return SHAPE_LAYERS.map(({ tileLayer, roadClass, color, lineWidth, opacity }) => {
    const path = listFeatures(tileLayer, roadClass)
      .flatMap(({ parts }) => parts.map(toPathData))
      .join('');
    const alpha = opacity ? interpolateZoomStops(opacity, zoom) : 1;
    if (!lineWidth) return `<path d="${path}" fill="${colors[color]}" fill-opacity="${alpha}"/>`;
    return `<path d="${path}" stroke="${colors[color]}" stroke-opacity="${alpha}"
      stroke-width="${interpolateZoomStops(lineWidth, zoom)}"/>`;
  }).join('');
}

/** `scale` is relative to the line on the full map. */
export function drawRouteLine(sections: PixelSection[], scale: number, colors: MapColors): string {
  const [solidPath, dashedPath] = [false, true].map((isDashed) =>
    sections
      .filter((section) => section.isDashed === isDashed)
      .map(({ pixels }) => toPathData(pixels))
      .join(''),
  );
  return `<path d="${dashedPath}" stroke="${colors.routeLine}" stroke-width="${DASHED_LINE_WIDTH * scale}"
      stroke-linecap="butt" stroke-dasharray="${DASH_PATTERN.map((length) => length * scale).join(' ')}"/>
    <path d="${solidPath}" stroke="${colors.routeCasing}" stroke-width="${ROUTE_CASING_WIDTH * scale}"/>
    <path d="${solidPath}" stroke="${colors.routeLine}" stroke-width="${ROUTE_LINE_WIDTH * scale}"/>`;
}

export function drawWaypointSymbol(
  kind: WaypointKind,
  { x, y }: Pixel,
  scale: number,
  colors: MapColors,
): string {
  const shapes = WAYPOINT_SYMBOLS[kind].map(
    ({ path, fill }) => `<path d="${path}" fill="${colors[fill]}"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shapes.join('')}</g>`;
}
