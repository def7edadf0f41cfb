import { z } from 'zod';
import { rideStateSchema } from '../rides/schemas';

/** What a phone needs to decide whether it tracks a ride, and whether it sends pings. */
export const trackingStatusSchema = z.object({
  state: rideStateSchema,
  startedAt: z.string().nullable(),
  endedAt: z.string().nullable(),
  sharing: z.boolean(),
  hasFinished: z.boolean(),
  distanceKm: z.number(),
});

export type TrackingStatus = z.infer<typeof trackingStatusSchema>;
