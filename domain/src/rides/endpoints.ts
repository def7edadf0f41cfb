import { z } from 'zod';
import { decisionInputSchema, decisionResultSchema } from '../clubs/membership';
import { coordinateSchema } from '../common/geo';
import { createPageSchema, pageInputSchema } from '../common/paging';
import { idSchema, timestampSchema } from '../common/schemas';
import { type EndpointMap, fileOutputSchema } from '../contract/endpoint';
import { routeSchema } from '../maps/routeSchemas';
import {
  MAX_RIDE_CAPACITY,
  newRideSchema,
  reasonSchema,
  rideFieldsSchema,
  ridePathSchema,
  seriesScopeSchema,
} from './inputSchemas';
import {
  participantStatusSchema,
  phoneVisibilitySchema,
  rideRequestSchema,
  rideRoleSchema,
  rideSchema,
  rideSummarySchema,
} from './schemas';

const participantPathSchema = ridePathSchema.extend({ userId: idSchema });
const userIdsSchema = z.array(idSchema).max(MAX_RIDE_CAPACITY);
const statusOutputSchema = z.object({ status: participantStatusSchema });

export const rideEndpoints = {
  createRide: {
    method: 'POST',
    path: '/rides',
    summary: 'Create a ride or a weekly series, and return its first ride.',
    input: newRideSchema,
    output: rideSchema,
  },
  listRides: {
    method: 'GET',
    path: '/rides',
    summary:
      'List rides. The default scope is `discover` with `clubId`, and `mine` without. `clubs` has the upcoming rides of the caller’s clubs that the caller has not signed up for.',
    input: pageInputSchema.extend({
      scope: z.enum(['mine', 'discover', 'clubs', 'history']).optional(),
      clubId: idSchema.optional(),
      ...coordinateSchema.partial().shape,
    }),
    output: createPageSchema(rideSummarySchema),
  },
  getRide: {
    method: 'GET',
    path: '/rides/:rideId',
    summary: 'Get a ride with its participants.',
    input: ridePathSchema,
    output: rideSchema,
  },
  updateRide: {
    method: 'PATCH',
    path: '/rides/:rideId',
    summary: 'Change the given fields of a ride.',
    input: ridePathSchema.extend({ ...rideFieldsSchema.partial().shape, scope: seriesScopeSchema }),
    output: rideSchema,
  },
  getRideRoute: {
    method: 'GET',
    path: '/rides/:rideId/route',
    summary: 'Get the route with its legs and turn steps.',
    input: ridePathSchema,
    output: routeSchema,
  },
  exportRideGpx: {
    method: 'GET',
    path: '/rides/:rideId/route.gpx',
    summary: 'Download the route as GPX.',
    input: ridePathSchema,
    output: fileOutputSchema,
  },
  exportRideCalendar: {
    method: 'GET',
    path: '/rides/:rideId/calendar.ics',
    summary: 'Download the ride as a calendar entry.',
    input: ridePathSchema,
    output: fileOutputSchema,
  },
  startRide: {
    method: 'POST',
    path: '/rides/:rideId/start',
    summary: 'Start a planned ride, from 2 hours before its time.',
    input: ridePathSchema.extend({
      /** When the lead tapped Start, for a request that had to wait for a signal. */
      startedAt: timestampSchema.optional(),
    }),
    output: rideSchema,
  },
  endRide: {
    method: 'POST',
    path: '/rides/:rideId/end',
    summary: 'Complete an active ride. It does not count for `absentUserIds`.',
    input: ridePathSchema.extend({ absentUserIds: userIdsSchema.default([]) }),
    output: rideSchema,
  },
  cancelRide: {
    method: 'POST',
    path: '/rides/:rideId/cancel',
    summary: 'Cancel a planned ride.',
    input: ridePathSchema.extend({ reason: reasonSchema, scope: seriesScopeSchema }),
    output: rideSchema,
  },
  handOverRide: {
    method: 'POST',
    path: '/rides/:rideId/hand-over',
    summary: 'Make a joined participant the creator.',
    input: participantPathSchema,
    output: rideSchema,
  },
  takeOverRide: {
    method: 'POST',
    path: '/rides/:rideId/take-over',
    summary: 'Become the creator of a ride of the club that the caller administers.',
    input: ridePathSchema,
    output: rideSchema,
  },
  joinRide: {
    method: 'POST',
    path: '/rides/:rideId/join',
    summary: 'Join a ride, its waitlist or its approval queue.',
    input: ridePathSchema,
    output: statusOutputSchema,
  },
  leaveRide: {
    method: 'POST',
    path: '/rides/:rideId/leave',
    summary: 'Leave a ride or its waitlist, or withdraw a request.',
    input: ridePathSchema,
    output: statusOutputSchema,
  },
  updateParticipation: {
    method: 'PATCH',
    path: '/rides/:rideId/participation',
    summary: 'Set the caller’s bike, pillion and phone visibility for a ride.',
    input: ridePathSchema.extend({
      bikeId: idSchema.nullish(),
      hasPillion: z.boolean().optional(),
      phoneVisibility: phoneVisibilitySchema.optional(),
    }),
    output: rideSchema,
  },
  listRideRequests: {
    method: 'GET',
    path: '/rides/:rideId/requests',
    summary: 'List the pending requests, oldest first.',
    input: ridePathSchema.extend(pageInputSchema.shape),
    output: createPageSchema(rideRequestSchema),
  },
  approveParticipants: {
    method: 'POST',
    path: '/rides/:rideId/approve',
    summary: 'Approve requests. Those that exceed the capacity join the waitlist.',
    input: ridePathSchema.extend(decisionInputSchema.shape),
    output: decisionResultSchema,
  },
  declineParticipants: {
    method: 'POST',
    path: '/rides/:rideId/decline',
    summary: 'Decline requests.',
    input: ridePathSchema.extend(decisionInputSchema.shape),
    output: decisionResultSchema,
  },
  setParticipantRole: {
    method: 'PATCH',
    path: '/rides/:rideId/participants/:userId',
    summary: 'Assign a ride role. Its previous holder becomes a rider.',
    input: participantPathSchema.extend({ role: rideRoleSchema }),
    output: rideSchema,
  },
  removeParticipant: {
    method: 'DELETE',
    path: '/rides/:rideId/participants/:userId',
    summary: 'Remove a participant, who then needs approval to join again.',
    input: participantPathSchema,
    output: statusOutputSchema,
  },
  setCheckIn: {
    method: 'PUT',
    path: '/rides/:rideId/participants/:userId/check-in',
    summary: 'Check a participant in at the meeting point, or undo it.',
    input: participantPathSchema.extend({ isCheckedIn: z.boolean().default(true) }),
    output: rideSchema,
  },
} satisfies EndpointMap;
