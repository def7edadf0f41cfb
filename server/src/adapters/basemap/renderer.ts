import { Worker } from 'node:worker_threads';
import { createBirpc } from 'birpc';
import type { ThumbnailRequest, TileAddress } from '../../ports/BaseMap';
import type { MapDataset } from '../../ports/MapData';
import type { PlaceSource } from './tiles/placeLayer';

const ENTRY_URL = new URL('./rendererEntry.js', import.meta.url);

export interface Renderer {
  /** An uncompressed Mapbox vector tile. */
  buildTile: (address: TileAddress) => Promise<Uint8Array>;
  /** An SVG document. */
  drawThumbnail: (request: ThumbnailRequest, attribution: string) => Promise<string>;
}

interface RendererThread extends Renderer {
  /** Ends the thread after the calls in progress. */
  close: () => Promise<void>;
}

/**
 * Drawing takes up to hundreds of milliseconds, which on the main thread would delay pings and SOS
 * alerts. The worker thread starts on the first call, and again after a crash.
 */
export function createRendererThread(
  dataset: MapDataset,
  placeSource: PlaceSource,
): RendererThread {
  let thread: { worker: Worker; renderer: Renderer } | undefined;
  const pendingCalls = new Set<Promise<unknown>>();

  function startThread(): NonNullable<typeof thread> {
    const worker = new Worker(ENTRY_URL, { workerData: dataset, execArgv: [] });
    const renderer = createBirpc<Renderer, PlaceSource>(placeSource, {
      post: (message) => worker.postMessage(message),
      on: (listener) => worker.on('message', listener),
    });
    worker.on('error', (error: Error) => {
      thread = undefined;
      renderer.$close(error);
    });
    return { worker, renderer };
  }

  function callRenderer<Result>(
    sendCall: (renderer: Renderer) => Promise<Result>,
  ): Promise<Result> {
    thread ??= startThread();
    const call = sendCall(thread.renderer).finally(() => pendingCalls.delete(call));
    pendingCalls.add(call);
    return call;
  }

  return {
    buildTile: (address) => callRenderer((renderer) => renderer.buildTile(address)),
    drawThumbnail: (request, attribution) =>
      callRenderer((renderer) => renderer.drawThumbnail(request, attribution)),
    async close() {
      await Promise.allSettled(pendingCalls);
      await thread?.worker.terminate();
    },
  };
}
