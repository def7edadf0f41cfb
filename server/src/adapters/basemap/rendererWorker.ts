import { type MessagePort, parentPort, workerData } from 'node:worker_threads';
import { createBirpc } from 'birpc';
import type { MapDataset } from '../../ports/MapData';
import type { Renderer } from './renderer';
import { drawThumbnail } from './thumbnails/thumbnail';
import type { PlaceSource } from './tiles/placeLayer';
import { openTileSource, type TileSource } from './tiles/tileSource';
import { encodeTile } from './tiles/vectorTile';

const port = parentPort as MessagePort;

const renderer: Renderer = {
  buildTile: async (address) => encodeTile(await readTile(address)),
  drawThumbnail: (request, attribution) => drawThumbnail(request, readTile, attribution),
};

const placeSource: PlaceSource = {
  listPlacesInBounds: (filter) => mainThread.listPlacesInBounds(filter),
};
// The port queues calls until it has a listener, so none arrives before the tile source is open.
const readTile: TileSource = await openTileSource(workerData as MapDataset, placeSource);
const mainThread = createBirpc<PlaceSource, Renderer>(renderer, {
  post: (message) => port.postMessage(message),
  on: (listener) => port.on('message', listener),
});
