import { z } from 'zod';
import { riderStatsSchema } from '../tracking/stats';
import { bikeSchema } from './bikes';
import { achievementCodeSchema, userSchema } from './schemas';

const riderIdentitySchema = userSchema.pick({ id: true, name: true, city: true, photoUrl: true });

/** What a rider who passes `canViewProfile` sees of another. */
export const riderProfileSchema = riderIdentitySchema.extend({
  sharedClubNames: z.array(z.string()),
  /** Without photos, since one can show the number plate. */
  bikes: z.array(bikeSchema.pick({ id: true, make: true, model: true, year: true })),
  stats: riderStatsSchema.pick({ totalKm: true, completedRideCount: true, longestRideKm: true }),
  /** Without dates, which could be those of private rides. */
  achievementCodes: z.array(achievementCodeSchema),
});

export const nearbyRiderSchema = riderIdentitySchema.extend({
  /** The make and model of the first bike in the garage. */
  bikeName: z.string().nullable(),
  /** To the centre of the rider's city. Null if that or the search's origin is unknown. */
  distanceKm: z.number().nullable(),
});

export type RiderProfile = z.infer<typeof riderProfileSchema>;
export type NearbyRider = z.infer<typeof nearbyRiderSchema>;
