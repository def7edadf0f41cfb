import type { MapColors } from './mapColors';

export type WaypointKind = 'start' | 'stop' | 'end';

export const WAYPOINT_SYMBOL_SIZE = 24;

interface SymbolShape {
  /** SVG path data, centred on the origin. */
  path: string;
  fill: keyof MapColors;
}

function buildDisc(radius: number, fill: keyof MapColors): SymbolShape {
  const arc = `A${radius} ${radius} 0 0 0`;
  return { path: `M${-radius} 0${arc} ${radius} 0${arc} ${-radius} 0Z`, fill };
}

/** The shapes of each symbol from bottom to top, for the app and for thumbnails. */
export const WAYPOINT_SYMBOLS: Record<WaypointKind, SymbolShape[]> = {
  start: [buildDisc(9, 'startRing'), buildDisc(6, 'start')],
  stop: [buildDisc(8, 'onWaypoint'), buildDisc(5.5, 'waypoint')],
  end: [
    buildDisc(11.5, 'waypoint'),
    { path: 'M-4.5-5.5H5.5L3.2-2 5.5 1.5H-2.8V6H-4.5Z', fill: 'onWaypoint' },
  ],
};

export function getWaypointKind(index: number, waypointCount: number): WaypointKind {
  if (index === 0) return 'start';
  return index === waypointCount - 1 ? 'end' : 'stop';
}
