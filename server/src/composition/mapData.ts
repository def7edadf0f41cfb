import { openRoutingEngine } from '../adapters/valhalla/routingEngine';
import type { ActiveMap, MapDataset } from '../ports/MapData';

/** Prepares every part of `dataset` for use. Several instances can call it at once. */
export async function openMap(dataset: MapDataset): Promise<ActiveMap> {
  return { dataset, routingEngine: await openRoutingEngine(dataset.directory) };
}
