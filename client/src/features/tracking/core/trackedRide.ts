import { calculateDistanceKm } from '@ghatline/domain/common/geo';
import { getElapsedMs, HOUR_MS, SECOND_MS } from '@ghatline/domain/common/time';
import { advanceOdometer } from '@ghatline/domain/tracking/distance';
import type { Fix } from '@ghatline/domain/tracking/pings';
import type { TrackingStatus } from '@ghatline/domain/tracking/status';
import { calculateRideDistanceKm, type DistanceLog, recordOdometer } from './distanceLog';

const MOVING_PING_INTERVAL_MS = 5 * SECOND_MS;
const STOPPED_PING_INTERVAL_MS = 30 * SECOND_MS;
/** Fixes come about once a second, so one that is slightly early must not delay the ping. */
const PING_TOLERANCE_MS = 200;
const PARKED_TIMEOUT_MS = 3 * HOUR_MS;
const START_TIMEOUT_MS = 6 * HOUR_MS;
/** After a longer time without fixes, the way travelled is unlikely to be part of the ride. */
const MAX_FIX_GAP_MS = 3 * HOUR_MS;
/** Walking around a house or a hotel is still being parked. */
const PARKED_RADIUS_M = 250;

/** The ride that this phone tracks. */
export interface TrackedRide extends DistanceLog {
  rideId: string;
  /** By the server's clock. */
  trackedSince: string;
  /** False until the phone learns that the ride has started. */
  isActive: boolean;
  isSharing: boolean;
  /** The fix since which the phone has stayed within `PARKED_RADIUS_M`. */
  parkingAnchor?: Fix;
}

function hasLeftParking(anchor: Fix, fix: Fix): boolean {
  const uncertaintyM = (anchor.accuracyM ?? 0) + (fix.accuracyM ?? 0);
  return calculateDistanceKm(anchor, fix) * 1000 > PARKED_RADIUS_M + uncertaintyM;
}

export function applyFix(ride: TrackedRide, fix: Fix, serverTimeMs: number): TrackedRide {
  const { odometer, parkingAnchor } = ride;
  const hasGap = fix.timestampMs - (odometer.anchor ?? fix).timestampMs > MAX_FIX_GAP_MS;
  const nextOdometer = advanceOdometer(
    hasGap ? { distanceKm: odometer.distanceKm } : odometer,
    fix,
  );
  return {
    ...ride,
    ...recordOdometer(ride, nextOdometer, serverTimeMs),
    parkingAnchor: !parkingAnchor || hasLeftParking(parkingAnchor, fix) ? fix : parkingAnchor,
  };
}

/** Whether the phone has been parked for 3 hours at `fix`, the last one that was applied. */
export function isParkingExpired({ parkingAnchor }: TrackedRide, fix: Fix): boolean {
  return fix.timestampMs - (parkingAnchor ?? fix).timestampMs >= PARKED_TIMEOUT_MS;
}

/** Both are stabilised positions. The first ping after stopping still uses the short interval. */
export function isPingDue(lastPing: Fix | null, position: Fix): boolean {
  if (!lastPing) return true;
  const isStopped = calculateDistanceKm(lastPing, position) === 0 && !lastPing.speedKmh;
  const intervalMs = isStopped ? STOPPED_PING_INTERVAL_MS : MOVING_PING_INTERVAL_MS;
  // The absolute value keeps pings going after the phone's clock has been set back.
  return Math.abs(position.timestampMs - lastPing.timestampMs) >= intervalMs - PING_TOLERANCE_MS;
}

/** A planned ride keeps its readings, since the lead's Start may still be waiting for a signal. */
export function applyStatus(ride: TrackedRide, status: TrackingStatus): TrackedRide {
  const { startedAt, sharing: isSharing } = status;
  if (!startedAt) return { ...ride, isSharing };
  const odometer = { ...ride.odometer, distanceKm: calculateRideDistanceKm(ride, status) };
  return { ...ride, isActive: true, isSharing, odometer, readings: [[Date.parse(startedAt), 0]] };
}

/** Whether the ride has ended, or has still not started hours after tracking began. */
export function isTrackingOver(
  ride: TrackedRide,
  { state }: TrackingStatus,
  serverTimeMs: number,
): boolean {
  if (state !== 'planned') return state !== 'active';
  return getElapsedMs(ride.trackedSince, serverTimeMs) >= START_TIMEOUT_MS;
}
