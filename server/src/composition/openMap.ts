import { openBaseMap } from '../adapters/basemap/baseMap';
import { listPlaceSources } from '../adapters/places/placeSources';
import { loadPlaceSources } from '../adapters/postgres/placeLoader';
import { openRoutingEngine } from '../adapters/valhalla/routingEngine';
import type { Database } from '../ports/Database';
import type { ActiveMap, MapDataset } from '../ports/MapData';

/** Prepares every part of `dataset` for use. Several instances can call it at once. */
export async function openMap(
  dataset: MapDataset,
  databaseUrl: string,
  database: Database,
): Promise<ActiveMap> {
  const routingEngine = await openRoutingEngine(dataset.directory);
  const baseMap = openBaseMap(dataset, database.places);
  // Last, because searches see the places as soon as they are loaded.
  await loadPlaceSources(databaseUrl, listPlaceSources(dataset));
  return { dataset, routingEngine, baseMap };
}
