import { z } from 'zod';
import { createPageSchema, pageInputSchema } from '../common/paging';
import { createTextSchema } from '../common/schemas';
import type { EndpointMap } from '../contract/endpoint';
import { dealCategorySchema, dealSchema } from './schemas';

export const dealEndpoints = {
  listDeals: {
    method: 'GET',
    path: '/deals',
    summary: 'List the unexpired deals of a city, by default the caller’s, soonest expiry first.',
    input: pageInputSchema.extend({
      city: createTextSchema(100).optional(),
      category: dealCategorySchema.or(z.literal('')).optional(),
    }),
    output: createPageSchema(dealSchema),
  },
} satisfies EndpointMap;
