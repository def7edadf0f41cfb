import { listPlaceSources } from '../adapters/places/placeSources';
import { loadPlaceSources } from '../adapters/postgres/placeLoader';
import { openRoutingEngine } from '../adapters/valhalla/routingEngine';
import type { ActiveMap, MapDataset } from '../ports/MapData';

/** Prepares every part of `dataset` for use. Several instances can call it at once. */
export async function openMap(dataset: MapDataset, databaseUrl: string): Promise<ActiveMap> {
  const routingEngine = await openRoutingEngine(dataset.directory);
  // Last, because searches see the places as soon as they are loaded.
  await loadPlaceSources(databaseUrl, listPlaceSources(dataset));
  return { dataset, routingEngine };
}
