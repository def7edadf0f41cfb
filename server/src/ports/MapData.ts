import type { RoutingEngine } from './RoutingEngine';

export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** One complete, immutable build of the map files. */
export interface MapDataset {
  id: string;
  directory: string;
  /** True for an OSM import, false for the bundled highways. */
  isImported: boolean;
  bounds: MapBounds;
}

/** The parts of one dataset. An import replaces them together. */
export interface ActiveMap {
  dataset: MapDataset;
  routingEngine: RoutingEngine;
}

export interface MapData {
  getActiveMap(): ActiveMap;
}
