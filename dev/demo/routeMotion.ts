import { calculateBearing } from '@ghatline/domain/common/geo';
import { getElapsedMs, HOUR_MS } from '@ghatline/domain/common/time';
import {
  calculateCumulativeKm,
  decodePolyline,
  interpolateCoordinate,
} from '@ghatline/domain/maps/polyline';
import type { Ride } from '@ghatline/domain/rides/schemas';
import type { Fix } from '@ghatline/domain/tracking/pings';

const SPEED_KMH = 55;
const RIDER_SPACING_KM = 0.07;

/** Where a rider is at a time of the server's clock. They stand still at either end of the route. */
export type RouteMotion = (participantNumber: number, timeMs: number) => Fix;

/** The dev server and the dev browser app share it, so the rider stays with the simulated group. */
export function createRouteMotion({ routePolyline, startedAt }: Ride): RouteMotion {
  const points = decodePolyline(routePolyline);
  const cumulativeKm = calculateCumulativeKm(points);
  const totalKm = cumulativeKm.at(-1) ?? 0;

  return (participantNumber, timeMs) => {
    const leadKm = (SPEED_KMH * getElapsedMs(startedAt ?? timeMs, timeMs)) / HOUR_MS;
    const gapKm = (participantNumber - 1) * RIDER_SPACING_KM;
    const distanceKm = Math.min(Math.max(leadKm - gapKm, 0), totalKm);
    const index = Math.max(
      cumulativeKm.findIndex((value) => value >= distanceKm),
      1,
    );
    const [from, to] = points.slice(index - 1, index + 1);
    if (!from || !to) throw new Error('routePolyline has fewer than 2 points');
    const [fromKm = 0, toKm = 0] = cumulativeKm.slice(index - 1, index + 1);
    return {
      ...interpolateCoordinate(from, to, (distanceKm - fromKm) / (toKm - fromKm || 1)),
      speedKmh: distanceKm > 0 && distanceKm < totalKm ? SPEED_KMH : 0,
      heading: calculateBearing(from, to),
      accuracyM: 5,
      timestampMs: timeMs,
    };
  };
}
