import { formatKilometres } from '@ghatline/domain/common/format';
import { type Bounds, calculateBounds } from '@ghatline/domain/maps/bounds';
import { calculateLengthKm } from '@ghatline/domain/maps/polyline';
import { StartupError } from '../../core/common/StartupError';
import type { OsmCollector } from '../osm/OsmCollector';

const ROAD_CLASS_PATTERN = /^(trunk|primary|secondary|tertiary|unclassified|residential)/;

/** Measures the extent of a file's roads. `bounds` is complete once `finish` has resolved. */
export function createCoverageCollector(): OsmCollector & { bounds: Bounds } {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  let roadKm = 0;
  return {
    bounds,
    addWay({ tags, coordinates }) {
      if (!ROAD_CLASS_PATTERN.test(tags.highway ?? '')) return;
      const { west, south, east, north } = calculateBounds(coordinates);
      bounds.west = Math.min(bounds.west, west);
      bounds.south = Math.min(bounds.south, south);
      bounds.east = Math.max(bounds.east, east);
      bounds.north = Math.max(bounds.north, north);
      roadKm += calculateLengthKm(coordinates);
    },
    finish: () =>
      roadKm > 0
        ? Promise.resolve(`${formatKilometres(roadKm)} of roads`)
        : Promise.reject(new StartupError('The file has no roads that a motorcycle can use.')),
  };
}
