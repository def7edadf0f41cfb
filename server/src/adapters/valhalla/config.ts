import { join } from 'node:path';
import { MAX_ROUTE_KM } from '@ghatline/domain/maps/routeSchemas';
import type { ValhallaConfig } from '@valhallajs/valhallajs';
// The defaults of Valhalla's config generator, which needs Python.
import template from './configTemplate.json' with { type: 'json' };

/** The number of junctions that a road must lead to and from to count as connected. */
export const REACHABILITY = { normal: 50, strict: 1500 };

const TILE_CACHE_BYTES_PER_THREAD = 128 * 1024 * 1024;

/**
 * A search leaves the side streets (level 2) once it is 1 km from an endpoint and has reached a main
 * road 100 times. The default of 5 km doubles the search time in a city for little gain.
 */
const SEARCH_LIMITS = {
  threshold_delta: 60,
  hierarchy_limits: {
    max_up_transitions: { 1: 400, 2: 100 },
    expand_within_distance: { 0: 1e8, 1: 20_000, 2: 1000 },
  },
};

/** Average km/h, by road class: motorway, trunk, primary, secondary, tertiary, then minor roads. */
function createSpeedTable(way: number[]): object {
  return {
    way,
    link_exiting: way.slice(0, 5).map((speed) => Math.min(speed, 35)),
    link_turning: way.slice(0, 5).map((speed) => Math.min(speed, 25)),
    roundabout: way.map((speed) => Math.min(speed, 20)),
    driveway: 10,
    alley: 10,
    parking_aisle: 10,
    'drive-through': 10,
  };
}

/** Replaces speed limits, which say little about Indian traffic. Road density picks the table. */
export const ROAD_SPEEDS = [
  {
    rural: createSpeedTable([70, 60, 52, 44, 36, 28, 22, 15]),
    suburban: createSpeedTable([55, 42, 36, 31, 27, 22, 18, 14]),
    urban: createSpeedTable([45, 32, 28, 25, 22, 18, 15, 12]),
  },
];

function getRoutingDirectory(datasetDirectory: string): string {
  return join(datasetDirectory, 'routing');
}

export function createBuildConfig(datasetDirectory: string, speedsPath: string): ValhallaConfig {
  return {
    logging: { type: 'std_out', color: false },
    mjolnir: {
      tile_dir: getRoutingDirectory(datasetDirectory),
      default_speeds_config: speedsPath,
      max_cache_size: TILE_CACHE_BYTES_PER_THREAD,
      // Without a database of countries, the side of the road comes from the driving_side tag.
      data_processing: { use_admin_db: false },
    },
  };
}

export function createServiceConfig(datasetDirectory: string): ValhallaConfig {
  const { service_limits: limits, thor } = template;
  return {
    ...template,
    logging: { type: '' },
    mjolnir: {
      tile_dir: getRoutingDirectory(datasetDirectory),
      max_cache_size: TILE_CACHE_BYTES_PER_THREAD,
    },
    thor: { ...thor, bidirectional_astar: { ...thor.bidirectional_astar, ...SEARCH_LIMITS } },
    service_limits: {
      ...limits,
      max_reachability: REACHABILITY.strict,
      motorcycle: { ...limits.motorcycle, max_distance: MAX_ROUTE_KM * 1000 },
    },
  };
}
