import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../common/schemas';
import { getElapsedMs, type Instant, MINUTE_MS } from '../common/time';
import { routePolylineSchema, waypointsSchema } from '../maps/routeSchemas';
import { rideVisibilitySchema } from './schemas';

export const MAX_RIDE_CAPACITY = 100;
export const MAX_REPEAT_COUNT = 12;
export const MAX_RIDE_TITLE_LENGTH = 100;
const MAX_RIDE_NOTES_LENGTH = 2000;
const MAX_REASON_LENGTH = 300;

const PAST_START_TOLERANCE_MS = 15 * MINUTE_MS;

function createCountSchema(maxCount: number): z.ZodInt {
  const message = `Enter a number from 1 to ${maxCount}`;
  return z.int(message).min(1, message).max(maxCount, message);
}

export const ridePathSchema = z.object({ rideId: idSchema });

/** The fields that the form edits. None has a default, so that an edit can omit any of them. */
export const rideFieldsSchema = z.object({
  title: createRequiredTextSchema(MAX_RIDE_TITLE_LENGTH, 'Give the ride a title'),
  startAt: timestampSchema,
  waypoints: waypointsSchema,
  visibility: rideVisibilitySchema,
  clubId: idSchema.nullish(),
  /** Null means `MAX_RIDE_CAPACITY`. */
  capacity: createCountSchema(MAX_RIDE_CAPACITY).nullish(),
  requiresApproval: z.boolean().optional(),
  /** An edit that sends only `startAt` moves the meeting time with it. */
  meetAt: timestampSchema.nullish(),
  notes: createTextSchema(MAX_RIDE_NOTES_LENGTH).optional(),
  /** The line of a GPX file. Null in an edit returns to the calculated route. */
  routePolyline: routePolylineSchema.nullish(),
});

export const newRideSchema = rideFieldsSchema.extend({
  id: idSchema.optional(),
  /** The number of rides to create, one week apart. */
  repeatCount: createCountSchema(MAX_REPEAT_COUNT).default(1),
});

/** `following` also covers the later planned rides of the series. */
export const seriesScopeSchema = z.enum(['this', 'following']).default('this');

export const reasonSchema = createTextSchema(MAX_REASON_LENGTH).default('');

export type RideFields = z.output<typeof rideFieldsSchema>;
export type SeriesScope = z.output<typeof seriesScopeSchema>;

type CheckedFields = Pick<RideFields, 'startAt' | 'meetAt' | 'visibility' | 'clubId'>;

/**
 * The rules that span several fields or depend on the time, as a message for each invalid field.
 * In an edit, a field that still has its value from `savedFields` is not judged again.
 */
export function findRideFieldErrors(
  { startAt, meetAt, visibility, clubId }: CheckedFields,
  now: Instant,
  savedFields?: Pick<RideFields, 'startAt'>,
): Partial<Record<keyof CheckedFields, string>> {
  const isStartPast =
    startAt !== savedFields?.startAt && getElapsedMs(startAt, now) > PAST_START_TOLERANCE_MS;
  const isMeetingLate = getElapsedMs(startAt, meetAt ?? startAt) > 0;
  return {
    ...(isStartPast && { startAt: 'That time has passed. Choose a later one.' }),
    ...(isMeetingLate && { meetAt: 'Meet before the ride starts' }),
    ...(visibility === 'club' && !clubId && { clubId: 'Choose a club for a club ride' }),
  };
}
