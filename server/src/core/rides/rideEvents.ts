import type { Transaction } from '../../ports/Database';
import type { ServerEvent } from '../../ports/EventBus';
import type { ParticipantKey } from '../../ports/repositories/ParticipantRepository';
import type { Dependencies } from '../common/Dependencies';
import type { EventHandler } from '../common/Feature';

export function publishParticipantChange(
  transaction: Transaction,
  { rideId, userId }: ParticipantKey,
): void {
  transaction.publishEvent({ type: 'participant_changed', rideId, userId });
}

export async function broadcastRideChange(
  { database, sockets }: Dependencies,
  event: Extract<ServerEvent, { type: 'ride_changed' | 'ride_state_changed' }>,
): Promise<void> {
  if (!sockets.hasSockets()) return;
  const { rideId } = event;
  const userIds = await database.participants.listAudienceIds(rideId, ['admin', 'lead', 'member']);
  if (event.type === 'ride_state_changed') {
    sockets.sendToUsers(userIds, { type: 'ride_state', rideId, state: event.state });
  }
  sockets.sendToUsers(userIds, { type: 'changed', resource: 'ride', id: rideId });
}

/** Plain members are left out, so that one join does not make a whole club fetch again. */
export const broadcastParticipantChange: EventHandler<'participant_changed'> = async (
  { database, sockets },
  { rideId, userId },
) => {
  if (!sockets.hasSockets()) return;
  const audienceIds = await database.participants.listAudienceIds(rideId, ['admin', 'lead']);
  const userIds = new Set([...audienceIds, userId]);
  sockets.sendToUsers(userIds, { type: 'changed', resource: 'ride', id: rideId });
};
