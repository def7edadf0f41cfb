import { z } from 'zod';
import { coordinateSchema } from '../common/geo';
import { createPageSchema, pageInputSchema } from '../common/paging';
import { idSchema } from '../common/schemas';
import type { EndpointMap } from '../contract/endpoint';
import { roadsideIssueSchema, roadsideRequestSchema } from './schemas';

export const roadsideEndpoints = {
  listRoadsideRequests: {
    method: 'GET',
    path: '/clubs/:clubId/roadside-requests',
    summary: 'List the rider’s own requests, newest first, with the club’s helpline.',
    input: pageInputSchema.extend({ clubId: idSchema }),
    output: createPageSchema(roadsideRequestSchema).extend({ helpline: z.string() }),
  },
  createRoadsideRequest: {
    method: 'POST',
    path: '/clubs/:clubId/roadside-requests',
    summary: 'Request roadside assistance. A retry with the same `id` returns the request.',
    input: coordinateSchema.extend({
      clubId: idSchema,
      id: idSchema.optional(),
      issue: roadsideIssueSchema,
    }),
    output: roadsideRequestSchema,
  },
} satisfies EndpointMap;
