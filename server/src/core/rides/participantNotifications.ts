import { formatCount, formatDayAndTime } from '@ghatline/domain/common/format';
import { formatRidePlan } from '@ghatline/domain/rides/format';
import { isRideImminent } from '@ghatline/domain/rides/schedule';
import type { RideHeader, RideRole } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import type { ParticipantRecord } from '../../ports/repositories/ParticipantRepository';
import { notifyAboutRide } from './notifyAboutRide';

const ROLE_DESCRIPTIONS: Record<RideRole, string> = {
  lead: 'You’re the lead. You ride first, and start and end the ride.',
  sweep: 'You’re the sweep. You ride last, and can check riders in.',
  rider: 'You’re riding with the group.',
};

/** A private ride is hidden from a rider who is no longer on it. */
function getFormerParticipantPath(ride: RideHeader): string | undefined {
  return ride.visibility === 'private' ? '/rides' : undefined;
}

/** Tells the creator and the lead about the newest request in `roster`. */
export async function notifyJoinRequest(
  transaction: Transaction,
  ride: RideHeader,
  roster: ParticipantRecord[],
): Promise<void> {
  const [newest, ...others] = roster.filter(({ status }) => status === 'pending').reverse();
  if (!newest) return;
  const leadIds = roster
    .filter(({ userId, role }) => userId === ride.creatorId || role === 'lead')
    .map(({ userId }) => userId);
  await notifyAboutRide(transaction, ride, leadIds, {
    kind: 'ride_join_requested',
    title: ride.title,
    body:
      others.length === 0
        ? `${newest.name} asked to join.`
        : `${newest.name} and ${formatCount(others.length, 'other')} asked to join.`,
    path: `/ride/${ride.id}/requests`,
    quotedUserIds: [newest.userId],
    groupKey: `rideRequests:${ride.id}`,
  });
}

export function notifyApproval(
  transaction: Transaction,
  ride: RideHeader,
  userIds: string[],
  status: 'joined' | 'waitlisted',
): Promise<void> {
  const isJoined = status === 'joined';
  return notifyAboutRide(transaction, ride, userIds, {
    kind: 'ride_join_approved',
    title: `${isJoined ? 'You’re in' : 'You’re on the waitlist'}: ${ride.title}`,
    body: isJoined ? formatRidePlan(ride) : 'The lead approved you, but the ride is full for now.',
  });
}

export function notifyDecline(
  transaction: Transaction,
  ride: RideHeader,
  userIds: string[],
  reason?: string,
): Promise<void> {
  return notifyAboutRide(transaction, ride, userIds, {
    kind: 'ride_join_declined',
    title: `Request declined: ${ride.title}`,
    body: reason || 'The lead couldn’t take you on this ride.',
    path: getFormerParticipantPath(ride),
  });
}

export function notifyPromotion(
  transaction: Transaction,
  ride: RideHeader,
  userIds: string[],
): Promise<void> {
  return notifyAboutRide(transaction, ride, userIds, {
    kind: 'ride_promoted',
    title: `You’re off the waitlist: ${ride.title}`,
    body: `A place opened up and it’s yours. ${formatRidePlan(ride)}`,
    smsKey: isRideImminent(ride, transaction.now) ? 'ridePromoted' : undefined,
  });
}

export function notifyRemoval(
  transaction: Transaction,
  ride: RideHeader,
  userId: string,
): Promise<void> {
  return notifyAboutRide(transaction, ride, [userId], {
    kind: 'ride_participant_removed',
    title: `Removed from ${ride.title}`,
    body: 'To join again, you need the lead’s approval.',
    path: getFormerParticipantPath(ride),
  });
}

export function notifyRoleChange(
  transaction: Transaction,
  ride: RideHeader,
  userId: string,
  role: RideRole,
): Promise<void> {
  return notifyAboutRide(transaction, ride, [userId], {
    kind: 'ride_role_changed',
    title: `Your role on ${ride.title}`,
    body: ROLE_DESCRIPTIONS[role],
    groupKey: `rideRole:${ride.id}`,
  });
}

export function notifyNewCreator(transaction: Transaction, ride: RideHeader): Promise<void> {
  return notifyAboutRide(transaction, ride, [ride.creatorId], {
    kind: 'ride_role_changed',
    title: `You’re in charge of ${ride.title}`,
    body: `The ride on ${formatDayAndTime(ride.startAt)} has passed to you.`,
  });
}

/** `ride` still names the previous creator. */
export function notifyTakeover(transaction: Transaction, ride: RideHeader): Promise<void> {
  return notifyAboutRide(transaction, ride, [ride.creatorId], {
    kind: 'ride_role_changed',
    title: `A club admin took over ${ride.title}`,
    body: 'You keep your place on the ride.',
  });
}
