import { z } from 'zod';
import type { PushMessage } from '../notifications/schemas';
import type { RideState } from '../rides/schemas';

export const SOCKET_PATH = '/ws';
export const MAX_SOCKET_MESSAGE_BYTES = 2048;

/** The close code for a missing, unknown or revoked session token. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().max(128) }),
]);

export type ClientMessage = z.infer<typeof clientMessageSchema>;

export type ServerMessage =
  | { type: 'ready' }
  /** Server data that this rider can see has changed, so open screens fetch it again. */
  | { type: 'changed'; resource: 'inbox' }
  | { type: 'changed'; resource: 'club' | 'ride' | 'expenses'; id: string }
  | { type: 'ride_state'; rideId: string; state: RideState }
  | ({ type: 'push' } & PushMessage);
