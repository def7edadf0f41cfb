import type { Coordinate } from '@ghatline/domain/common/geo';

export interface GpxPoint extends Coordinate {
  name?: string;
}

export interface GpxLine {
  name?: string;
  points: GpxPoint[];
}

export interface GpxDocument {
  name?: string;
  tracks: GpxLine[];
  routes: GpxLine[];
  waypoints: GpxPoint[];
}

/** Throws NOT_GPX or GPX_DAMAGED. */
export type GpxParser = (file: Uint8Array) => GpxDocument;
