import { z } from 'zod';
import { emptySchema, type EndpointMap } from '../contract/endpoint';

export const healthEndpoints = {
  checkHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Succeed when the server is ready and the database answers.',
    isPublic: true,
    input: emptySchema,
    output: z.object({ status: z.literal('ok') }),
  },
} satisfies EndpointMap;
