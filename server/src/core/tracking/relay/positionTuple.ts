import { SECOND_MS } from '@ghatline/domain/common/time';
import type { PositionTuple } from '@ghatline/domain/tracking/pings';
import type { ReceivedPing } from '../../../ports/repositories/TrackingRepository';

/** Five decimals are about a metre. */
const COORDINATE_SCALE = 1e5;

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

export function toPositionTuple(
  participantNumber: number,
  { lat, lng, speedKmh, heading, receivedAtMs }: ReceivedPing,
  now: Date,
): PositionTuple {
  return [
    participantNumber,
    roundCoordinate(lat),
    roundCoordinate(lng),
    speedKmh === null ? null : Math.round(speedKmh),
    heading === null ? null : Math.round(heading) % 360,
    Math.max(0, Math.floor((now.getTime() - receivedAtMs) / SECOND_MS)),
  ];
}
