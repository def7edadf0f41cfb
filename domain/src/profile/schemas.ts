import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../common/geo';
import { createRequiredTextSchema } from '../common/schemas';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const profileVisibilitySchema = z.enum(['public', 'clubs', 'private']);

export const cityNameSchema = createRequiredTextSchema(80, 'Choose a city');

export const profileInputSchema = z.object({
  name: createRequiredTextSchema(60, 'Enter your name'),
  city: cityNameSchema,
  /** The city's centre, which tells apart cities of the same name. Never a GPS position. */
  cityLat: latitudeSchema.optional(),
  cityLng: longitudeSchema.optional(),
  visibility: profileVisibilitySchema,
  locationSharing: z.boolean(),
});

/** The signed-in rider's own account. */
export const userSchema = z.object({
  id: z.string(),
  phone: z.string(),
  /** Empty, like `city`, until profile setup is finished. */
  name: z.string(),
  city: z.string(),
  cityLat: z.number().nullable(),
  cityLng: z.number().nullable(),
  photoUrl: z.string().nullable(),
  visibility: profileVisibilitySchema,
  locationSharing: z.boolean(),
  createdAt: z.string(),
});

export type User = z.infer<typeof userSchema>;

/** What a list needs to show another rider. */
export const riderSummarySchema = z.object({
  userId: z.string(),
  name: z.string(),
  photoUrl: z.string().nullable(),
});

export type RiderSummary = z.infer<typeof riderSummarySchema>;

export const achievementCodeSchema = z.enum([
  'first_ride',
  'km_100',
  'km_1000',
  'rides_10',
  'club_founder',
]);

export type AchievementCode = z.infer<typeof achievementCodeSchema>;

export function isProfileComplete(user: User): boolean {
  return user.name !== '' && user.city !== '';
}
