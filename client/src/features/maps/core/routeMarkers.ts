import type { Coordinate } from '@ghatline/domain/common/geo';
import { type Box, sampleLine } from '@ghatline/domain/maps/labelPlacement';
import { projectToViewport, type Viewport } from '@ghatline/domain/maps/projection';
import { layOutWaypoints, type MapWaypoint } from '@ghatline/domain/maps/waypointLayout';
import type { WaypointKind } from '@ghatline/domain/maps/waypointSymbols';
import { type CoveredCorners, listCornerBoxes } from './coveredAreas';

const ZOOM_TOLERANCE = 0.1;

interface RouteMarker {
  index: number;
  kind: WaypointKind;
  coordinate: Coordinate;
  label?: string;
  /** Relative to `coordinate`. */
  labelBox?: Box;
}

interface RouteMarkerOptions {
  line: readonly Coordinate[];
  fittedViewport: Viewport;
  zoom?: number;
  coveredCorners?: CoveredCorners;
}

function estimateCharacterWidth(character: string): number {
  if (/[ijlI .,'’]/.test(character)) return 3.6;
  if (/[frt]/.test(character)) return 5;
  if (/[a-ln-vx-z\d]/.test(character)) return 7.6;
  return /[A-LN-VX-Z]/.test(character) ? 9.2 : 12;
}

/** Slightly more than the width in Inter SemiBold 12. A phone cannot measure text before layout. */
export function estimateLabelWidth(text: string): number {
  return Math.ceil(
    [...text].reduce((sum, character) => sum + estimateCharacterWidth(character), 6),
  );
}

/** Places labels for the current `zoom`. At the fitted zoom they also stay inside the map. */
export function layOutRouteMarkers(
  waypoints: readonly (MapWaypoint | null)[],
  { line, fittedViewport, zoom = fittedViewport.zoom, coveredCorners }: RouteMarkerOptions,
): RouteMarker[] {
  const isFitted = Math.abs(zoom - fittedViewport.zoom) < ZOOM_TOLERANCE;
  const viewport = isFitted ? fittedViewport : { ...fittedViewport, zoom };
  return layOutWaypoints(waypoints, {
    viewport,
    measureTextWidth: estimateLabelWidth,
    linePixels: sampleLine(line.map((coordinate) => projectToViewport(coordinate, viewport))),
    obstacles: isFitted ? listCornerBoxes(viewport, coveredCorners) : [],
    frame: isFitted ? viewport : null,
  }).map(({ symbolBox, labelBox, text, ...marker }) => {
    if (!labelBox) return marker;
    const offset = { x: labelBox.x - symbolBox.x, y: labelBox.y - symbolBox.y };
    return { ...marker, label: text, labelBox: { ...labelBox, ...offset } };
  });
}
