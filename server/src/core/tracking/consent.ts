import type { Transaction } from '../../ports/Database';
import { publishParticipantChanges } from '../rides/rideEvents';

/** Hides a rider of a locked ride from its group, and erases their last ping on every instance. */
export async function stopSharing(
  transaction: Transaction,
  rideId: string,
  userId: string,
): Promise<void> {
  const [participantNumber] = await transaction.tracking.clearSharing(rideId, [userId]);
  if (participantNumber === undefined) return;
  transaction.publishEvent({ type: 'sharing_stopped', rideId, userId, participantNumber });
  publishParticipantChanges(transaction, rideId, [userId]);
}

/** Locks each of the rider's open rides, so that sharing cannot begin in one meanwhile. */
export async function stopSharingInAllRides(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  for (const rideId of await transaction.rides.lockOpenRides({ userId })) {
    await stopSharing(transaction, rideId, userId);
  }
}
