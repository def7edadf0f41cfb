import { MINUTE_MS } from '@ghatline/domain/common/time';
import type { Odometer } from '@ghatline/domain/tracking/distance';
import type { TrackingStatus } from '@ghatline/domain/tracking/status';

const READING_INTERVAL_MS = MINUTE_MS;

type OdometerReading = [serverTimeMs: number, distanceKm: number];

/**
 * A phone without a signal learns late when its ride started or ended, so it keeps earlier totals,
 * without positions, to exclude the distance outside that interval.
 */
export interface DistanceLog {
  odometer: Odometer;
  /** Oldest first. */
  readings: OdometerReading[];
}

/** Replaces the odometer, and keeps its previous total once for each minute of movement. */
export function recordOdometer(
  { odometer: { distanceKm }, readings }: DistanceLog,
  odometer: Odometer,
  serverTimeMs: number,
): DistanceLog {
  const elapsedMs = serverTimeMs - (readings.at(-1)?.[0] ?? 0);
  const isDue = odometer.distanceKm > distanceKm && elapsedMs >= READING_INTERVAL_MS;
  return { odometer, readings: isDue ? [...readings, [serverTimeMs, distanceKm]] : readings };
}

function findDistanceAt({ odometer, readings }: DistanceLog, time: string | null): number {
  const timeMs = time ? Date.parse(time) : Infinity;
  return readings.find(([serverTimeMs]) => serverTimeMs >= timeMs)?.[1] ?? odometer.distanceKm;
}

/** The distance from `startedAt` to `endedAt`, or to now. It is 0 for a ride that has not started. */
export function calculateRideDistanceKm(
  log: DistanceLog,
  { startedAt, endedAt }: TrackingStatus,
): number {
  return findDistanceAt(log, endedAt) - findDistanceAt(log, startedAt);
}
