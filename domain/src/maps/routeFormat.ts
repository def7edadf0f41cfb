import { formatDuration, formatKilometres } from '../common/format';
import type { RoadDataLevel, Route, RouteStep } from './routeSchemas';

type TimedRoute = Pick<Route, 'durationMinutes' | 'isApproximate'>;

function roundToMultiple(value: number, multiple: number): number {
  return Math.max(multiple, Math.round(value / multiple) * multiple);
}

function formatEstimate(distanceKm: number): string {
  return `about ${formatKilometres(roundToMultiple(distanceKm, distanceKm < 50 ? 1 : 5))}`;
}

/** "147 km", or "about 135 km" for an approximate route. */
export function formatRouteDistance(route: Pick<Route, 'plannedKm' | 'isApproximate'>): string {
  return route.isApproximate ? formatEstimate(route.plannedKm) : formatKilometres(route.plannedKm);
}

/** No riding time is known to the minute. */
function formatRoundedDuration({ durationMinutes, isApproximate }: TimedRoute): string {
  if (!isApproximate) return formatDuration(roundToMultiple(durationMinutes, 5));
  const precisionMinutes = durationMinutes < 120 ? 15 : durationMinutes < 600 ? 30 : 60;
  return formatDuration(roundToMultiple(durationMinutes, precisionMinutes));
}

/** "2 h 45 min", or "about 3 h" for an approximate route. */
export function formatRouteDuration(route: TimedRoute): string {
  return `${route.isApproximate ? 'about ' : ''}${formatRoundedDuration(route)}`;
}

/** "147 km · 2 h 45 min", or "about 135 km · 3 h" for an approximate route. */
export function formatRouteSummary(route: TimedRoute & Pick<Route, 'plannedKm'>): string {
  return `${formatRouteDistance(route)} · ${formatRoundedDuration(route)}`;
}

/** "250 m" or "2.4 km" on street-level roads, otherwise "about 12 km". */
export function formatStepDistance(distanceKm: number, roadDataLevel: RoadDataLevel): string {
  if (roadDataLevel !== 'street') return formatEstimate(distanceKm);
  const distanceM = roundToMultiple(distanceKm * 1000, distanceKm < 0.2 ? 10 : 50);
  return distanceM < 1000 ? `${distanceM} m` : formatKilometres(distanceKm);
}

/** "In about 12 km, keep left towards Mandya" */
export function formatStep(
  { maneuver, instruction, distanceKm }: RouteStep,
  roadDataLevel: RoadDataLevel,
  remainingKm = distanceKm,
): string {
  if (maneuver === 'depart') return instruction;
  const clause = instruction.charAt(0).toLowerCase() + instruction.slice(1);
  return `In ${formatStepDistance(remainingKm, roadDataLevel)}, ${clause}`;
}
