import { calculateBearing } from '@ghatline/domain/common/geo';
import { formatCompassDirection } from '@ghatline/domain/maps/compass';
import { formatStep, formatStepDistance } from '@ghatline/domain/maps/routeFormat';
import type { GuidedRoute, GuidedStep } from './guidedRoute';
import { calculateDistanceAhead, isOffRoute, type Progress } from './progress';
import type { MovingPosition } from './routeMatching';

/** A rider who overshoots a turn is matched to its corner, and has not taken it. */
const STEP_PASSED_KM = 0.01;
const RELATIVE_DIRECTIONS = ['ahead', 'to your right', 'behind you', 'to your left'];

export type Instruction =
  | { kind: 'step'; step: GuidedStep; distanceKm: number }
  /** A straight line to the route. `bearing` is from north, and `heading` is the rider's own. */
  | { kind: 'offRoute'; distanceKm: number; bearing: number; heading: number | null }
  | { kind: 'arrived' };

/** Null on a route without steps. */
export function findInstruction(
  { steps }: GuidedRoute,
  progress: Progress,
  position: MovingPosition,
): Instruction | null {
  if (progress.hasArrived) return { kind: 'arrived' };
  if (isOffRoute(progress)) {
    const bearing = calculateBearing(position, progress.point);
    return { kind: 'offRoute', distanceKm: progress.offsetKm, bearing, heading: position.heading };
  }
  const step = steps.find(({ alongKm }) => alongKm + STEP_PASSED_KM > progress.alongKm);
  if (!step) return null;
  return { kind: 'step', step, distanceKm: calculateDistanceAhead(progress, step.alongKm) };
}

function selectByAngle(names: string[], degrees: number): string {
  return names[Math.round(((degrees + 360) / 360) * names.length) % names.length] ?? '';
}

/** The two lines of the instruction panel, and the same as one sentence. */
export function describeInstruction(instruction: Instruction): {
  headline: string;
  detail: string;
  sentence: string;
} {
  if (instruction.kind === 'arrived') {
    const headline = 'You’ve arrived';
    return { headline, detail: 'This is the end of the route', sentence: headline };
  }
  if (instruction.kind === 'offRoute') {
    const { distanceKm, bearing, heading } = instruction;
    const direction =
      heading === null
        ? `to the ${formatCompassDirection(bearing)}`
        : selectByAngle(RELATIVE_DIRECTIONS, bearing - heading);
    const detail = `The route is ${formatStepDistance(distanceKm, 'street')} ${direction}`;
    return { headline: 'Off route', detail, sentence: `Off route. ${detail}` };
  }
  const { step, distanceKm } = instruction;
  const distance = formatStepDistance(distanceKm, step.roadDataLevel);
  return {
    headline: step.roadDataLevel === 'street' ? distance : `In ${distance}`,
    detail: step.instruction,
    sentence: formatStep(step, step.roadDataLevel, distanceKm),
  };
}
