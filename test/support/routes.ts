import assert from 'node:assert/strict';
import { calculateDistanceKm, type Coordinate } from '@ghatline/domain/common/geo';
import { calculateLengthKm, decodePolyline } from '@ghatline/domain/maps/polyline';
import type { Route } from '@ghatline/domain/maps/routeSchemas';

export function assertBetween(value: number, minimum: number, maximum: number) {
  assert.ok(value >= minimum && value <= maximum, `${value} is not in ${minimum}..${maximum}`);
}

export function listSteps(route: Route) {
  return route.legs.flatMap((leg) => leg.steps);
}

/** Asserts that the line reaches each waypoint, and that distances and indexes agree with it. */
export function assertRouteConsistent(route: Route, waypoints: Coordinate[]) {
  const points = decodePolyline(route.routePolyline);
  const waypointIndexes = [0, ...route.legs.map((leg) => leg.endIndex)];
  assert.equal(waypointIndexes.length, waypoints.length);
  assert.equal(waypointIndexes.at(-1), points.length - 1);
  waypoints.forEach((waypoint, index) =>
    assertBetween(calculateDistanceKm(waypoint, points[waypointIndexes[index]]), 0, 0.002),
  );
  assertBetween(calculateLengthKm(points) / route.plannedKm, 0.995, 1.005);

  for (const { steps, startIndex, endIndex, distanceKm } of route.legs) {
    assert.deepEqual([steps[0].maneuver, steps[0].polylineIndex], ['depart', startIndex]);
    assert.deepEqual([steps.at(-1).maneuver, steps.at(-1).polylineIndex], ['arrive', endIndex]);
    const stepTotalKm = steps.reduce((sum, step) => sum + step.distanceKm, 0);
    assertBetween(stepTotalKm - distanceKm, -0.05, 0.05);
  }
}
