import { MAX_TILE_ZOOM, type RoadClass, type TileLayerName } from '@ghatline/domain/maps/mapLayers';
import {
  getViewportOrigin,
  type Pixel,
  TILE_SIZE_PIXELS,
  type Viewport,
} from '@ghatline/domain/maps/projection';
import type { TileSource } from '../tiles/tileSource';
import { POINT_TYPE, TILE_EXTENT } from '../tiles/vectorTile';

interface ViewportFeature {
  tags: Record<string, unknown>;
  /** Rings, lines or points, in the viewport's pixels. */
  parts: Pixel[][];
}

export type FeatureLister = (layerName: TileLayerName, roadClass?: RoadClass) => ViewportFeature[];

function listTileIndexes(start: number, length: number, tileSize: number, z: number): number[] {
  const firstIndex = Math.max(0, Math.floor(start / tileSize));
  const lastIndex = Math.min(2 ** z - 1, Math.floor((start + length) / tileSize));
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

function isOutsideViewport(part: Pixel[], { width, height }: Viewport): boolean {
  return (
    part.every(({ x }) => x < 0) ||
    part.every(({ x }) => x > width) ||
    part.every(({ y }) => y < 0) ||
    part.every(({ y }) => y > height)
  );
}

/** Reads the tiles under `viewport`, from the next zoom level for the sake of their detail. */
export async function readVisibleTiles(
  readTile: TileSource,
  viewport: Viewport,
): Promise<FeatureLister> {
  const z = Math.min(MAX_TILE_ZOOM, Math.ceil(viewport.zoom));
  const tileSize = TILE_SIZE_PIXELS * 2 ** (viewport.zoom - z);
  const origin = getViewportOrigin(viewport);
  const addresses = listTileIndexes(origin.x, viewport.width, tileSize, z).flatMap((x) =>
    listTileIndexes(origin.y, viewport.height, tileSize, z).map((y) => ({ z, x, y })),
  );
  const tiles = await Promise.all(
    addresses.map(async (address) => ({ address, layers: await readTile(address) })),
  );

  return (layerName, roadClass) =>
    tiles.flatMap(({ address, layers }) => {
      const toPixel = ([x, y]: [number, number]): Pixel => ({
        x: (address.x + x / TILE_EXTENT) * tileSize - origin.x,
        y: (address.y + y / TILE_EXTENT) * tileSize - origin.y,
      });
      const features = layers[layerName]?.filter(({ tags }) => tags?.roadClass === roadClass) ?? [];
      return features.map((feature) => ({
        tags: feature.tags ?? {},
        parts: (feature.type === POINT_TYPE ? [feature.geometry] : feature.geometry)
          .map((part) => part.map(toPixel))
          .filter((part) => !isOutsideViewport(part, viewport)),
      }));
    });
}
