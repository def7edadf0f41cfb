import type { Transaction } from '../../ports/Database';
import type { ParticipantKey } from '../../ports/repositories/ParticipantRepository';
import { publishParticipantChange } from '../rides/rideEvents';

/** Hides riders of locked rides from their group, and erases their last ping on every instance. */
export async function stopSharing(
  transaction: Transaction,
  ...keys: ParticipantKey[]
): Promise<void> {
  if (keys.length === 0) return;
  for (const participant of await transaction.tracking.clearSharing(keys)) {
    transaction.publishEvent({ type: 'sharing_stopped', ...participant });
    publishParticipantChange(transaction, participant);
  }
}

/** Locks each of the rider's open rides, so that sharing cannot begin in one meanwhile. */
export async function stopSharingInAllRides(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const rideIds = await transaction.rides.lockOpenRides({ userId });
  await stopSharing(transaction, ...rideIds.map((rideId) => ({ rideId, userId })));
}
