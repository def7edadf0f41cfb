import {
  type Participant,
  type ParticipantStatus,
  type Ride,
  type RideHeader,
  rideRoleSchema,
  type RideViewer,
} from './schemas';

/** The limit of a ride's waitlist, and of its approval queue. */
export const MAX_QUEUE_LENGTH = 200;

export function listUserIds(
  participants: Pick<Participant, 'userId' | 'status'>[],
  expectedStatus: ParticipantStatus,
): string[] {
  return participants.filter(({ status }) => status === expectedStatus).map(({ userId }) => userId);
}

/** The lead, then the sweep, then the other joined riders in order of arrival. */
export function listJoined({ participants }: Pick<Ride, 'participants'>): Participant[] {
  return rideRoleSchema.options.flatMap((role) =>
    participants.filter((entry) => entry.status === 'joined' && entry.role === role),
  );
}

export function findOwnEntry({ participants, viewer }: Ride): Participant | undefined {
  return participants.find(({ userId }) => userId === viewer.userId);
}

/**
 * Chooses who takes charge when the creator goes. Club members come before outsiders; then the
 * lead, the club's admins and leads, the sweep, and whoever is first in `participants`.
 */
export function findSuccessor(
  { creatorId }: Pick<RideHeader, 'creatorId'>,
  participants: RideViewer[],
): RideViewer | undefined {
  const others = participants.filter(
    ({ userId, status }) => status === 'joined' && userId !== creatorId,
  );
  const members = others.filter(({ clubRole }) => clubRole !== null);
  const candidates = members.length > 0 ? members : others;
  return (
    candidates.find(({ role }) => role === 'lead') ??
    candidates.find(({ clubRole }) => clubRole === 'admin' || clubRole === 'lead') ??
    candidates.find(({ role }) => role === 'sweep') ??
    candidates[0]
  );
}
