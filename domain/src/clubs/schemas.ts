import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../common/geo';
import { createRequiredTextSchema, createTextSchema } from '../common/schemas';
import { cityNameSchema } from '../profile/schemas';
import { MAX_JOIN_QUESTIONS, membershipSchema, ownMembershipSchema } from './membership';

const clubPrivacySchema = z.enum(['open', 'approval'], 'Choose who can join');

export type ClubPrivacy = z.infer<typeof clubPrivacySchema>;

export const clubInputSchema = z.object({
  name: createRequiredTextSchema(60, 'Enter the club’s name'),
  city: cityNameSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  description: createTextSchema(500),
  privacy: clubPrivacySchema,
  rules: createTextSchema(1000),
  joinQuestions: z
    .array(createRequiredTextSchema(100, 'Write the question or remove it'))
    .max(MAX_JOIN_QUESTIONS, `Ask at most ${MAX_JOIN_QUESTIONS} questions`),
});

export type ClubInput = z.infer<typeof clubInputSchema>;

export const announcementTextSchema = createRequiredTextSchema(1000, 'Write the announcement');

export const announcementSchema = z.object({
  id: z.string(),
  text: z.string(),
  pinned: z.boolean(),
  authorId: z.string(),
  authorName: z.string(),
  authorPhotoUrl: z.string().nullable(),
  createdAt: z.string(),
});

export type Announcement = z.infer<typeof announcementSchema>;

const clubIdentitySchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  privacy: clubPrivacySchema,
  emblemUrl: z.string().nullable(),
  memberCount: z.number(),
  roadsideEligible: z.boolean(),
  /** The number of waiting requests. It is 0 unless the caller is an admin. */
  pendingCount: z.number(),
});

export const clubSummarySchema = clubIdentitySchema.extend({
  membership: membershipSchema.nullable(),
  /** Null in the caller's own clubs, and when neither a position nor the caller's city is known. */
  distanceKm: z.number().nullable(),
});

export type ClubSummary = z.infer<typeof clubSummarySchema>;

export const clubSchema = clubIdentitySchema.extend({
  description: z.string(),
  rules: z.string(),
  joinQuestions: z.array(z.string()),
  completedRideCount: z.number(),
  totalKm: z.number(),
  createdBy: z.string(),
  createdAt: z.string(),
  membership: ownMembershipSchema.nullable(),
  /** Always null for an outsider. */
  pinnedAnnouncement: announcementSchema.nullable(),
});

export type Club = z.infer<typeof clubSchema>;
