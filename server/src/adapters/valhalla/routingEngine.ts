import type { Coordinate } from '@ghatline/domain/common/geo';
import { decodePolyline } from '@ghatline/domain/maps/polyline';
import type { Actor } from '@valhallajs/valhallajs';
import pLimit from 'p-limit';
import type { RoadPath, RoutingEngine } from '../../ports/RoutingEngine';
import { createServiceConfig, REACHABILITY } from './config';
import { toPathSteps, type ValhallaManeuver } from './maneuvers';

const SHAPE_PRECISION = 6;
/** Parts of Ladakh, Kutch and the north-east lie this far from a bundled highway. */
const MAX_SNAP_DISTANCE_M = 150_000;
/** Below the neutral 0.5, because a group can wait hours for a boat with room for every bike. */
const FERRY_PREFERENCE = 0.4;
/** Too long, unconnected regions, no road nearby, location unreachable, and no path. */
const NO_PATH_ERROR_CODES: unknown[] = [154, 170, 171, 441, 442];

/** Searches run on libuv's four threads, which file reads, DNS and compression also need. */
const limitSearches = pLimit(2);

/** Valhalla's threads keep state for each Actor, and misbehave after one is garbage-collected. */
const actorsByDirectory = new Map<string, Actor>();

interface RouteResponse {
  trip: { legs: [{ shape: string; maneuvers: ValhallaManeuver[] }] };
}

async function searchPath(
  actor: Actor,
  endpoints: Coordinate[],
  minimumReachability: number,
): Promise<RoadPath | null> {
  const request = {
    costing: 'motorcycle',
    costing_options: { motorcycle: { use_ferry: FERRY_PREFERENCE } },
    directions_type: 'maneuvers',
    locations: endpoints.map(({ lat, lng }) => ({
      lat,
      lon: lng,
      search_cutoff: MAX_SNAP_DISTANCE_M,
      search_filter: { exclude_ferry: true },
      minimum_reachability: minimumReachability,
    })),
  };
  try {
    const { trip } = (await limitSearches(() => actor.route(request))) as RouteResponse;
    const [{ shape, maneuvers }] = trip.legs;
    return {
      points: decodePolyline(shape, SHAPE_PRECISION),
      steps: toPathSteps(maneuvers),
      sections: maneuvers.map((maneuver) => ({
        startIndex: maneuver.begin_shape_index,
        endIndex: maneuver.end_shape_index,
        durationMinutes: maneuver.time / 60,
      })),
    };
  } catch (error) {
    if (NO_PATH_ERROR_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}

export async function openRoutingEngine(datasetDirectory: string): Promise<RoutingEngine> {
  // A static import would fail on an unsupported platform before that can be explained.
  const valhalla = await import('@valhallajs/valhallajs');
  const actor =
    actorsByDirectory.get(datasetDirectory) ??
    new valhalla.Actor(createServiceConfig(datasetDirectory));
  actorsByDirectory.set(datasetDirectory, actor);

  return {
    // The second search gets an endpoint off a large isolated network, such as a gated campus.
    findPath: async (from, to) =>
      (await searchPath(actor, [from, to], REACHABILITY.normal)) ??
      (await searchPath(actor, [from, to], REACHABILITY.strict)),
  };
}
