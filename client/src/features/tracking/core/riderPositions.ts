import type { Coordinate } from '@ghatline/domain/common/geo';
import { SECOND_MS } from '@ghatline/domain/common/time';
import { isDrift } from '@ghatline/domain/tracking/distance';
import type { PositionTuple } from '@ghatline/domain/tracking/pings';

/**
 * Its times are the server's age subtracted from `Date.now()` on arrival, so `Date.now() - seenAtMs`
 * is right however wrong either phone's clock is.
 */
export interface RiderPosition extends Coordinate {
  participantNumber: number;
  speedKmh: number | null;
  heading: number | null;
  seenAtMs: number;
  /** Where and when the rider was last seen to move, or else was first seen. */
  lastMove: Coordinate & { seenAtMs: number };
}

/** By participant number. */
export type RidePositions = ReadonlyMap<number, RiderPosition>;

/** Positions that `tuples` does not mention keep their identity, so their markers do not render. */
export function mergePositions(
  positions: RidePositions,
  tuples: PositionTuple[],
  nowMs: number,
): RidePositions {
  const mergedPositions = new Map(positions);
  for (const [participantNumber, lat, lng, speedKmh, heading, ageSeconds] of tuples) {
    const seenAtMs = nowMs - ageSeconds * SECOND_MS;
    const previousMove = positions.get(participantNumber)?.lastMove;
    const isStopped =
      previousMove && isDrift(previousMove, { lat, lng, speedKmh, accuracyM: null });
    const lastMove = isStopped ? previousMove : { lat, lng, seenAtMs };
    const position = { participantNumber, lat, lng, speedKmh, heading, seenAtMs, lastMove };
    mergedPositions.set(participantNumber, position);
  }
  return mergedPositions;
}

export function filterPositions(
  positions: RidePositions,
  isKept: (position: RiderPosition) => boolean,
): RidePositions {
  return new Map([...positions].filter(([, position]) => isKept(position)));
}
