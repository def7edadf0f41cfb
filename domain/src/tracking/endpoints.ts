import { z } from 'zod';
import { emptySchema, type EndpointMap } from '../contract/endpoint';
import { pushFilterSchema, pushSchema } from '../notifications/pushes';
import { ridePathSchema } from '../rides/inputSchemas';
import { rideCompletionSchema } from './completion';
import { pingSchema } from './pings';
import { riderStatsSchema } from './stats';
import { trackingStatusSchema } from './status';

const MAX_DISTANCE_KM = 100_000;

export const trackingEndpoints = {
  getTrackingStatus: {
    method: 'GET',
    path: '/rides/:rideId/tracking',
    summary: 'Get the state of a joined ride, and the caller’s sharing and distance in it.',
    input: ridePathSchema,
    output: trackingStatusSchema,
  },
  beginTracking: {
    method: 'POST',
    path: '/rides/:rideId/tracking',
    summary: 'Begin or resume riding. Sharing begins too, unless the rider has turned it off.',
    input: ridePathSchema,
    output: trackingStatusSchema,
  },
  finishTracking: {
    method: 'DELETE',
    path: '/rides/:rideId/tracking',
    summary: 'Finish the caller’s own ride. Sharing stops, and the ride still counts for them.',
    input: ridePathSchema,
    output: trackingStatusSchema,
  },
  setSharing: {
    method: 'PUT',
    path: '/rides/:rideId/sharing',
    summary: 'Turn location sharing on or off. Turning it off erases the last ping.',
    input: ridePathSchema.extend({ sharing: z.boolean() }),
    output: trackingStatusSchema,
  },
  sendPing: {
    method: 'POST',
    path: '/rides/:rideId/pings',
    summary: 'Send one ping without a socket, and receive the pushes that the phone has missed.',
    input: pingSchema.extend(pushFilterSchema.shape),
    output: z.object({ pushes: z.array(pushSchema) }),
  },
  reportDistance: {
    method: 'PUT',
    path: '/rides/:rideId/distance',
    summary: 'Report the phone’s own total, also after the end. The larger figure stands.',
    input: ridePathSchema.extend({ distanceKm: z.number().min(0).max(MAX_DISTANCE_KM) }),
    output: trackingStatusSchema,
  },
  getRideCompletion: {
    method: 'GET',
    path: '/rides/:rideId/completion',
    summary: 'Get the figures of a completed ride, and what it earned the caller and the club.',
    input: ridePathSchema,
    output: rideCompletionSchema,
  },
  getStats: {
    method: 'GET',
    path: '/me/stats',
    summary: 'Get the caller’s totals, distance by month and achievements.',
    input: emptySchema,
    output: riderStatsSchema,
  },
} satisfies EndpointMap;
