import { ApiError } from '@ghatline/domain/contract/errors';
import { listUserIds, MAX_QUEUE_LENGTH } from '@ghatline/domain/rides/participants';
import { findJoinRefusal, getJoinStatus } from '@ghatline/domain/rides/policy';
import type { ParticipantStatus } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import { awaitInOrder } from '../common/awaitInOrder';
import type { UseCase } from '../common/UseCase';
import { notifyJoinRequest } from './participantNotifications';
import { assertRideVisible, getVisibleRide } from './rideAccess';
import { publishParticipantChanges } from './rideEvents';

interface JoinRequest {
  rideId: string;
  userId: string;
  /** Whether the rider presented the ride's invite code. */
  hasCode: boolean;
}

export async function addParticipant(
  transaction: Transaction,
  { rideId, userId, hasCode }: JoinRequest,
): Promise<{ status: ParticipantStatus }> {
  const { rides, participants, now } = transaction;
  const [isLocked, ride] = await awaitInOrder(
    rides.lockUserAndRide(userId, rideId),
    rides.findRideAdmission(rideId, userId),
  );
  assertRideVisible(ride, rideId, hasCode);
  if (!isLocked) throw new ApiError('UNAUTHENTICATED', `user ${userId} is deleted`);
  const errorCode = findJoinRefusal(ride, hasCode);
  if (errorCode) throw new ApiError(errorCode, `caller cannot join ${ride.state} ride ${rideId}`);
  if (ride.viewer.status && ride.viewer.status !== 'left') return { status: ride.viewer.status };

  const status = getJoinStatus(ride);
  transaction.awaitAtCommit(
    participants.upsertParticipant(rideId, { userId, status, role: 'rider' }, now),
  );
  publishParticipantChanges(transaction, rideId, [userId]);
  if (status === 'joined') return { status };

  const roster = await participants.listParticipants(rideId);
  if (listUserIds(roster, status).length > MAX_QUEUE_LENGTH) {
    throw new ApiError('WAITLIST_FULL', `ride ${rideId} has ${MAX_QUEUE_LENGTH} ${status} riders`);
  }
  if (status === 'pending') {
    await notifyJoinRequest(transaction, await getVisibleRide(transaction, rideId, userId), roster);
  }
  return { status };
}

export const joinRide: UseCase<'joinRide'> = ({ database }, { rideId }, { userId }) =>
  database.runInTransaction((transaction) =>
    addParticipant(transaction, { rideId, userId, hasCode: false }),
  );
