import { hasClubPermission } from '@ghatline/domain/clubs/policy';
import { normalizeDigits } from '@ghatline/domain/common/digits';
import { addMilliseconds, getElapsedMs, type Instant } from '@ghatline/domain/common/time';
import {
  findRideFieldErrors,
  MAX_RIDE_CAPACITY,
  type RideFields,
  rideFieldsSchema,
} from '@ghatline/domain/rides/inputSchemas';
import { getMeetingTime } from '@ghatline/domain/rides/schedule';
import type { Ride, RideVisibility } from '@ghatline/domain/rides/schemas';
import { pickChanges } from '../../../api/pickChanges';
import { listChosenWaypoints, type RoutePlan, suggestRideTitle } from './routePlan';
import { getDefaultStart, getRideAgainStart } from './startChoices';

/** The state of the ride form. */
export interface RideDraft {
  /** Null follows the destination. */
  title: string | null;
  routePlan: RoutePlan;
  /** Null is the moment of saving. */
  startAt: string | null;
  /** Relative to the start, so that the meeting time moves with it. */
  meetingLeadMs: number;
  clubId: string | null;
  visibility: RideVisibility;
  /** As typed. Empty means `MAX_RIDE_CAPACITY`. */
  capacity: string;
  requiresApproval: boolean;
  notes: string;
  repeatCount: number;
}

/** Messages by the dotted path of an API field, such as `waypoints.1`. */
export type RideFieldErrors = Partial<Record<string, string>>;

export function createBlankDraft(clubId: string | null, now: Instant): RideDraft {
  return {
    title: null,
    routePlan: { waypoints: [null, null], routePolyline: null },
    startAt: getDefaultStart(now),
    meetingLeadMs: 0,
    clubId,
    visibility: clubId ? 'club' : 'private',
    capacity: '',
    requiresApproval: false,
    notes: '',
    repeatCount: 1,
  };
}

export function createEditDraft(ride: Ride): RideDraft {
  return {
    title: ride.title,
    routePlan: {
      waypoints: ride.waypoints,
      routePolyline: ride.routeSource === 'gpx' ? ride.routePolyline : null,
    },
    startAt: ride.startAt,
    meetingLeadMs: getElapsedMs(getMeetingTime(ride), ride.startAt),
    clubId: ride.clubId,
    visibility: ride.visibility,
    capacity: ride.capacity < MAX_RIDE_CAPACITY ? String(ride.capacity) : '',
    requiresApproval: ride.requiresApproval,
    notes: ride.notes,
    repeatCount: 1,
  };
}

/** A rider who may not schedule for the ride's club gets a private copy. */
export function createCopyDraft(ride: Ride, now: Instant): RideDraft {
  const draft = { ...createEditDraft(ride), startAt: getRideAgainStart(ride.startAt, now) };
  const role = ride.viewer.clubRole;
  const canKeepClub =
    !ride.clubId || hasClubPermission(role && { role, status: 'active' }, 'leadRides');
  return canKeepClub ? draft : { ...draft, clubId: null, visibility: 'private' };
}

/** Choosing a club opens the ride to its members, and removing it makes the ride private again. */
export function getClubChanges(
  { visibility }: RideDraft,
  clubId: string | null,
): Partial<RideDraft> {
  if (visibility === 'public') return { clubId };
  return { clubId, visibility: clubId ? 'club' : 'private' };
}

/** An active ride's times and club cannot change, even in a draft made before it started. */
export function revertLockedFields(
  draft: RideDraft,
  { startAt, meetingLeadMs, clubId }: RideDraft,
): RideDraft {
  return { ...draft, startAt, meetingLeadMs, clubId };
}

export function getDraftTitle({ title, routePlan }: RideDraft): string {
  return title ?? suggestRideTitle(routePlan);
}

function parseCapacity(text: string): number | null {
  const digits = normalizeDigits(text).trim();
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : Number.NaN;
}

export function toRideFields(draft: RideDraft, now: Instant): Required<RideFields> {
  const { routePlan, meetingLeadMs, clubId, visibility, requiresApproval, notes } = draft;
  const startAt = draft.startAt ?? new Date(now).toISOString();
  return {
    title: getDraftTitle(draft),
    waypoints: listChosenWaypoints(routePlan),
    routePolyline: routePlan.routePolyline,
    startAt,
    meetAt:
      meetingLeadMs === 0 || draft.startAt === null
        ? null
        : addMilliseconds(startAt, -meetingLeadMs).toISOString(),
    capacity: parseCapacity(draft.capacity),
    clubId,
    visibility,
    requiresApproval,
    notes,
  };
}

export function validateRideDraft(
  draft: RideDraft,
  now: Instant,
  savedRide?: Ride,
): RideFieldErrors {
  const fields = toRideFields(draft, now);
  const errors: RideFieldErrors = findRideFieldErrors(fields, now, savedRide);
  for (const { path, message } of rideFieldsSchema.safeParse(fields).error?.issues ?? []) {
    errors[path.slice(0, 2).join('.')] ??= message;
  }
  return errors;
}

/** Only what the rider changed, so that saving does not undo another lead's edit. */
export function getChangedRideFields(
  ride: Ride,
  draft: RideDraft,
  now: Instant,
): Partial<RideFields> {
  const savedDraft = createEditDraft(ride);
  const fields = toRideFields(draft, now);
  const { meetAt, ...changes } = pickChanges(toRideFields(savedDraft, now), fields);
  // Without `meetAt`, the server moves the meeting time with the start.
  return draft.meetingLeadMs === savedDraft.meetingLeadMs
    ? changes
    : { ...changes, meetAt: fields.meetAt };
}
