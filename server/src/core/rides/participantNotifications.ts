import { formatDayAndTime } from '@ghatline/domain/common/format';
import type { User } from '@ghatline/domain/profile/schemas';
import { formatRidePlan } from '@ghatline/domain/rides/format';
import { listUserIds } from '@ghatline/domain/rides/participants';
import { findLeadId, type Roster } from '@ghatline/domain/rides/roster';
import { isRideImminent } from '@ghatline/domain/rides/schedule';
import type { RideHeader, RideRole } from '@ghatline/domain/rides/schemas';
import { formatJoinRequestTitle } from '../notifications/formatJoinRequestTitle';
import type { RideNotification } from './notifyAboutRides';

const ROLE_DESCRIPTIONS: Record<RideRole, string> = {
  lead: 'You’re the lead. You ride first, and start and end the ride.',
  sweep: 'You’re the sweep. You ride last, and can check riders in.',
  rider: 'You’re riding with the group.',
};

/** A private ride is hidden from a rider who is no longer on it. */
function getFormerParticipantPath(ride: RideHeader): string | undefined {
  return ride.visibility === 'private' ? '/rides' : undefined;
}

export function getRideRequestGroupKey({ id }: RideHeader): string {
  return `rideRequests:${id}`;
}

/** For the creator and the lead. `roster` includes the request. */
export function buildJoinRequestNotification(
  roster: Roster,
  rider: Pick<User, 'id' | 'name'>,
): RideNotification {
  const { ride, entries } = roster;
  return {
    ride,
    userIds: [ride.creatorId, findLeadId(roster) ?? ride.creatorId],
    kind: 'ride_join_requested',
    title: formatJoinRequestTitle(rider.name, listUserIds(entries, 'pending').length),
    body: ride.title,
    path: `/ride/${ride.id}/requests`,
    quotedUserIds: [rider.id],
    groupKey: getRideRequestGroupKey(ride),
  };
}

export function buildApprovalNotification(
  ride: RideHeader,
  userIds: string[],
  status: 'joined' | 'waitlisted',
): RideNotification {
  const isJoined = status === 'joined';
  return {
    ride,
    userIds,
    kind: 'ride_join_approved',
    title: `${isJoined ? 'You’re in' : 'You’re on the waitlist'}: ${ride.title}`,
    body: isJoined ? formatRidePlan(ride) : 'The lead approved you, but the ride is full for now.',
  };
}

export function buildDeclineNotification(
  ride: RideHeader,
  userIds: string[],
  reason?: string,
): RideNotification {
  return {
    ride,
    userIds,
    kind: 'ride_join_declined',
    title: `Request declined: ${ride.title}`,
    body: reason || 'The lead couldn’t take you on this ride.',
    path: getFormerParticipantPath(ride),
  };
}

export function buildPromotionNotification(
  ride: RideHeader,
  userIds: string[],
  now: Date,
): RideNotification {
  return {
    ride,
    userIds,
    kind: 'ride_promoted',
    title: `You’re off the waitlist: ${ride.title}`,
    body: `A place opened up and it’s yours. ${formatRidePlan(ride)}`,
    smsKey: isRideImminent(ride, now) ? 'ridePromoted' : undefined,
  };
}

export function buildRemovalNotification(ride: RideHeader, userId: string): RideNotification {
  return {
    ride,
    userIds: [userId],
    kind: 'ride_participant_removed',
    title: `Removed from ${ride.title}`,
    body: 'To join again, you need the lead’s approval.',
    path: getFormerParticipantPath(ride),
  };
}

export function buildRoleNotification(
  ride: RideHeader,
  userId: string,
  role: RideRole,
): RideNotification {
  return {
    ride,
    userIds: [userId],
    kind: 'ride_role_changed',
    title: `Your role on ${ride.title}`,
    body: ROLE_DESCRIPTIONS[role],
    groupKey: `rideRole:${ride.id}`,
  };
}

export function buildNewCreatorNotification(ride: RideHeader): RideNotification {
  return {
    ride,
    userIds: [ride.creatorId],
    kind: 'ride_role_changed',
    title: `You’re in charge of ${ride.title}`,
    body: `The ride on ${formatDayAndTime(ride.startAt)} has passed to you.`,
  };
}

/** `ride` still names the previous creator. */
export function buildTakeoverNotification(ride: RideHeader): RideNotification {
  return {
    ride,
    userIds: [ride.creatorId],
    kind: 'ride_role_changed',
    title: `A club admin took over ${ride.title}`,
    body: 'You keep your place on the ride.',
  };
}
