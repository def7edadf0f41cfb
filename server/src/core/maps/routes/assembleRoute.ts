import type { Coordinate } from '@ghatline/domain/common/geo';
import { calculateLengthKm, encodePolyline } from '@ghatline/domain/maps/polyline';
import type { Route, RouteLeg } from '@ghatline/domain/maps/routeSchemas';
import type { StepDraft } from './instructions';

/** Above this share of dashed distance, even a street-level route's length is an estimate. */
const MAX_EXACT_OFF_ROAD_RATIO = 0.05;

/** A leg whose indexes refer to its own `points`. It starts where the previous leg ends. */
export interface LegDraft extends Pick<
  RouteLeg,
  'roadDataLevel' | 'durationMinutes' | 'offRoadRanges'
> {
  points: Coordinate[];
  steps: StepDraft[];
}

function roundToMetre(distanceKm: number): number {
  return Math.round(distanceKm * 1000) / 1000;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function measureRangeKm({ points }: LegDraft, startIndex: number, endIndex: number): number {
  return roundToMetre(calculateLengthKm(points.slice(startIndex, endIndex + 1)));
}

function toRouteLeg(draft: LegDraft, startIndex: number): RouteLeg {
  const { points, steps } = draft;
  return {
    roadDataLevel: draft.roadDataLevel,
    distanceKm: roundToMetre(calculateLengthKm(points)),
    durationMinutes: Math.ceil(draft.durationMinutes),
    startIndex,
    endIndex: startIndex + points.length - 1,
    offRoadRanges: draft.offRoadRanges.map((range) => ({
      startIndex: startIndex + range.startIndex,
      endIndex: startIndex + range.endIndex,
    })),
    steps: steps.map((step, index) => ({
      ...step,
      polylineIndex: startIndex + step.polylineIndex,
      distanceKm: measureRangeKm(draft, steps[index - 1]?.polylineIndex ?? 0, step.polylineIndex),
    })),
  };
}

/** Joins legs into one line, and points their indexes at it. */
export function assembleRoute(source: Route['source'], drafts: LegDraft[]): Route {
  const legs: RouteLeg[] = [];
  for (const draft of drafts) legs.push(toRouteLeg(draft, legs.at(-1)?.endIndex ?? 0));
  const points = drafts.flatMap((draft, index) => draft.points.slice(index === 0 ? 0 : 1));
  const plannedKm = roundToMetre(sumValues(legs.map((leg) => leg.distanceKm)));
  const offRoadLengthsKm = drafts.flatMap((draft) =>
    draft.offRoadRanges.map((range) => measureRangeKm(draft, range.startIndex, range.endIndex)),
  );
  return {
    plannedKm,
    durationMinutes: sumValues(legs.map((leg) => leg.durationMinutes)),
    routePolyline: encodePolyline(points),
    source,
    isApproximate:
      legs.some((leg) => leg.roadDataLevel === 'approximate') ||
      sumValues(offRoadLengthsKm) > plannedKm * MAX_EXACT_OFF_ROAD_RATIO,
    legs,
  };
}
