import { ApiError } from '@ghatline/domain/contract/errors';
import { isSignedUp } from '@ghatline/domain/rides/policy';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import type { UseCase } from '../common/UseCase';
import { stopSharing } from '../tracking/consent';
import { notifyRemoval } from './participantNotifications';
import { assertRideState, assertRideVisible, lockManagedRide } from './rideAccess';
import { publishParticipantChanges } from './rideEvents';
import { ensureLead } from './rideRoles';
import { promoteFromWaitlist } from './waitlist';

/** Takes a rider who is not the creator off a locked ride, and passes on their slot and role. */
export async function releaseParticipant(
  transaction: Transaction,
  ride: RideHeader,
  userId: string,
  { isRemoval }: { isRemoval: boolean },
): Promise<void> {
  await stopSharing(transaction, ride.id, userId);
  await transaction.participants.updateParticipants(ride.id, [userId], {
    status: 'left',
    role: 'rider',
    isCheckedIn: false,
    phoneVisibility: 'none',
    ...(isRemoval && { needsApproval: true }),
  });
  publishParticipantChanges(transaction, ride.id, [userId]);
  await promoteFromWaitlist(transaction, ride);
  await ensureLead(transaction, ride);
}

function assertNotCreator(ride: RideHeader, userId: string): void {
  if (ride.creatorId === userId) {
    throw new ApiError('HANDOVER_REQUIRED', `user ${userId} is the creator of ride ${ride.id}`);
  }
}

export const leaveRide: UseCase<'leaveRide'> = ({ database }, { rideId }, { userId }) =>
  database.runInTransaction(async (transaction) => {
    await transaction.rides.lockRide(rideId);
    const ride = await transaction.rides.findRide(rideId, userId);
    // Checked first, because leaving hides a private ride and a retry must still succeed.
    if (ride?.viewer.status === 'left') return { status: 'left' };
    assertRideVisible(ride, rideId);
    assertRideState(ride, 'planned', 'active');
    assertNotCreator(ride, userId);
    if (isSignedUp(ride)) await releaseParticipant(transaction, ride, userId, { isRemoval: false });
    return { status: 'left' };
  });

export const removeParticipant: UseCase<'removeParticipant'> = (
  { database },
  { rideId, userId },
  caller,
) =>
  database.runInTransaction(async (transaction) => {
    const ride = await lockManagedRide(transaction, rideId, caller.userId);
    assertNotCreator(ride, userId);
    const participants = await transaction.participants.listParticipants(rideId);
    if (participants.some((participant) => participant.userId === userId)) {
      const isRemoval = userId !== caller.userId;
      await releaseParticipant(transaction, ride, userId, { isRemoval });
      if (isRemoval) await notifyRemoval(transaction, ride, userId);
    }
    return { status: 'left' };
  });
