import type { Maneuver, RouteStep, Waypoint } from '@ghatline/domain/maps/routeSchemas';
import type { PathStep } from '../../../ports/RoutingEngine';

/** A step whose `polylineIndex` refers to the points of its own leg. */
export type StepDraft = Omit<RouteStep, 'distanceKm'>;

/** The words for a maneuver, and the preposition that joins them to a road name. */
const PHRASES: Record<Maneuver, [action: string, preposition: string]> = {
  depart: ['Set off', 'along'],
  straight: ['Continue', 'on'],
  keep_left: ['Keep left', 'onto'],
  keep_right: ['Keep right', 'onto'],
  slight_left: ['Bear left', 'onto'],
  slight_right: ['Bear right', 'onto'],
  left: ['Turn left', 'onto'],
  right: ['Turn right', 'onto'],
  sharp_left: ['Turn sharp left', 'onto'],
  sharp_right: ['Turn sharp right', 'onto'],
  u_turn: ['Take a U-turn', 'onto'],
  merge: ['Merge', 'onto'],
  roundabout: ['Enter the roundabout', 'onto'],
  ferry: ['Take the ferry', 'on'],
  arrive: ['Arrive', 'at'],
};

const ORDINAL_SUFFIXES: Record<string, string> = { one: 'st', two: 'nd', few: 'rd' };
const ordinalRules = new Intl.PluralRules('en-IN', { type: 'ordinal' });

/** Labels of map taps: "Near Hosur", "40 km north of Hosur". */
const RELATIVE_LABEL_PATTERN = /^(Near|[\d,]+ km) /;

function formatOrdinal(value: number): string {
  return `${value}${ORDINAL_SUFFIXES[ordinalRules.select(value)] ?? 'th'}`;
}

/** "Turn left onto MG Road", "At the roundabout, take the 2nd exit" */
export function describeStreetStep(step: PathStep, previousStep?: PathStep): string {
  const { maneuver, roadName, roundaboutExit } = step;
  const [phrase, preposition] = PHRASES[maneuver];
  const action = roundaboutExit
    ? `At the roundabout, take the ${formatOrdinal(roundaboutExit)} exit`
    : phrase;
  if (!roadName) return maneuver === 'straight' ? `${action} straight` : action;
  const isSameRoad = preposition === 'onto' && roadName === previousStep?.roadName;
  return `${action} ${isSameRoad ? 'to stay on' : preposition} ${roadName}`;
}

/** A step on no named road. `complement` follows the maneuver's words: "towards Mandya". */
export function createStep(
  maneuver: Maneuver,
  complement: string,
  polylineIndex: number,
): StepDraft {
  const instruction = `${PHRASES[maneuver][0]} ${complement}`;
  return { maneuver, instruction, roadName: null, roundaboutExit: null, polylineIndex };
}

/** What follows "towards" on the way to `waypoint`. */
export function getDestinationName({ label }: Waypoint): string {
  return label && !RELATIVE_LABEL_PATTERN.test(label) ? label : 'your stop';
}

export function createArrivalStep(waypoint: Waypoint, polylineIndex: number): StepDraft {
  const location = RELATIVE_LABEL_PATTERN.test(waypoint.label)
    ? waypoint.label.replace(/^Near/, 'near')
    : `at ${getDestinationName(waypoint)}`;
  return createStep('arrive', location, polylineIndex);
}
