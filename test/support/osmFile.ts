import type { OsmTags } from '@ghatline/server/adapters/osm/OsmCollector';
import { encodeOsmBlock, encodeOsmHeader } from '@ghatline/server/adapters/osm/osmEncoder';

export type GridPosition = [east: number, north: number];

/** About 220 m. */
const GRID_UNIT_DEGREES = 0.002;

/** The coordinate of a position on a grid that lies in open country west of Bengaluru. */
export function toGridCoordinate([east, north]: GridPosition) {
  return { lat: 13.05 + north * GRID_UNIT_DEGREES, lng: 76.8 + east * GRID_UNIT_DEGREES };
}

/** Builds a small OSM PBF file. Ways that share a position are joined there. */
export function createOsmFileBuilder() {
  const nodes = new Map();
  const ways = [];
  const relations = [];

  function addNode(position: GridPosition, tags?: OsmTags) {
    const key = position.join();
    const { lat, lng } = toGridCoordinate(position);
    if (!nodes.has(key)) nodes.set(key, { type: 'node', id: nodes.size + 1, lat, lon: lng, tags });
    return nodes.get(key).id;
  }

  return {
    addNode,
    addWay(tags: OsmTags, ...positions: GridPosition[]) {
      const refs = positions.map((position) => addNode(position));
      return ways.push({ type: 'way', id: ways.length + 1, refs, tags });
    },
    addRestriction(tags: OsmTags, fromWayId: number, via: GridPosition, toWayId: number) {
      relations.push({
        type: 'relation',
        id: relations.length + 1,
        tags: { type: 'restriction', ...tags },
        members: [
          { type: 'way', ref: fromWayId, role: 'from' },
          { type: 'node', ref: addNode(via), role: 'via' },
          { type: 'way', ref: toWayId, role: 'to' },
        ],
      });
    },
    encodeFile: () =>
      Buffer.concat([
        encodeOsmHeader(),
        ...[[...nodes.values()], ways, relations].map(encodeOsmBlock),
      ]),
  };
}
