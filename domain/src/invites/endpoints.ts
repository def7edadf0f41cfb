import { z } from 'zod';
import { joinInputSchema, membershipStatusSchema } from '../clubs/membership';
import { createTextSchema, idSchema } from '../common/schemas';
import { type EndpointMap, fileOutputSchema } from '../contract/endpoint';
import { participantStatusSchema } from '../rides/schemas';
import { MAX_INVITE_TEXT_LENGTH } from './inviteCode';
import { invitePreviewSchema, inviteSchema, inviteTargetSchema } from './schemas';

const rotateSchema = z.boolean().default(false);
const codePathSchema = z.object({ code: createTextSchema(MAX_INVITE_TEXT_LENGTH) });

export const inviteEndpoints = {
  getClubInvite: {
    method: 'POST',
    path: '/clubs/:clubId/invite',
    summary: 'Get a club’s invitation. With `rotate`, an admin replaces it.',
    input: z.object({ clubId: idSchema, rotate: rotateSchema }),
    output: inviteSchema,
  },
  getRideInvite: {
    method: 'POST',
    path: '/rides/:rideId/invite',
    summary: 'Get a ride’s invitation. With `rotate`, a rider in charge of it replaces it.',
    input: z.object({ rideId: idSchema, rotate: rotateSchema }),
    output: inviteSchema,
  },
  previewInvite: {
    method: 'GET',
    path: '/invites/:code',
    summary: 'Get what a code, or a message that holds one, leads to. Wrong codes are limited.',
    input: codePathSchema,
    output: invitePreviewSchema,
  },
  acceptInvite: {
    method: 'POST',
    path: '/invites/:code/accept',
    summary: 'Join the club or ride of a code. It never skips approval.',
    input: codePathSchema.extend(joinInputSchema.shape),
    output: inviteTargetSchema.extend({
      status: membershipStatusSchema.or(participantStatusSchema),
    }),
  },
  getInvitePage: {
    method: 'GET',
    path: '/i/:code',
    summary: 'Get an invitation’s landing page, with Open Graph tags for chat apps.',
    isPublic: true,
    input: codePathSchema,
    output: fileOutputSchema,
  },
  getInviteImage: {
    method: 'GET',
    path: '/i/:code/preview.png',
    summary: 'Get the picture that chat apps show with an invitation’s link.',
    isPublic: true,
    input: codePathSchema,
    output: fileOutputSchema,
  },
} satisfies EndpointMap;
