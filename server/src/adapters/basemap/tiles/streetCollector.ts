import { MAX_TILE_ZOOM, type RoadClass } from '@ghatline/domain/maps/mapLayers';
import type { Feature, LineString } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import type { OsmCollector } from '../../osm/OsmCollector';
import { joinLines } from './joinLines';
import { isLatinText } from './latinScript';
import { createStreetWriter, type StreetTile } from './streetStore';
import { LINE_TYPE, type POINT_TYPE, TILE_EXTENT, type TileFeature } from './vectorTile';

/** Below this zoom, the bundled highways are as exact as a screen can show. */
export const MIN_STREET_TILE_ZOOM = 5;

const BATCH_POINT_COUNT = 100_000;

interface RoadRule {
  roadClass: RoadClass;
  minZoom: number;
  minLabelZoom: number;
}

type RoadProperties = RoadRule & { name: string | undefined };
type Road = Feature<LineString, RoadProperties>;
type TileRoad = Exclude<TileFeature, { type: typeof POINT_TYPE }>;

const HIGHWAY_RULE: RoadRule = {
  roadClass: 'highway',
  minZoom: MIN_STREET_TILE_ZOOM,
  minLabelZoom: 11,
};
const LINK_RULE: RoadRule = { roadClass: 'secondary', minZoom: 12, minLabelZoom: Infinity };
const STREET_RULE: RoadRule = { roadClass: 'street', minZoom: 13, minLabelZoom: 14 };
const LANE_RULE: RoadRule = { ...STREET_RULE, minZoom: 14 };

const ROAD_RULES_BY_HIGHWAY_TAG = new Map<string | undefined, RoadRule>([
  ['motorway', HIGHWAY_RULE],
  ['trunk', HIGHWAY_RULE],
  ['primary', { roadClass: 'primary', minZoom: 6, minLabelZoom: 12 }],
  ['secondary', { roadClass: 'secondary', minZoom: 7, minLabelZoom: 13 }],
  ['tertiary', { roadClass: 'secondary', minZoom: 9, minLabelZoom: 14 }],
  ['motorway_link', LINK_RULE],
  ['trunk_link', LINK_RULE],
  ['primary_link', LINK_RULE],
  ['secondary_link', LINK_RULE],
  ['tertiary_link', LINK_RULE],
  ['unclassified', { ...STREET_RULE, minZoom: 11 }],
  ['residential', STREET_RULE],
  ['living_street', STREET_RULE],
  ['road', STREET_RULE],
  ['service', LANE_RULE],
  ['track', LANE_RULE],
]);

/** Keeps the roads that `zoom` shows, as one feature for each class and name. */
function mergeVisibleRoads(features: TileFeature[], zoom: number): TileFeature[] {
  const mergedRoads = new Map<string, TileRoad>();
  for (const feature of features) {
    const { roadClass, minZoom, minLabelZoom, name } = feature.tags as unknown as RoadProperties;
    if (zoom < minZoom || feature.type !== LINE_TYPE) continue;
    const tags = name && zoom >= minLabelZoom ? { roadClass, name } : { roadClass };
    const key = `${roadClass}:${tags.name ?? ''}`;
    const road: TileRoad = mergedRoads.get(key) ?? { type: LINE_TYPE, tags, geometry: [] };
    road.geometry.push(...feature.geometry);
    mergedRoads.set(key, road);
  }
  return [...mergedRoads.values()].map((road) => ({ ...road, geometry: joinLines(road.geometry) }));
}

function* sliceIntoTiles(features: Road[]): Generator<StreetTile> {
  const tileIndex = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { extent: TILE_EXTENT, maxZoom: MAX_TILE_ZOOM, indexMaxZoom: MAX_TILE_ZOOM, indexMaxPoints: 0 },
  );
  for (const address of tileIndex.tileCoords) {
    const { z, x, y } = address;
    if (z < MIN_STREET_TILE_ZOOM) continue;
    const roads = mergeVisibleRoads(tileIndex.getTile(z, x, y)?.features ?? [], z);
    if (roads.length > 0) yield { address, roads };
  }
}

/** Writes the roads of an OSM file as base map tiles. */
export function createStreetCollector(datasetDirectory: string): OsmCollector {
  const writer = createStreetWriter(datasetDirectory);
  let batch: Road[] = [];
  let batchPointCount = 0;
  let roadCount = 0;

  function flushBatch(): void {
    writer.appendTiles(sliceIntoTiles(batch));
    roadCount += batch.length;
    batch = [];
    batchPointCount = 0;
  }

  return {
    addWay({ tags, coordinates }) {
      const rule = ROAD_RULES_BY_HIGHWAY_TAG.get(tags.highway);
      if (!rule || tags.area === 'yes') return;
      const name = [tags['name:en'], tags.name, tags.ref].find(isLatinText)?.split(';')[0];
      batch.push({
        type: 'Feature',
        properties: { ...rule, name },
        geometry: {
          type: 'LineString',
          coordinates: coordinates.map(({ lat, lng }) => [lng, lat]),
        },
      });
      batchPointCount += coordinates.length;
      if (batchPointCount >= BATCH_POINT_COUNT) flushBatch();
    },
    async finish() {
      flushBatch();
      await writer.finish();
      return `${roadCount.toLocaleString('en-IN')} base map roads`;
    },
  };
}
