import type { Coordinate } from '../common/geo';
import { type Box, doBoxesOverlap, type LabelSurroundings, placeLabel } from './labelPlacement';
import { projectToViewport, type Viewport } from './projection';
import { getWaypointKind, WAYPOINT_SYMBOL_SIZE, type WaypointKind } from './waypointSymbols';

const MAX_LABEL_LENGTH = 24;
export const LABEL_HEIGHT = 16;
/** Kept free on either side of a label, so that two names do not read as one. */
const LABEL_MARGIN = 6;

export interface MapWaypoint extends Coordinate {
  label?: string;
}

export interface PlacedWaypoint {
  index: number;
  kind: WaypointKind;
  coordinate: Coordinate;
  symbolBox: Box;
  text: string;
  /** Null when there is no text, or no room for it. */
  labelBox: Box | null;
}

interface WaypointLayoutOptions extends LabelSurroundings {
  viewport: Viewport;
  measureTextWidth: (text: string) => number;
}

/** The part before the first comma, cut to a length that leaves the route visible. */
function shortenLabel(label: string): string {
  const characters = [...label.replace(/,\s.*/s, '').replace(/\s+/g, ' ').trim()];
  if (characters.length <= MAX_LABEL_LENGTH) return characters.join('');
  const prefix = characters.slice(0, MAX_LABEL_LENGTH - 1).join('');
  return `${prefix.trimEnd()}…`;
}

function listObstacles({ symbolBox, labelBox }: PlacedWaypoint): Box[] {
  if (!labelBox) return [symbolBox];
  return [symbolBox, { ...labelBox, width: labelBox.width + 2 * LABEL_MARGIN }];
}

/**
 * Positions each waypoint's symbol and label, in order of priority: the start, the end, then the
 * stops. A null waypoint is one that the rider has not chosen yet.
 */
export function layOutWaypoints(
  waypoints: readonly (MapWaypoint | null)[],
  { viewport, measureTextWidth, ...surroundings }: WaypointLayoutOptions,
): PlacedWaypoint[] {
  const placedWaypoints = waypoints
    .flatMap((waypoint, index): PlacedWaypoint[] => {
      if (!waypoint) return [];
      const coordinate = { lat: waypoint.lat, lng: waypoint.lng };
      const pixel = projectToViewport(coordinate, viewport);
      const symbolBox = { ...pixel, width: WAYPOINT_SYMBOL_SIZE, height: WAYPOINT_SYMBOL_SIZE };
      const kind = getWaypointKind(index, waypoints.length);
      const text = shortenLabel(waypoint.label ?? '');
      return [{ index, kind, coordinate, symbolBox, text, labelBox: null }];
    })
    .sort((first, second) => Number(first.kind === 'stop') - Number(second.kind === 'stop'));

  for (const waypoint of placedWaypoints) {
    const { text, symbolBox } = waypoint;
    // A round trip starts and ends at one place, which needs one label.
    const isRepeated = placedWaypoints.some(
      (other) =>
        other.labelBox && other.text === text && doBoxesOverlap(other.symbolBox, symbolBox),
    );
    if (!text || isRepeated) continue;
    const size = { width: measureTextWidth(text), height: LABEL_HEIGHT };
    const obstacles = [...surroundings.obstacles, ...placedWaypoints.flatMap(listObstacles)];
    waypoint.labelBox = placeLabel(symbolBox, size, { ...surroundings, obstacles });
  }
  return placedWaypoints;
}

export function listWaypointBoxes({ symbolBox, labelBox }: PlacedWaypoint): Box[] {
  return labelBox ? [symbolBox, labelBox] : [symbolBox];
}
