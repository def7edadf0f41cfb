import { calculateDistanceKm, type Coordinate } from '@ghatline/domain/common/geo';
import { calculateCumulativeKm, thinLine } from '@ghatline/domain/maps/polyline';
import type { Maneuver, Waypoint } from '@ghatline/domain/maps/routeSchemas';
import type { Geography } from '../../../ports/Geography';
import type { PlaceRecord } from '../../../ports/repositories/PlaceRepository';
import type { RoadPath } from '../../../ports/RoutingEngine';
import { TOWN_KINDS } from '../places/placeSize';
import { createStep, getDestinationName, type StepDraft } from './instructions';

/** How far a bundled highway can lie from the real one. Features this close cannot be told apart. */
const LINE_TOLERANCE_KM = 5;
const TOWN_SEARCH_SPACING_KM = 1;
const MIN_TOWN_SPACING_KM = 20;

interface LegOffset {
  /** The distance from the start of the leg. */
  offsetKm: number;
}

interface PathPosition extends LegOffset {
  polylineIndex: number;
}

interface PassedTown extends PathPosition {
  town: PlaceRecord;
}

interface Junction extends PathPosition {
  maneuver: Maneuver;
}

function isWithin(first: LegOffset, second: LegOffset, distanceKm: number): boolean {
  return Math.abs(first.offsetKm - second.offsetKm) < distanceKm;
}

/** The largest towns beside the path, spaced apart from each other and from `ends`, in order. */
function listPassedTowns(
  geography: Geography,
  positions: (Coordinate & PathPosition)[],
  ends: LegOffset[],
): PassedTown[] {
  const closestApproaches = new Map<PlaceRecord, PassedTown & { gapKm: number }>();
  for (const position of thinLine(positions, TOWN_SEARCH_SPACING_KM)) {
    for (const town of geography.findPlacesWithin(position, LINE_TOLERANCE_KM)) {
      const gapKm = calculateDistanceKm(position, town);
      const isTown = TOWN_KINDS.includes(town.kind);
      if (isTown && gapKm < (closestApproaches.get(town)?.gapKm ?? Infinity)) {
        closestApproaches.set(town, { ...position, town, gapKm });
      }
    }
  }

  const candidates = [...closestApproaches.values()];
  candidates.sort((first, second) => second.town.population - first.town.population);
  const towns: PassedTown[] = [];
  for (const candidate of candidates) {
    if (![...ends, ...towns].some((other) => isWithin(candidate, other, MIN_TOWN_SPACING_KM))) {
      towns.push(candidate);
    }
  }
  return towns.sort((first, second) => first.offsetKm - second.offsetKm);
}

/** The coarse lines show which side of a junction the route takes, but not how sharply. */
function toCoarseManeuver(maneuver: Maneuver): Maneuver {
  if (maneuver.endsWith('left')) return 'keep_left';
  return maneuver.endsWith('right') ? 'keep_right' : 'straight';
}

/** Junctions too close to tell apart become one, which has a side only if they all agree. */
function listJunctions({ steps }: RoadPath, positions: PathPosition[]): Junction[] {
  const junctions: Junction[] = [];
  for (const step of steps) {
    const position = positions[step.polylineIndex];
    if (!position || step.maneuver === 'depart') continue;
    const maneuver = toCoarseManeuver(step.maneuver);
    const previous = junctions.at(-1);
    if (!previous || !isWithin(previous, position, LINE_TOLERANCE_KM)) {
      junctions.push({ ...position, maneuver });
    } else if (previous.maneuver !== maneuver) {
      previous.maneuver = 'straight';
    }
  }
  return junctions;
}

/** The steps of a path on the bundled highways: only junctions and towns, without the arrival. */
export function createHighwaySteps(
  geography: Geography,
  path: RoadPath,
  from: Coordinate,
  to: Waypoint,
): StepDraft[] {
  const [, ...offsetsKm] = calculateCumulativeKm([from, ...path.points, to]);
  const positions = path.points.map((point, polylineIndex) => ({
    ...point,
    polylineIndex,
    offsetKm: offsetsKm[polylineIndex] ?? 0,
  }));
  const legEnds = [{ offsetKm: 0 }, { offsetKm: offsetsKm.at(-1) ?? 0 }];
  const pathEnds = [...positions.slice(0, 1), ...positions.slice(-1)];
  const towns = listPassedTowns(geography, positions, legEnds);
  // Near an end, the side from which the rider really meets a junction is unknown.
  const junctions = listJunctions(path, positions).filter(
    (junction) => !pathEnds.some((end) => isWithin(junction, end, LINE_TOLERANCE_KM)),
  );

  function describeDirection(offsetKm: number): string {
    const next = towns.find((passed) => passed.offsetKm >= offsetKm + LINE_TOLERANCE_KM);
    return `towards ${next?.town.name ?? getDestinationName(to)}`;
  }

  const junctionSteps = junctions.map(({ maneuver, offsetKm, polylineIndex }) =>
    createStep(maneuver, describeDirection(offsetKm), polylineIndex),
  );
  const townSteps = towns
    .filter((town) => !junctions.some((junction) => isWithin(town, junction, LINE_TOLERANCE_KM)))
    .map(({ town, offsetKm, polylineIndex }) =>
      createStep('straight', `past ${town.name} ${describeDirection(offsetKm)}`, polylineIndex),
    );
  return [createStep('depart', describeDirection(0), 0), ...junctionSteps, ...townSteps].sort(
    (first, second) => first.polylineIndex - second.polylineIndex,
  );
}
