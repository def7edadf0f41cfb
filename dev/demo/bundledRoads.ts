import { prepareBundledDataset } from '@ghatline/server/adapters/mapData/bundledDataset';
import { openRoutingEngine } from '@ghatline/server/adapters/valhalla/routingEngine';
import type { Dependencies } from '@ghatline/server/core/common/Dependencies';

/** Demo rides cross India, so they use the bundled highways even after an import of one city. */
export async function substituteBundledRoads(
  dependencies: Dependencies,
  mapDataDirectory: string,
): Promise<Dependencies> {
  const dataset = await prepareBundledDataset(mapDataDirectory);
  const routingEngine = await openRoutingEngine(dataset.directory);
  const map = { ...dependencies.mapData.getActiveMap(), dataset, routingEngine };
  return { ...dependencies, mapData: { getActiveMap: () => map } };
}
