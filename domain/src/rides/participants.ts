import { type Participant, type ParticipantStatus, type Ride, rideRoleSchema } from './schemas';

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
