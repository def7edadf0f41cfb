import { listUserIds } from '@ghatline/domain/rides/participants';
import type { RideHeader } from '@ghatline/domain/rides/schemas';
import type { Transaction } from '../../ports/Database';
import { notifyPromotion } from './participantNotifications';
import { publishParticipantChanges } from './rideEvents';
import { ensureLead } from './rideRoles';

/** Gives each free slot of a locked ride to the rider who has waited longest. */
export async function promoteFromWaitlist(
  transaction: Transaction,
  ride: RideHeader,
): Promise<void> {
  const participants = await transaction.participants.listParticipants(ride.id);
  const freeSlotCount = ride.capacity - listUserIds(participants, 'joined').length;
  const promotedIds = listUserIds(participants, 'waitlisted').slice(0, freeSlotCount);
  if (promotedIds.length === 0) return;

  await transaction.participants.moveParticipants(ride.id, promotedIds, 'joined');
  publishParticipantChanges(transaction, ride.id, promotedIds);
  if (promotedIds.includes(ride.creatorId)) await ensureLead(transaction, ride);
  await notifyPromotion(transaction, ride, promotedIds);
}
