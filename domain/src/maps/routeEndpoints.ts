import { z } from 'zod';
import { bytesSchema, type EndpointMap } from '../contract/endpoint';
import {
  MAX_GPX_BYTES,
  routePolylineSchema,
  routeSchema,
  waypointOutputSchema,
  waypointsSchema,
} from './routeSchemas';

export const routeEndpoints = {
  calculateRoute: {
    method: 'POST',
    path: '/routes',
    summary: 'Calculate a motorcycle route through the waypoints, or along the given line.',
    input: z.object({ waypoints: waypointsSchema, routePolyline: routePolylineSchema.optional() }),
    output: routeSchema,
  },
  importGpx: {
    method: 'POST',
    path: '/routes/gpx',
    summary: 'Read the line of a GPX file as a route.',
    uploadLimitBytes: MAX_GPX_BYTES,
    input: z.object({ file: bytesSchema }),
    output: routeSchema.extend({
      name: z.string().nullable(),
      waypoints: z.array(waypointOutputSchema),
    }),
  },
} satisfies EndpointMap;
