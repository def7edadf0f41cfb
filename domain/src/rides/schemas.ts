import { z } from 'zod';
import { clubRoleSchema } from '../clubs/membership';
import { routeLegSchema, routeSchema, waypointOutputSchema } from '../maps/routeSchemas';
import { riderSummarySchema } from '../profile/schemas';

export const rideVisibilitySchema = z.enum(['private', 'club', 'public'], 'Choose who can join');
export const rideStateSchema = z.enum(['planned', 'active', 'completed', 'cancelled']);
export const rideRoleSchema = z.enum(['lead', 'sweep', 'rider']);
export const participantStatusSchema = z.enum(['joined', 'waitlisted', 'pending', 'left']);
/** `leads` means the lead and the sweep. `all` counts as `leads` for any other participant. */
export const phoneVisibilitySchema = z.enum(['none', 'leads', 'all']);

/** The caller's relation to a ride and to its club. */
const rideViewerSchema = z.object({
  userId: z.string(),
  status: participantStatusSchema.nullable(),
  role: rideRoleSchema,
  needsApproval: z.boolean(),
  /** Null, like `clubJoinedAt`, unless the caller is an active member of the ride's club. */
  clubRole: clubRoleSchema.nullable(),
  clubJoinedAt: z.string().nullable(),
  isBanned: z.boolean(),
});

/** A ride in a list. */
export const rideSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  clubId: z.string().nullable(),
  clubName: z.string().nullable(),
  creatorId: z.string(),
  seriesId: z.string().nullable(),
  visibility: rideVisibilitySchema,
  state: rideStateSchema,
  startAt: z.string(),
  meetAt: z.string().nullable(),
  startedAt: z.string().nullable(),
  /** The label of the first waypoint. */
  meetingPoint: z.string(),
  plannedKm: z.number(),
  isApproximate: z.boolean(),
  actualKm: z.number().nullable(),
  capacity: z.number(),
  joinedCount: z.number(),
  requiresApproval: z.boolean(),
  thumbnailUrl: z.string(),
  /** The first few joined riders. Empty unless the caller may see who is going. */
  previewRiders: z.array(riderSummarySchema),
  viewer: rideViewerSchema,
});

const participantSchema = riderSummarySchema.extend({
  participantNumber: z.number(),
  role: rideRoleSchema,
  status: participantStatusSchema,
  sharing: z.boolean(),
  distanceKm: z.number(),
  /** Make and model. */
  bikeName: z.string().nullable(),
  hasPillion: z.boolean(),
  isCheckedIn: z.boolean(),
  hasPinged: z.boolean(),
  /** The rider has stopped tracking before the end. The ride still counts for them. */
  hasFinished: z.boolean(),
  isAbsent: z.boolean(),
  /** Null unless the participant shows it to the caller. */
  phone: z.string().nullable(),
});

export const rideSchema = rideSummarySchema.omit({ previewRiders: true }).extend({
  notes: z.string(),
  waypoints: z.array(waypointOutputSchema),
  routePolyline: z.string(),
  routeSource: routeSchema.shape.source,
  /** The ranges of all legs, so that a ride can be drawn without its turn steps. */
  offRoadRanges: routeLegSchema.shape.offRoadRanges,
  durationMinutes: z.number(),
  endedAt: z.string().nullable(),
  cancelReason: z.string().nullable(),
  /** Null unless the caller has joined, or has left with a share. */
  expenseTotalMinor: z.number().nullable(),
  waitlistCount: z.number(),
  /** Those whom the caller may see, in order of arrival. Riders who left are omitted. */
  participants: z.array(participantSchema),
  viewer: rideViewerSchema.extend({
    /** 1 for the rider who is promoted next. */
    waitlistPosition: z.number().nullable(),
    bikeId: z.string().nullable(),
    phoneVisibility: phoneVisibilitySchema,
  }),
});

export const rideRequestSchema = riderSummarySchema.extend({
  city: z.string(),
  /** Make and model of each bike in the rider's garage. */
  bikes: z.array(z.string()),
  requestedAt: z.string(),
});

export type RideVisibility = z.infer<typeof rideVisibilitySchema>;
export type RideState = z.infer<typeof rideStateSchema>;
export type RideRole = z.infer<typeof rideRoleSchema>;
export type ParticipantStatus = z.infer<typeof participantStatusSchema>;
export type PhoneVisibility = z.infer<typeof phoneVisibilitySchema>;
export type RideSummary = z.infer<typeof rideSummarySchema>;
export type Participant = z.infer<typeof participantSchema>;
export type Ride = z.infer<typeof rideSchema>;
export type RideRequest = z.infer<typeof rideRequestSchema>;

/** The fields that a list item and a ride's detail have in common. */
export type RideHeader = Omit<RideSummary, 'previewRiders'>;
