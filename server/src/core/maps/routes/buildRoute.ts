import { ApiError } from '@ghatline/domain/contract/errors';
import { mapErrors } from '@ghatline/domain/maps/errors';
import {
  calculateLengthKm,
  decodePolyline,
  listAdjacentPairs,
} from '@ghatline/domain/maps/polyline';
import { MAX_ROUTE_KM, type Route, type Waypoint } from '@ghatline/domain/maps/routeSchemas';
import type { Geography } from '../../../ports/Geography';
import type { Dependencies } from '../../common/Dependencies';
import { assembleRoute, type LegDraft } from './assembleRoute';
import { assertLineCovered, assertWaypointsCovered } from './coverage';
import { createLineLegs } from './lineLegs';
import { createRoadLeg } from './roadLeg';

const MIN_ROUTE_KM = 0.01;

type RouteDependencies = Pick<Dependencies, 'geography' | 'mapData' | 'fileProcessor'>;

function assertRouteLength(lengthKm: number): void {
  if (lengthKm >= MIN_ROUTE_KM && lengthKm <= MAX_ROUTE_KM) return;
  const code = lengthKm < MIN_ROUTE_KM ? 'ROUTE_TOO_SHORT' : 'ROUTE_TOO_LONG';
  throw new ApiError(
    code,
    `route length ${lengthKm.toFixed(2)} km is not between ${MIN_ROUTE_KM} and ${MAX_ROUTE_KM} km`,
    { fields: { waypoints: mapErrors[code].displayText } },
  );
}

async function buildRoadRoute(
  { geography, mapData }: RouteDependencies,
  waypoints: Waypoint[],
): Promise<Route> {
  const activeMap = mapData.getActiveMap();
  assertWaypointsCovered(geography, activeMap.dataset.bounds, waypoints);
  assertRouteLength(calculateLengthKm(waypoints));
  const legs: LegDraft[] = [];
  // One leg at a time, so that a long tour does not queue ahead of other riders' requests.
  for (const [from, to] of listAdjacentPairs(waypoints)) {
    legs.push(await createRoadLeg(geography, activeMap, from, to));
  }
  const route = assembleRoute('roads', legs);
  assertRouteLength(route.plannedKm);
  return route;
}

/** Slow for a long line, so use cases call it through `fileProcessor`. */
export function buildLineRoute(
  geography: Geography,
  routePolyline: string,
  waypoints: Waypoint[],
): Route {
  const line = decodePolyline(routePolyline);
  assertLineCovered(geography, line);
  assertRouteLength(calculateLengthKm(line));
  return assembleRoute('gpx', createLineLegs(geography, line, waypoints));
}

/** Calculates the route through `waypoints`: on the roads, or along `routePolyline` if given. */
export async function buildRoute(
  dependencies: RouteDependencies,
  { waypoints, routePolyline }: { waypoints: Waypoint[]; routePolyline?: string | null },
): Promise<Route> {
  if (!routePolyline) return buildRoadRoute(dependencies, waypoints);

  const lineRoute = await dependencies.fileProcessor.buildLineRoute(routePolyline, waypoints);
  // A caller can send back a line that was calculated here, and that must not cost it the steps.
  const roadRoute = await buildRoadRoute(dependencies, waypoints).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
  });
  return roadRoute?.routePolyline === routePolyline ? roadRoute : lineRoute;
}
