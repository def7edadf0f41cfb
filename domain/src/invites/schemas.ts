import { z } from 'zod';
import { clubSchema } from '../clubs/schemas';
import { rideSummarySchema } from '../rides/schemas';

export const inviteTargetSchema = z.object({ kind: z.enum(['club', 'ride']), id: z.string() });

export type InviteTarget = z.infer<typeof inviteTargetSchema>;

export const inviteSchema = z.object({ code: z.string(), url: z.string() });

export type Invite = z.infer<typeof inviteSchema>;

export const invitePreviewSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('club'),
    code: z.string(),
    club: clubSchema,
    /** The code is that of a club ride, which the viewer sees only after joining the club. */
    isForRide: z.boolean(),
  }),
  z.object({
    kind: z.literal('ride'),
    code: z.string(),
    ride: rideSummarySchema.omit({ previewRiders: true }),
  }),
]);

export type InvitePreview = z.infer<typeof invitePreviewSchema>;
