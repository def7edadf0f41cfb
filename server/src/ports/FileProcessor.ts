import type { DocumentPages } from '@ghatline/domain/documents/schemas';
import type { Route, Waypoint } from '@ghatline/domain/maps/routeSchemas';
import type { GpxPoint } from './GpxParser';
import type { LockerFile } from './LockerClient';

/** The ride that a GPX file describes. */
export interface GpxRoute {
  /** Of the file and of its first line, in order of preference. */
  names: (string | undefined)[];
  routePolyline: string;
  stops: GpxPoint[];
}

/** Work that is too slow for the main thread. */
export interface FileProcessor {
  readGpxRoute: (file: Uint8Array) => Promise<GpxRoute>;
  buildLineRoute: (routePolyline: string, waypoints: Waypoint[]) => Promise<Route>;
  /** Converts a PDF or an image to page images in memory, or rejects with DOCUMENT_UNREADABLE. */
  renderDocument: (file: LockerFile) => Promise<DocumentPages>;
}
