import { calculateDistanceKm } from '@ghatline/domain/common/geo';
import { calculateLengthKm } from '@ghatline/domain/maps/polyline';
import type { Waypoint } from '@ghatline/domain/maps/routeSchemas';
import type { Geography } from '../../../ports/Geography';
import type { ActiveMap } from '../../../ports/MapData';
import type { RoadPath } from '../../../ports/RoutingEngine';
import type { LegDraft } from './assembleRoute';
import { findHighwayPath, listConnectors } from './highwayPath';
import { createHighwaySteps } from './highwaySteps';
import {
  createArrivalStep,
  createStep,
  describeStreetStep,
  getDestinationName,
} from './instructions';
import {
  COARSE_LINE_SPEEDS,
  DETAILED_LINE_SPEEDS,
  estimateRidingMinutes,
  STRAIGHT_LINE_SPEEDS,
} from './ridingTime';

/** A waypoint this near a road's centre line is on that road. */
const ON_ROAD_TOLERANCE_KM = 0.02;

type PathDescription = Pick<LegDraft, 'roadDataLevel' | 'durationMinutes' | 'steps'>;

function createUnmappedLeg(geography: Geography, from: Waypoint, to: Waypoint): LegDraft {
  return {
    roadDataLevel: 'unmapped',
    points: [from, to],
    durationMinutes: estimateRidingMinutes(geography, [from, to], STRAIGHT_LINE_SPEEDS),
    offRoadRanges: [{ startIndex: 0, endIndex: 1 }],
    steps: [createStep('depart', `towards ${getDestinationName(to)}`, 0), createArrivalStep(to, 1)],
  };
}

function describeStreetPath(geography: Geography, path: RoadPath): PathDescription {
  let durationMinutes = 0;
  for (const section of path.sections) {
    const points = path.points.slice(section.startIndex, section.endIndex + 1);
    const speedKmh = calculateLengthKm(points) / (section.durationMinutes / 60);
    durationMinutes += estimateRidingMinutes(geography, points, DETAILED_LINE_SPEEDS, speedKmh);
  }
  const steps = path.steps.map((step, index) => ({
    ...step,
    instruction: describeStreetStep(step, path.steps[index - 1]),
  }));
  return { roadDataLevel: 'street', durationMinutes, steps };
}

function describeHighwayPath(
  geography: Geography,
  path: RoadPath,
  from: Waypoint,
  to: Waypoint,
): PathDescription {
  return {
    roadDataLevel: 'approximate',
    durationMinutes: estimateRidingMinutes(geography, path.points, COARSE_LINE_SPEEDS),
    steps: createHighwaySteps(geography, path, from, to),
  };
}

/** Routes one leg on the active roads. Its line always runs from `from` itself to `to` itself. */
export async function createRoadLeg(
  geography: Geography,
  { dataset, routingEngine }: ActiveMap,
  from: Waypoint,
  to: Waypoint,
): Promise<LegDraft> {
  const path = dataset.isImported
    ? await routingEngine.findPath(from, to)
    : await findHighwayPath(geography, routingEngine, from, to);
  if (!path) return createUnmappedLeg(geography, from, to);

  const connectors = listConnectors(path, from, to)
    .map((line, index) => ({ line, startIndex: index === 0 ? 0 : path.points.length }))
    .filter(({ line }) => calculateLengthKm(line) > ON_ROAD_TOLERANCE_KM);
  const connectorKm = connectors.reduce((sum, { line }) => sum + calculateLengthKm(line), 0);
  // Roads that are farther away than the destination say nothing about the way there.
  if (connectorKm > calculateDistanceKm(from, to)) return createUnmappedLeg(geography, from, to);

  const { roadDataLevel, durationMinutes, steps } = dataset.isImported
    ? describeStreetPath(geography, path)
    : describeHighwayPath(geography, path, from, to);
  const points = [from, ...path.points, to];
  return {
    roadDataLevel,
    points,
    durationMinutes: connectors.reduce(
      (sum, { line }) => sum + estimateRidingMinutes(geography, line, STRAIGHT_LINE_SPEEDS),
      durationMinutes,
    ),
    offRoadRanges: connectors.map(({ startIndex }) => ({ startIndex, endIndex: startIndex + 1 })),
    steps: [
      ...steps.map((step) =>
        step.maneuver === 'depart' ? step : { ...step, polylineIndex: step.polylineIndex + 1 },
      ),
      createArrivalStep(to, points.length - 1),
    ],
  };
}
