import type { ReceivedPing } from './repositories/TrackingRepository';

export interface ForwardedPing {
  rideId: string;
  userId: string;
  ping: ReceivedPing;
}

/** An event names a row and never lists recipients, since its payload is limited to 8,000 bytes. */
export type ServerEvent =
  /** Without `sessionId`, every session of the rider was revoked. */
  | { type: 'session_revoked'; userId: string; sessionId?: string }
  | { type: 'notifications_created'; batchId: string }
  | { type: 'push_created'; pushId: string }
  | { type: 'club_changed'; clubId: string }
  | { type: 'club_requests_changed'; clubId: string }
  /** The memberships are deleted with the club, so the notification batch names the riders. */
  | { type: 'club_deleted'; clubId: string; batchId: string }
  | { type: 'membership_changed'; clubId: string; userId: string }
  | { type: 'ride_changed'; rideId: string }
  | { type: 'ride_state_changed'; rideId: string; state: 'active' | 'completed' | 'cancelled' }
  /** The status or the sharing flag of one participant changed. */
  | { type: 'participant_changed'; rideId: string; userId: string }
  | { type: 'sharing_stopped'; rideId: string; userId: string; participantNumber: number }
  | { type: 'pings_received'; pings: ForwardedPing[] }
  | { type: 'expenses_changed'; rideId: string }
  | { type: 'sos_changed'; alertId: string }
  /** Local to one instance, which misses other instances' events until the bus is restored. */
  | { type: 'bus_disconnected' }
  | { type: 'bus_restored' };

/**
 * Delivers each event that a committed transaction published to every server instance. The
 * publishing instance receives it synchronously, before `runInTransaction` resolves.
 */
export interface EventBus {
  isConnected(): boolean;
  addListener(listener: (event: ServerEvent) => void): void;
  /** Sends events to the other instances only, outside any transaction. They may be lost. */
  broadcastEvents(events: ServerEvent[]): void;
}
