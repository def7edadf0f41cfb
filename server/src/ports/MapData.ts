import type { Bounds } from '@ghatline/domain/maps/bounds';
import type { BaseMap } from './BaseMap';
import type { RoutingEngine } from './RoutingEngine';

/** One complete, immutable build of the map files. */
export interface MapDataset {
  id: string;
  directory: string;
  /** True for an OSM import, false for the bundled highways. */
  isImported: boolean;
  bounds: Bounds;
}

/** The parts of one dataset. An import replaces them together. */
export interface ActiveMap {
  dataset: MapDataset;
  routingEngine: RoutingEngine;
  baseMap: BaseMap;
}

export interface MapData {
  getActiveMap(): ActiveMap;
}
