import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { BaseMap } from '../../ports/BaseMap';
import type { MapDataset } from '../../ports/MapData';
import { createWorkerThread } from '../workers/workerThread';
import type { Renderer } from './rendererWorker';
import type { PlaceLookup } from './tiles/placeLayer';

const WORKER_URL = new URL('./rendererWorker.ts', import.meta.url);

const CACHE_SIZE_BYTES = 32 * 1024 * 1024;
const CACHE_ENTRY_OVERHEAD_BYTES = 512;

const BUNDLED_ATTRIBUTION = '© GeoNames · Natural Earth';
const IMPORTED_ATTRIBUTION = '© OpenStreetMap · GeoNames';

const compress = promisify(gzip);
/** Routing can take two of libuv's four threads, and the DNS lookup for an SOS message needs one. */
const limitRasterization = pLimit(1);

type ContentBuilder = () => Promise<Uint8Array>;

/** Concurrent requests for one key share one build. */
function createContentCache(): (key: string, buildContent: ContentBuilder) => Promise<Uint8Array> {
  const cache = new LRUCache<string, Uint8Array, ContentBuilder>({
    maxSize: CACHE_SIZE_BYTES,
    sizeCalculation: (content) => content.length + CACHE_ENTRY_OVERHEAD_BYTES,
    ignoreFetchAbort: true,
    // Copied, because a small result of zlib is a view that retains a 16 KB buffer.
    fetchMethod: async (_key, _staleContent, { context }) => new Uint8Array(await context()),
  });
  return (key, buildContent) => cache.forceFetch(key, { context: buildContent });
}

function rasterizeSvg(svg: string): Promise<Uint8Array> {
  return limitRasterization(() =>
    sharp(Buffer.from(svg))
      .removeAlpha()
      .webp({ quality: 88, smartSubsample: true, effort: 2 })
      .toBuffer(),
  );
}

export function openBaseMap(dataset: MapDataset, placeLookup: PlaceLookup): BaseMap {
  const { runCall, close } = createWorkerThread<Renderer>(WORKER_URL, {
    workerData: dataset,
    mainFunctions: placeLookup,
  });
  const attribution = dataset.isImported ? IMPORTED_ATTRIBUTION : BUNDLED_ATTRIBUTION;
  const getCachedTile = createContentCache();
  const getCachedThumbnail = createContentCache();

  return {
    attribution,
    getTile: (address) =>
      getCachedTile(`${address.z}/${address.x}/${address.y}`, () =>
        runCall((renderer) => renderer.buildTile(address)).then(compress),
      ),
    getThumbnail: (request) =>
      getCachedThumbnail(`${request.thumbnailId}/${request.theme}/${request.size}`, () =>
        runCall((renderer) => renderer.drawThumbnail(request, attribution)).then(rasterizeSvg),
      ),
    close,
  };
}
