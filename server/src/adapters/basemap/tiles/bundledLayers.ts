import { readFile } from 'node:fs/promises';
import { type Bounds, isInBounds } from '@ghatline/domain/maps/bounds';
import { MAX_TILE_ZOOM, type TileLayerName } from '@ghatline/domain/maps/mapLayers';
import type { Feature, FeatureCollection, LineString, Position } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import type { TileAddress } from '../../../ports/BaseMap';
import { TILE_EXTENT, type TileFeature } from './vectorTile';

const DATA_DIRECTORY_URL = new URL('../../../../data/basemap/', import.meta.url);

/** geojson-vt keeps every tile that it has cut, so an index that has grown past this is dropped. */
const MAX_RETAINED_TILE_COUNT = 10_000;

/** The whole world, under the land. The style's background is land, to suit a tile that is late. */
const SEA: Feature = {
  type: 'Feature',
  properties: {},
  // prettier-ignore
  geometry: { type: 'Polygon', coordinates: [[[-179, -85], [179, -85], [179, 85], [-179, 85], [-179, -85]]] },
};

type TileSlicer = (address: TileAddress) => TileFeature[];

type BundledLayers = Record<Exclude<TileLayerName, 'places'> | 'roadsOutsideImport', TileSlicer>;

async function readFeatures(name: string): Promise<Feature[]> {
  const text = await readFile(new URL(`${name}.geojson`, DATA_DIRECTORY_URL), 'utf8');
  return (JSON.parse(text) as FeatureCollection).features;
}

function createTileSlicer(features: Feature[]): TileSlicer {
  let tileIndex: GeoJSONVT | undefined;
  return ({ z, x, y }) => {
    if (!tileIndex || tileIndex.tileCoords.length > MAX_RETAINED_TILE_COUNT) {
      tileIndex = new GeoJSONVT(
        { type: 'FeatureCollection', features },
        { extent: TILE_EXTENT, maxZoom: MAX_TILE_ZOOM, tolerance: 2 },
      );
    }
    return tileIndex.getTile(z, x, y)?.features ?? [];
  };
}

/** Removes the segments of a road that lie wholly inside `bounds`. */
function removeSegmentsInBounds(road: Feature, bounds: Bounds): Feature {
  const lines: Position[][] = [[]];
  let wasInside = false;
  for (const position of (road.geometry as LineString).coordinates) {
    const [lng = 0, lat = 0] = position;
    const isInside = isInBounds({ lat, lng }, bounds);
    if (isInside && wasInside) lines.push([]);
    lines.at(-1)?.push(position);
    wasInside = isInside;
  }
  const coordinates = lines.filter((line) => line.length > 1);
  return { ...road, geometry: { type: 'MultiLineString', coordinates } };
}

/** Reads the Natural Earth layers. `importBounds` is the area that imported streets cover. */
export async function readBundledLayers(importBounds: Bounds | null): Promise<BundledLayers> {
  const roads = await readFeatures('highways');
  // The detailed land is clipped to a box, whose edges would otherwise look like coasts.
  const land = [...(await readFeatures('land')), ...(await readFeatures('surroundingLand'))];
  return {
    sea: createTileSlicer([SEA]),
    land: createTileSlicer(land),
    urbanAreas: createTileSlicer(await readFeatures('urbanAreas')),
    rivers: createTileSlicer(await readFeatures('rivers')),
    lakes: createTileSlicer(await readFeatures('lakes')),
    roads: createTileSlicer(roads),
    roadsOutsideImport: createTileSlicer(
      importBounds ? roads.map((road) => removeSegmentsInBounds(road, importBounds)) : roads,
    ),
  };
}
