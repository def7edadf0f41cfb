import { z } from 'zod';
import { coordinateSchema } from '../common/geo';
import { createPageSchema, pageInputSchema } from '../common/paging';
import { createRequiredTextSchema } from '../common/schemas';
import type { EndpointMap } from '../contract/endpoint';
import { MAX_PLACE_QUERY_LENGTH, placeSchema } from './placeSchemas';

const placeScopeSchema = coordinateSchema
  .partial()
  .extend({ citiesOnly: z.boolean().default(false) });

export const placeEndpoints = {
  searchPlaces: {
    method: 'GET',
    path: '/places',
    summary:
      'Search places by name, or read a pasted "lat, lng". The best matches form the only page; ' +
      'places near lat and lng rank higher.',
    input: placeScopeSchema.extend({
      q: createRequiredTextSchema(MAX_PLACE_QUERY_LENGTH, 'Enter a place name'),
      limit: pageInputSchema.shape.limit,
    }),
    output: createPageSchema(placeSchema),
  },
  suggestPlaces: {
    method: 'GET',
    path: '/places/suggestions',
    summary: 'List the ride destinations around lat and lng or, with citiesOnly, large cities.',
    input: placeScopeSchema,
    output: createPageSchema(placeSchema),
  },
  reverseGeocode: {
    method: 'GET',
    path: '/places/reverse',
    summary: 'Label a point by the places around it. The only item keeps the given lat and lng.',
    input: coordinateSchema,
    output: createPageSchema(placeSchema),
  },
} satisfies EndpointMap;
