import type { ThumbnailSize } from '@ghatline/domain/maps/baseMapEndpoints';
import type { MapTheme } from '@ghatline/domain/maps/mapColors';
import type { Route, Waypoint } from '@ghatline/domain/maps/routeSchemas';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface ThumbnailRequest {
  /** The cache key of `waypoints` and `route`: it changes whenever they do. */
  thumbnailId: string;
  waypoints: Waypoint[];
  route: Pick<Route, 'routePolyline' | 'legs'>;
  theme: MapTheme;
  size: ThumbnailSize;
}

export interface BaseMap {
  /** The credit for the data that this base map shows. */
  attribution: string;
  /** A gzipped Mapbox vector tile. */
  getTile(address: TileAddress): Promise<Uint8Array>;
  /** A WebP image. */
  getThumbnail(request: ThumbnailRequest): Promise<Uint8Array>;
  /** Frees its resources after the calls in progress. */
  close(): Promise<void>;
}
