import { z } from 'zod';
import { type Coordinate, coordinateSchema } from '../common/geo';
import { idSchema, timestampSchema } from '../common/schemas';

const MAX_REPORTED_SPEED_KMH = 2000;
const MAX_REPORTED_ACCURACY_M = 20_000_000;

/** A position as a phone measured it. */
export interface Fix extends Coordinate {
  speedKmh: number | null;
  /** Degrees clockwise from north. */
  heading: number | null;
  accuracyM: number | null;
  /** When the phone took the fix, by its own clock. */
  timestampMs: number;
}

/** A position on the wire. `ageSeconds` is measured by the server's clock. */
export type PositionTuple = [
  participantNumber: number,
  lat: number,
  lng: number,
  speedKmh: number | null,
  heading: number | null,
  ageSeconds: number,
];

/** Phones report an unknown speed, heading or accuracy as a negative number, and browsers as NaN. */
export function normalizeReading(value: number | null | undefined): number | null {
  return typeof value === 'number' && value >= 0 ? value : null;
}

/** A receiver without a fix reports 0, 0. */
export function isPlaceholderCoordinate({ lat, lng }: Coordinate): boolean {
  return lat === 0 && lng === 0;
}

function createReadingSchema(limit: number): z.ZodType<number | null, number | null> {
  return z.number().max(limit).nullable().overwrite(normalizeReading);
}

export const pingSchema = coordinateSchema.extend({
  rideId: idSchema,
  speedKmh: createReadingSchema(MAX_REPORTED_SPEED_KMH).default(null),
  heading: createReadingSchema(360).default(null),
  accuracyM: createReadingSchema(MAX_REPORTED_ACCURACY_M).default(null),
  /** By the phone's clock, so only the difference between two pings is used. */
  ts: timestampSchema,
});

export type Ping = z.infer<typeof pingSchema>;
