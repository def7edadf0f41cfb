import { type MessagePort, parentPort, workerData } from 'node:worker_threads';
import type { ThumbnailRequest, TileAddress } from '../../ports/BaseMap';
import type { MapDataset } from '../../ports/MapData';
import { openRpcChannel } from '../workers/rpcChannel';
import { drawThumbnail } from './thumbnails/thumbnail';
import type { PlaceLookup } from './tiles/placeLayer';
import { openTileSource, type TileSource } from './tiles/tileSource';
import { encodeTile } from './tiles/vectorTile';

export interface Renderer {
  /** An uncompressed Mapbox vector tile. */
  buildTile: (address: TileAddress) => Promise<Uint8Array>;
  /** An SVG document. */
  drawThumbnail: (request: ThumbnailRequest, attribution: string) => Promise<string>;
}

const renderer: Renderer = {
  buildTile: async (address) => encodeTile(await readTile(address)),
  drawThumbnail: (request, attribution) => drawThumbnail(request, readTile, attribution),
};

const placeLookup: PlaceLookup = {
  listPlacesInBounds: (filter) => mainThread.listPlacesInBounds(filter),
};
// The port queues calls until it has a listener, so none arrives before the tile source is open.
const readTile: TileSource = await openTileSource(workerData as MapDataset, placeLookup);
const mainThread = openRpcChannel<PlaceLookup>(parentPort as MessagePort, renderer);
