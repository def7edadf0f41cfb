import { calculateDistanceKm } from '@ghatline/domain/common/geo';
import type { Waypoint } from '@ghatline/domain/maps/routeSchemas';
import { MAX_RIDE_TITLE_LENGTH } from '@ghatline/domain/rides/inputSchemas';

/** An end this close to the start makes the ride a loop. */
const LOOP_TOLERANCE_KM = 0.5;

export interface RoutePlan {
  /** At least two entries. Null is a start or an end that is not chosen yet. */
  waypoints: (Waypoint | null)[];
  /** The line of an imported GPX file. */
  routePolyline: string | null;
}

export type RouteEdit =
  | { type: 'replace'; index: number; waypoint: Waypoint }
  | { type: 'addStop'; waypoint: Waypoint }
  | { type: 'rename'; index: number; label: string }
  | { type: 'move'; index: number; offset: -1 | 1 }
  | { type: 'remove'; index: number }
  | { type: 'returnToStart' };

export function applyRouteEdit(plan: RoutePlan, edit: RouteEdit): RoutePlan {
  const waypoints = [...plan.waypoints];
  switch (edit.type) {
    case 'rename': {
      const waypoint = waypoints[edit.index];
      if (waypoint) waypoints[edit.index] = { ...waypoint, label: edit.label };
      return { ...plan, waypoints };
    }
    case 'replace':
      waypoints[edit.index] = edit.waypoint;
      break;
    case 'addStop':
      waypoints.splice(-1, 0, edit.waypoint);
      break;
    case 'move':
      waypoints.splice(edit.index + edit.offset, 0, ...waypoints.splice(edit.index, 1));
      break;
    case 'remove':
      waypoints.splice(edit.index, 1);
      break;
    case 'returnToStart':
      waypoints.push(waypoints[0] ?? null);
  }
  // An imported line fits only the positions that it came with.
  return { waypoints, routePolyline: null };
}

export function listChosenWaypoints({ waypoints }: RoutePlan): Waypoint[] {
  return waypoints.filter((waypoint) => waypoint !== null);
}

export function canReturnToStart({ waypoints }: RoutePlan): boolean {
  const [start, end] = [waypoints[0], waypoints.at(-1)];
  return Boolean(start && end && calculateDistanceKm(start, end) > LOOP_TOLERANCE_KM);
}

/** The end, or for a loop the point farthest from the start. */
function findDestination(plan: RoutePlan): Waypoint | null {
  const [start, end = null] = [plan.waypoints[0], plan.waypoints.at(-1)];
  if (!start || !end || canReturnToStart(plan)) return end;
  return listChosenWaypoints(plan).reduce((farthest, waypoint) =>
    calculateDistanceKm(start, waypoint) > calculateDistanceKm(start, farthest)
      ? waypoint
      : farthest,
  );
}

export function suggestRideTitle(plan: RoutePlan): string {
  const destination = findDestination(plan);
  if (!destination) return '';
  return `Ride to ${destination.label.replace(/^Near /, '')}`.slice(0, MAX_RIDE_TITLE_LENGTH);
}
