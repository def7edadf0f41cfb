import { getElapsedMs, type Instant, MINUTE_MS } from '@ghatline/domain/common/time';
import type { Ride } from '@ghatline/domain/rides/schemas';
import type { GuidedRoute } from './guidedRoute';
import { matchToRoute, type MovingPosition, type RouteMatch } from './routeMatching';

const OFF_ROUTE_FIX_COUNT = 3;
/** Fractions of a round trip's length. */
const MIDDLE_RANGE = { start: 0.3, end: 0.65, maxOffset: 0.1 };
const LAST_STRETCH_START = 0.7;
/** Looking for parking does not undo an arrival. */
const DEPARTURE_DISTANCE_KM = 0.5;

export type RideTiming = Pick<Ride, 'startAt' | 'startedAt' | 'durationMinutes'>;

export interface Progress extends RouteMatch {
  /** Consecutive fixes away from a street-level road. */
  offRouteFixCount: number;
  hasReachedMiddle: boolean;
  hasArrived: boolean;
}

/** Whether enough time has passed for a rider to be on the last stretch. */
export function isPastHalfTime(timing: RideTiming, now: Instant): boolean {
  const elapsedMinutes = getElapsedMs(timing.startedAt ?? timing.startAt, now) / MINUTE_MS;
  return elapsedMinutes > timing.durationMinutes / 2;
}

export function isOffRoute({ offRouteFixCount }: Progress): boolean {
  return offRouteFixCount >= OFF_ROUTE_FIX_COUNT;
}

function isInMiddle({ lengthKm }: GuidedRoute, { alongKm, offsetKm }: RouteMatch): boolean {
  const { start, end, maxOffset } = MIDDLE_RANGE;
  const fraction = alongKm / lengthKm;
  return fraction >= start && fraction <= end && offsetKm <= lengthKm * maxOffset;
}

/**
 * A rider's progress after one more position. A round trip starts at its own destination, and riders
 * come to the start by its last stretch, so neither counts before they have been to its middle.
 */
export function advanceProgress(
  route: GuidedRoute,
  previous: Progress | null,
  position: MovingPosition & { accuracyM?: number | null },
  isLateInRide = false,
): Progress | null {
  const canFinish = !route.isRoundTrip || Boolean(previous?.hasReachedMiddle);
  const maxAlongKm = canFinish || isLateInRide ? Infinity : route.lengthKm * LAST_STRETCH_START;
  const match = matchToRoute(route, position, previous?.alongKm ?? 0, maxAlongKm);
  if (!match) return null;

  const { alongKm, offsetKm, toleranceKm, precision } = match;
  const excessKm = Math.max(0, offsetKm - toleranceKm - (position.accuracyM ?? 0) / 1000);
  const arrivalKm =
    (route.legs.at(-1)?.arrivalKm ?? route.lengthKm) -
    (previous?.hasArrived ? DEPARTURE_DISTANCE_KM : 0);
  return {
    ...match,
    offRouteFixCount:
      precision === 'street' && excessKm > 0 ? (previous?.offRouteFixCount ?? 0) + 1 : 0,
    hasReachedMiddle: Boolean(previous?.hasReachedMiddle) || isInMiddle(route, match),
    hasArrived: canFinish && alongKm - excessKm >= arrivalKm,
  };
}

/** The distance to a point of the route, including the way to the route from well outside it. */
export function calculateDistanceAhead(progress: Progress, targetKm: number): number {
  const { alongKm, offsetKm, toleranceKm } = progress;
  return Math.max(0, targetKm - alongKm) + (offsetKm > toleranceKm ? offsetKm : 0);
}

export function calculateRemainingMinutes({ legs }: GuidedRoute, alongKm: number): number {
  return legs
    .filter(({ endKm }) => endKm > alongKm)
    .reduce(
      (sum, { startKm, endKm, durationMinutes }) =>
        sum + durationMinutes * Math.min(1, (endKm - alongKm) / (endKm - startKm)),
      0,
    );
}
