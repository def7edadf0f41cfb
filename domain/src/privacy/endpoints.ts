import { z } from 'zod';
import { emptySchema, type EndpointMap } from '../contract/endpoint';

export const privacyEndpoints = {
  requestDeletion: {
    method: 'POST',
    path: '/me/deletion-request',
    summary: 'Close the account at once, and schedule the purge of its remaining data.',
    input: emptySchema,
    output: z.object({ deletionRequestedAt: z.string() }),
  },
} satisfies EndpointMap;
