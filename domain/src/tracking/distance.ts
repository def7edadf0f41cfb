import { calculateDistanceKm, type Coordinate } from '../common/geo';
import { HOUR_MS, MINUTE_MS } from '../common/time';
import { type Fix, isPlaceholderCoordinate } from './pings';

const MAX_SPEED_KMH = 200;
const MAX_ACCURACY_M = 50;
const MIN_MOVING_SPEED_KMH = 5;
/** Two fixes that are each 10 m off on both axes can be 28 m apart. */
const DRIFT_RADIUS_M = 30;
const REANCHOR_FIX_COUNT = 3;
/** A fix that precedes the anchor by more than this means that the clock was set back. */
const MAX_REORDERING_MS = 2 * MINUTE_MS;

/** The running sum of one rider's distance. The phone and the server each keep one. */
export interface Odometer {
  distanceKm: number;
  /** The last fix that counted. */
  anchor?: Fix;
  /** Consecutive fixes that agree with each other, but not with `anchor`. */
  candidate?: { anchor: Fix; distanceKm: number; fixCount: number };
}

export function isPlausibleDistance(distanceKm: number, durationMs: number): boolean {
  return distanceKm <= (MAX_SPEED_KMH * durationMs) / HOUR_MS;
}

/** Whether `fix` is only the receiver's noise around a phone that stands at `origin`. */
export function isDrift(origin: Coordinate, fix: Omit<Fix, 'heading' | 'timestampMs'>): boolean {
  if ((fix.speedKmh ?? 0) >= MIN_MOVING_SPEED_KMH) return false;
  return calculateDistanceKm(origin, fix) * 1000 < Math.max(DRIFT_RADIUS_M, fix.accuracyM ?? 0);
}

/** Returns null for a jump. */
function measureStep(anchor: Fix, fix: Fix): { anchor: Fix; distanceKm: number } | null {
  if (isDrift(anchor, fix)) {
    // The time advances, so that a long stop does not make a later jump plausible.
    return { anchor: { ...anchor, timestampMs: fix.timestampMs }, distanceKm: 0 };
  }
  const distanceKm = calculateDistanceKm(anchor, fix);
  const isPlausible = isPlausibleDistance(distanceKm, fix.timestampMs - anchor.timestampMs);
  return isPlausible ? { anchor: fix, distanceKm } : null;
}

export function advanceOdometer(odometer: Odometer, fix: Fix): Odometer {
  const { distanceKm, anchor, candidate } = odometer;
  if (isPlaceholderCoordinate(fix) || (fix.accuracyM ?? 0) > MAX_ACCURACY_M) return odometer;
  if (!anchor) return { distanceKm, anchor: fix };
  // The step to the anchor already covers the pings that a weak signal delivers after it.
  const delayMs = anchor.timestampMs - fix.timestampMs;
  if (delayMs > 0 && delayMs <= MAX_REORDERING_MS) return odometer;

  const step = measureStep(anchor, fix);
  if (step) return { distanceKm: distanceKm + step.distanceKm, anchor: step.anchor };

  const candidateStep = candidate && measureStep(candidate.anchor, fix);
  if (!candidateStep)
    return { ...odometer, candidate: { anchor: fix, distanceKm: 0, fixCount: 1 } };
  const nextCandidate = {
    anchor: candidateStep.anchor,
    distanceKm: candidate.distanceKm + candidateStep.distanceKm,
    fixCount: candidate.fixCount + 1,
  };
  // Enough fixes agree, so the anchor itself was the outlier.
  return nextCandidate.fixCount >= REANCHOR_FIX_COUNT
    ? { distanceKm: distanceKm + nextCandidate.distanceKm, anchor: nextCandidate.anchor }
    : { ...odometer, candidate: nextCandidate };
}

/** A ride's distance: the median of its riders' non-zero distances, or 0 without any. */
export function calculateActualKm(distancesKm: number[]): number {
  const sortedKm = distancesKm.filter((value) => value > 0).sort((first, second) => first - second);
  const middleIndex = (sortedKm.length - 1) / 2;
  return ((sortedKm[Math.floor(middleIndex)] ?? 0) + (sortedKm[Math.ceil(middleIndex)] ?? 0)) / 2;
}
