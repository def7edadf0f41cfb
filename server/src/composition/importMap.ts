import { createStreetCollector } from '../adapters/basemap/tiles/streetCollector';
import { importOsmFile, type OsmImportOptions } from '../adapters/mapData/osmImport';
import { createPlaceCollector } from '../adapters/places/placeCollector';
import type { MapDataset } from '../ports/MapData';

/** Builds routing, places and base-map streets from an OSM file, and activates them together. */
export function importMap(options: OsmImportOptions): Promise<MapDataset> {
  return importOsmFile(options, (directory) => [
    createPlaceCollector(directory),
    createStreetCollector(directory),
  ]);
}
