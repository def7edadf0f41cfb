import { z } from 'zod';
import { coordinateSchema } from '../common/geo';
import { createPageSchema, pageInputSchema } from '../common/paging';
import { createRequiredTextSchema } from '../common/schemas';
import type { EndpointMap } from '../contract/endpoint';
import { MAX_PLACE_QUERY_LENGTH, placeSchema } from './placeSchemas';

export const placeEndpoints = {
  searchPlaces: {
    method: 'GET',
    path: '/places',
    summary:
      'Search places by name, or read a pasted "lat, lng". The best matches form the only page; ' +
      'places near lat and lng rank higher.',
    input: z.object({
      q: createRequiredTextSchema(MAX_PLACE_QUERY_LENGTH, 'Enter a place name'),
      ...coordinateSchema.partial().shape,
      citiesOnly: z.boolean().default(false),
      limit: pageInputSchema.shape.limit,
    }),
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
