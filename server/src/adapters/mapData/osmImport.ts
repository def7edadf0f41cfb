import { randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MapDataset } from '../../ports/MapData';
import { createCollectorFeed } from '../osm/collectorFeed';
import type { OsmCollector } from '../osm/OsmCollector';
import { encodeOsmBlock, encodeOsmHeader } from '../osm/osmEncoder';
import { readOsmBlocks } from '../osm/osmReader';
import { assertSupportedPlatform } from '../valhalla/platform';
import { prepareRoadElements } from '../valhalla/roadTags';
import { type BuildOptions, buildRoutingTiles } from '../valhalla/tileBuilder';
import { createCoverageCollector } from './coverageCollector';
import { activateDataset, createDataset, IMPORT_ID_PREFIX } from './datasetStore';

const PROGRESS_STEP_PERCENT = 10;

export interface OsmImportOptions extends BuildOptions {
  filePath: string;
  mapDataDirectory: string;
}

/** Reads the file once: feeds `collectors`, and yields the bytes of a PBF file for routing. */
async function* convertOsmFile(
  { filePath, reportProgress }: OsmImportOptions,
  collectors: OsmCollector[],
): AsyncGenerator<Buffer> {
  const feedCollectors = createCollectorFeed(collectors);
  let reportedPercent = -1;
  yield encodeOsmHeader();
  for await (const { elements, progress } of readOsmBlocks(filePath)) {
    elements.forEach(feedCollectors);
    yield encodeOsmBlock(prepareRoadElements(elements));
    const percent = Math.floor((progress * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    if (percent > reportedPercent) reportProgress?.(`Reading the file: ${percent}%`);
    reportedPercent = percent;
  }
  for (const collector of collectors) {
    const summary = await collector.finish();
    reportProgress?.(`Found ${summary}`);
  }
}

/** Builds a dataset from an OSM file and activates it. A failure or an abort changes nothing. */
export async function importOsmFile(
  options: OsmImportOptions,
  createCollectors: (datasetDirectory: string) => OsmCollector[],
): Promise<MapDataset> {
  assertSupportedPlatform();
  const { mapDataDirectory, signal } = options;
  const id = IMPORT_ID_PREFIX + randomBytes(6).toString('hex');
  const dataset = await createDataset(mapDataDirectory, id, async (directory) => {
    const coverage = createCoverageCollector();
    const roadsPath = join(directory, 'roads.osm.pbf');
    await writeFile(
      roadsPath,
      convertOsmFile(options, [coverage, ...createCollectors(directory)]),
      { signal },
    );
    // Reading leaves about 400 MB of garbage, which V8 would keep while this process waits.
    globalThis.gc?.();
    await buildRoutingTiles(roadsPath, directory, options);
    await rm(roadsPath);
    signal?.throwIfAborted();
    return { isImported: true, bounds: coverage.bounds };
  });
  await activateDataset(mapDataDirectory, id);
  return dataset;
}
