import type { Maneuver } from '@ghatline/domain/maps/routeSchemas';
import type { PathStep } from '../../ports/RoutingEngine';

export interface ValhallaManeuver {
  type: number;
  street_names?: string[];
  begin_street_names?: string[];
  roundabout_exit_count?: number;
  begin_shape_index: number;
  end_shape_index: number;
  /** Seconds. */
  time: number;
}

const ROUNDABOUT_ENTER_TYPE = 26;
const ROUNDABOUT_EXIT_TYPE = 27;

/** Valhalla's maneuver types. Arrivals and changes of name need no step. */
const MANEUVERS_BY_TYPE: Record<number, Maneuver> = {
  1: 'depart',
  2: 'depart',
  3: 'depart',
  8: 'straight',
  9: 'slight_right',
  10: 'right',
  11: 'sharp_right',
  12: 'u_turn',
  13: 'u_turn',
  14: 'sharp_left',
  15: 'left',
  16: 'slight_left',
  17: 'straight',
  18: 'keep_right',
  19: 'keep_left',
  20: 'keep_right',
  21: 'keep_left',
  22: 'straight',
  23: 'keep_right',
  24: 'keep_left',
  25: 'merge',
  [ROUNDABOUT_ENTER_TYPE]: 'roundabout',
  [ROUNDABOUT_EXIT_TYPE]: 'keep_left',
  28: 'ferry',
  29: 'straight',
  37: 'merge',
  38: 'merge',
};

const ROAD_NUMBER_PATTERN = /^[A-Z]{1,4}[ -]?\d/;

/** Riders know a road by its name sooner than by its number. */
function getRoadName(maneuver: ValhallaManeuver | undefined): string | null {
  const names = maneuver?.begin_street_names ?? maneuver?.street_names ?? [];
  return names.find((name) => !ROAD_NUMBER_PATTERN.test(name)) ?? names[0] ?? null;
}

export function toPathSteps(maneuvers: ValhallaManeuver[]): PathStep[] {
  return maneuvers.flatMap((source, index) => {
    const maneuver = MANEUVERS_BY_TYPE[source.type];
    // The step that enters a roundabout also describes its exit, and the road beyond it.
    const isDescribedExit =
      source.type === ROUNDABOUT_EXIT_TYPE && maneuvers[index - 1]?.type === ROUNDABOUT_ENTER_TYPE;
    if (!maneuver || isDescribedExit) return [];
    const isRoundabout = maneuver === 'roundabout';
    return {
      maneuver,
      roadName: getRoadName(isRoundabout ? maneuvers[index + 1] : source),
      roundaboutExit: isRoundabout ? (source.roundabout_exit_count ?? null) : null,
      polylineIndex: source.begin_shape_index,
    };
  });
}
