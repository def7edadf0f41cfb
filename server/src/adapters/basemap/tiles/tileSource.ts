import type { TileAddress } from '../../../ports/BaseMap';
import type { MapDataset } from '../../../ports/MapData';
import { readBundledLayers } from './bundledLayers';
import { buildPlaceLayer, type PlaceLookup } from './placeLayer';
import { MIN_STREET_TILE_ZOOM } from './streetCollector';
import { openStreetReader } from './streetStore';
import type { TileFeature, TileLayers } from './vectorTile';

export type TileSource = (address: TileAddress) => Promise<TileLayers>;

/** Combines the bundled layers, a dataset's imported streets and the place index. */
export async function openTileSource(
  dataset: MapDataset,
  placeLookup: PlaceLookup,
): Promise<TileSource> {
  const bundled = await readBundledLayers(dataset.isImported ? dataset.bounds : null);
  const readStreets = dataset.isImported ? await openStreetReader(dataset.directory) : null;

  async function readRoads(address: TileAddress): Promise<TileFeature[]> {
    if (!readStreets || address.z < MIN_STREET_TILE_ZOOM) return bundled.roads(address);
    return [...bundled.roadsOutsideImport(address), ...(await readStreets(address))];
  }

  return async (address) => ({
    sea: bundled.sea(address),
    land: bundled.land(address),
    urbanAreas: bundled.urbanAreas(address),
    rivers: bundled.rivers(address),
    lakes: bundled.lakes(address),
    roads: await readRoads(address),
    places: await buildPlaceLayer(placeLookup, address),
  });
}
