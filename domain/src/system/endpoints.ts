import { z } from 'zod';
import { emptySchema, type EndpointMap, fileOutputSchema } from '../contract/endpoint';

export const systemEndpoints = {
  checkHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Succeed when the server is ready and the database answers.',
    isPublic: true,
    input: emptySchema,
    output: z.object({ status: z.literal('ok') }),
  },
  getOpenApiDocument: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'Describe every endpoint in OpenAPI 3.1.',
    isPublic: true,
    input: emptySchema,
    output: fileOutputSchema,
  },
} satisfies EndpointMap;
