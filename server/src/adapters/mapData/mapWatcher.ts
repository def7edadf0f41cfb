import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from '../../ports/Logger';
import type { ActiveMap, MapData, MapDataset } from '../../ports/MapData';
import { assertSupportedPlatform } from '../valhalla/platform';
import { prepareBundledDataset } from './bundledDataset';
import { readActiveDatasetId, readDataset } from './datasetStore';

const POLL_INTERVAL_MS = 500;
const RETRY_INTERVAL_MS = 10_000;

export interface MapWatcher extends MapData {
  /** Stops watching, after any switch in progress, and closes the active map. */
  close(): Promise<void>;
}

/** Opens the active dataset, then each one that an import activates. The old one serves meanwhile. */
export async function watchActiveMap(
  rootDirectory: string,
  openMap: (dataset: MapDataset) => Promise<ActiveMap>,
  logger: Logger,
): Promise<MapWatcher> {
  async function openDataset(id: string | undefined): Promise<ActiveMap> {
    return openMap(
      await (id ? readDataset(rootDirectory, id) : prepareBundledDataset(rootDirectory)),
    );
  }

  assertSupportedPlatform();
  let activeId = await readActiveDatasetId(rootDirectory);
  let activeMap = await openDataset(activeId);

  async function pollActiveDataset(signal: AbortSignal): Promise<void> {
    let intervalMs = POLL_INTERVAL_MS;
    while (await sleep(intervalMs, true, { signal, ref: false }).catch(() => false)) {
      try {
        intervalMs = POLL_INTERVAL_MS;
        const id = await readActiveDatasetId(rootDirectory);
        if (id === activeId) continue;
        const previousMap = activeMap;
        activeMap = await openDataset(id);
        activeId = id;
        logger.info({ datasetId: activeMap.dataset.id }, 'map dataset activated');
        await previousMap.baseMap.close();
      } catch (error) {
        intervalMs = RETRY_INTERVAL_MS;
        logger.error({ error }, 'map dataset failed to open');
      }
    }
  }

  const abortController = new AbortController();
  const polling = pollActiveDataset(abortController.signal);
  return {
    getActiveMap: () => activeMap,
    async close() {
      abortController.abort();
      await polling;
      await activeMap.baseMap.close();
    },
  };
}
