import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Route } from '@ghatline/domain/maps/routeSchemas';
import type { Fix } from '@ghatline/domain/tracking/pings';
import { buildGuidedRoute, findPointAt, type GuidedRoute } from './guidedRoute';
import { findInstruction, type Instruction } from './instruction';
import { advanceProgress, isOffRoute, type Progress } from './progress';
import { advancePrompt, type Prompt } from './prompts';

/** A way back aims beyond the nearest point, so that it joins the route in the right direction. */
const REJOIN_LOOKAHEAD_KM = 0.2;

export interface Guidance {
  progress: Progress | null;
  /** Roads that lead back to the route, for as long as the rider is off it and follows them. */
  wayBack: { route: GuidedRoute; progress: Progress | null } | null;
  instruction: Instruction | null;
  /** A new object whenever there is something to say. */
  prompt: Prompt | null;
}

export const INITIAL_GUIDANCE: Guidance = {
  progress: null,
  wayBack: null,
  instruction: null,
  prompt: null,
};

function followWayBack({ wayBack }: Guidance, fix: Fix): Guidance['wayBack'] {
  if (!wayBack) return null;
  const progress = advanceProgress(wayBack.route, wayBack.progress, fix);
  if (!progress || progress.hasArrived || isOffRoute(progress)) return null;
  return { route: wayBack.route, progress };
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
  const wayBack = routeInstruction?.kind === 'offRoute' ? followWayBack(previous, fix) : null;
  const instruction = wayBack?.progress
    ? findInstruction(wayBack.route, wayBack.progress, fix)
    : routeInstruction;
  const prompt = instruction && advancePrompt(previous.prompt, instruction, fix.speedKmh ?? 0);
  return { progress, wayBack, instruction, prompt };
}

/** Where a way back should lead, or null unless the rider needs one. */
export function findRejoinPoint(route: GuidedRoute, guidance: Guidance): Coordinate | null {
  const { instruction, progress } = guidance;
  if (instruction?.kind !== 'offRoute' || !progress) return null;
  return findPointAt(route, progress.alongKm + REJOIN_LOOKAHEAD_KM) ?? progress.point;
}

/** Only street-level roads are more use than the straight line to the route. */
export function applyWayBack(guidance: Guidance, wayBack: Route): Guidance {
  const isStreetLevel = wayBack.legs.every(({ roadDataLevel }) => roadDataLevel === 'street');
  if (guidance.instruction?.kind !== 'offRoute' || !isStreetLevel) return guidance;
  const route = buildGuidedRoute(wayBack);
  const steps = route.steps.map((step) =>
    step.maneuver === 'arrive'
      ? { ...step, maneuver: 'merge' as const, instruction: 'Rejoin the route' }
      : step,
  );
  return { ...guidance, wayBack: { route: { ...route, steps }, progress: null } };
}
