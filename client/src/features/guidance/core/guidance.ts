import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Route } from '@ghatline/domain/maps/routeSchemas';
import type { Fix } from '@ghatline/domain/tracking/pings';
import { buildGuidedRoute, findPointAt, type GuidedRoute } from './guidedRoute';
import { findInstruction, type Instruction } from './instruction';
import { advanceProgress, isOffRoute, type Progress } from './progress';
import { advancePrompt, type Prompt } from './prompts';

/** A rejoin route aims beyond the nearest point, so that it joins the route in the right direction. */
const REJOIN_LOOKAHEAD_KM = 0.2;

export interface Guidance {
  progress: Progress | null;
  /** Roads that lead back to the route, for as long as the rider is off it and follows them. */
  rejoinRoute: { route: GuidedRoute; progress: Progress | null } | null;
  instruction: Instruction | null;
  /** A new object whenever there is something to say. */
  prompt: Prompt | null;
}

export const INITIAL_GUIDANCE: Guidance = {
  progress: null,
  rejoinRoute: null,
  instruction: null,
  prompt: null,
};

function followRejoinRoute({ rejoinRoute }: Guidance, fix: Fix): Guidance['rejoinRoute'] {
  if (!rejoinRoute) return null;
  const progress = advanceProgress(rejoinRoute.route, rejoinRoute.progress, fix);
  if (!progress || progress.hasArrived || isOffRoute(progress)) return null;
  return { route: rejoinRoute.route, progress };
}

/** The guidance after one more fix. It needs nothing but the downloaded route. */
export function advanceGuidance(
  route: GuidedRoute,
  previous: Guidance,
  fix: Fix,
  isLateInRide = false,
): Guidance {
  const progress = advanceProgress(route, previous.progress, fix, isLateInRide);
  const routeInstruction = progress && findInstruction(route, progress, fix);
  const rejoinRoute =
    routeInstruction?.kind === 'offRoute' ? followRejoinRoute(previous, fix) : null;
  const instruction = rejoinRoute?.progress
    ? findInstruction(rejoinRoute.route, rejoinRoute.progress, fix)
    : routeInstruction;
  const prompt = instruction && advancePrompt(previous.prompt, instruction, fix.speedKmh ?? 0);
  return { progress, rejoinRoute, instruction, prompt };
}

/** Where a rejoin route should lead, or null unless the rider needs one. */
export function findRejoinPoint(route: GuidedRoute, guidance: Guidance): Coordinate | null {
  const { instruction, progress } = guidance;
  if (instruction?.kind !== 'offRoute' || !progress) return null;
  return findPointAt(route, progress.alongKm + REJOIN_LOOKAHEAD_KM) ?? progress.point;
}

/** Only street-level roads are more use than the straight line to the route. */
export function applyRejoinRoute(guidance: Guidance, rejoinRoute: Route): Guidance {
  const isStreetLevel = rejoinRoute.legs.every(({ roadDataLevel }) => roadDataLevel === 'street');
  if (guidance.instruction?.kind !== 'offRoute' || !isStreetLevel) return guidance;
  const route = buildGuidedRoute(rejoinRoute);
  const steps = route.steps.map((step) =>
    step.maneuver === 'arrive'
      ? { ...step, maneuver: 'merge' as const, instruction: 'Rejoin the route' }
      : step,
  );
  return { ...guidance, rejoinRoute: { route: { ...route, steps }, progress: null } };
}
