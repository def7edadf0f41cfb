import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { INDIA_BOUNDS } from '@ghatline/domain/maps/bounds';
import type { MapDataset } from '../../ports/MapData';
import { ROAD_SPEEDS } from '../valhalla/config';
import { buildRoutingTiles } from '../valhalla/tileBuilder';
import { createDataset, hasDataset, readDataset } from './datasetStore';

const HIGHWAYS_PATH = fileURLToPath(
  new URL('../../../data/roads/highways.osm.pbf', import.meta.url),
);

/** Returns the dataset of the bundled highways, and builds it if its inputs are new. */
export async function prepareBundledDataset(rootDirectory: string): Promise<MapDataset> {
  const inputHash = createHash('sha256')
    .update(await readFile(HIGHWAYS_PATH))
    .update(JSON.stringify(ROAD_SPEEDS));
  const id = `bundled-${inputHash.digest('hex').slice(0, 12)}`;
  if (hasDataset(rootDirectory, id)) return readDataset(rootDirectory, id);

  return createDataset(rootDirectory, id, async (directory) => {
    await buildRoutingTiles(HIGHWAYS_PATH, directory);
    return { isImported: false, bounds: INDIA_BOUNDS };
  });
}
