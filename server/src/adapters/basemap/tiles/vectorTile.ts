import type { TileLayerName } from '@ghatline/domain/maps/mapLayers';
import { VectorTile } from '@mapbox/vector-tile';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { LegacyFeature } from 'geojson-vt';
import Pbf from 'pbf';

/** The width of a tile in its own coordinates. */
export const TILE_EXTENT = 4096;

export const POINT_TYPE = 1;
export const LINE_TYPE = 2;

export type TileFeature = LegacyFeature;
export type TileLayers = Partial<Record<TileLayerName, TileFeature[]>>;

export function encodeTile(layers: TileLayers): Uint8Array {
  const entries = Object.entries(layers)
    .filter(([, features]) => features.length > 0)
    .map(([name, features]) => [name, { features }] as const);
  return fromGeojsonVt(Object.fromEntries(entries), { version: 2, extent: TILE_EXTENT });
}

export function decodeRoads(content: Uint8Array): TileFeature[] {
  const { roads } = new VectorTile(new Pbf(content)).layers;
  if (!roads) return [];
  return Array.from({ length: roads.length }, (_, index) => {
    const road = roads.feature(index);
    const geometry = road
      .loadGeometry()
      .map((line) => line.map(({ x, y }): [number, number] => [x, y]));
    return { type: LINE_TYPE, tags: road.properties, geometry };
  });
}
