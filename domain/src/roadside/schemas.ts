import { z } from 'zod';

export const NATIONAL_HIGHWAY_HELPLINE = '1033';

export const roadsideIssueSchema = z.enum(
  ['puncture', 'breakdown', 'fuel', 'accident'],
  'Choose what happened',
);

export const roadsideRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  clubId: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  placeLabel: z.string(),
  issue: roadsideIssueSchema,
  status: z.enum(['open', 'assigned', 'closed']),
  createdAt: z.string(),
});

export type RoadsideIssue = z.infer<typeof roadsideIssueSchema>;
export type RoadsideRequest = z.infer<typeof roadsideRequestSchema>;
