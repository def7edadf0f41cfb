import { ApiError } from '@ghatline/domain/contract/errors';
import { listUserIds, MAX_QUEUE_LENGTH } from '@ghatline/domain/rides/participants';
import { findJoinRefusal, getJoinStatus } from '@ghatline/domain/rides/policy';
import { createRosterEntry } from '@ghatline/domain/rides/roster';
import type { ParticipantStatus } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import { awaitInOrder } from '../common/awaitInOrder';
import type { UseCase } from '../common/UseCase';
import { notifyAboutRides } from './notifyAboutRides';
import { buildJoinRequestNotification } from './participantNotifications';
import { assertRideVisible, getVisibleRide } from './rideAccess';
import { publishParticipantChange } from './rideEvents';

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
  const { needsApproval } = ride.viewer;
  const record = { ...createRosterEntry(userId, status), rideId, needsApproval };
  await participants.upsertParticipants([record], now);
  publishParticipantChange(transaction, { rideId, userId });
  if (status === 'joined') return { status };

  const [queuedRide, entries, rider] = await awaitInOrder(
    getVisibleRide(transaction, rideId, userId),
    participants.listParticipants(rideId),
    transaction.users.getUser(userId),
  );
  if (listUserIds(entries, status).length > MAX_QUEUE_LENGTH) {
    throw new ApiError('WAITLIST_FULL', `ride ${rideId} has ${MAX_QUEUE_LENGTH} ${status} riders`);
  }
  if (status === 'pending') {
    await notifyAboutRides(
      transaction,
      buildJoinRequestNotification({ ride: queuedRide, entries }, rider),
    );
  }
  return { status };
}

export const joinRide: UseCase<'joinRide'> = ({ database }, { rideId }, { userId }) =>
  database.runInTransaction((transaction) =>
    addParticipant(transaction, { rideId, userId, hasCode: false }),
  );
