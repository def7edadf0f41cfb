import type { Participant, ParticipantStatus, RideHeader, RideViewer } from './schemas';

/** The limit of a ride's waitlist, and of its approval queue. */
export const MAX_QUEUE_LENGTH = 200;

export function listUserIds(
  participants: Pick<Participant, 'userId' | 'status'>[],
  expectedStatus: ParticipantStatus,
): string[] {
  return participants.filter(({ status }) => status === expectedStatus).map(({ userId }) => userId);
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
