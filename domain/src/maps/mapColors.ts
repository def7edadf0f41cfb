import { z } from 'zod';

export const mapThemeSchema = z.enum(['dark', 'light']);

export type MapTheme = z.infer<typeof mapThemeSchema>;

const DARK_COLORS = {
  land: '#131d31',
  urban: '#222f47',
  water: '#17426b',
  minorRoad: '#243148',
  secondaryRoad: '#2e3c55',
  majorRoad: '#3a4a64',
  placeLabel: '#94a3b8',
  routeLine: '#4285f4',
  routeCasing: '#1e3a8a',
  waypoint: '#f8fafc',
  onWaypoint: '#0f172a',
  start: '#22c55e',
  startRing: '#ffffff',
};

export type MapColors = typeof DARK_COLORS;

/** Not among the app's CSS tokens, because the server draws thumbnails and pages with them. */
export const MAP_COLORS: Record<MapTheme, MapColors> = {
  dark: DARK_COLORS,
  light: {
    land: '#edf3ec',
    urban: '#e0e4e6',
    water: '#a9d3f0',
    minorRoad: '#d9e0dd',
    secondaryRoad: '#ccd5d7',
    majorRoad: '#bfc9d1',
    placeLabel: '#475569',
    routeLine: '#1a73e8',
    routeCasing: '#ffffff',
    waypoint: '#0f172a',
    onWaypoint: '#ffffff',
    start: '#15803d',
    startRing: '#ffffff',
  },
};
