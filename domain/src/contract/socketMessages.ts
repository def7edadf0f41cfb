import { z } from 'zod';
import type { Push } from '../notifications/pushes';
import type { RideState } from '../rides/schemas';
import type { SosAlert } from '../sos/schemas';
import { pingSchema, type PositionTuple } from '../tracking/pings';
import type { ErrorCode } from './errors';

export const SOCKET_PATH = '/ws';
export const MAX_SOCKET_MESSAGE_BYTES = 2048;

/** The close code for a missing, unknown or revoked session token. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().max(128) }),
  pingSchema.extend({ type: z.literal('ping') }),
  /** Answered in kind, since an app cannot observe the protocol's own ping frames. */
  z.object({ type: z.literal('heartbeat') }),
]);

export type ClientMessage = z.infer<typeof clientMessageSchema>;

export type ServerMessage =
  | { type: 'ready' }
  | { type: 'heartbeat' }
  /** The last message was refused. */
  | { type: 'error'; code: ErrorCode; message: string }
  | { type: 'ping'; rideId: string; positions: PositionTuple[] }
  | { type: 'sharing_off'; rideId: string; userId: string; participantNumber: number }
  /** Server data that this rider can see has changed, so open screens fetch it again. */
  | { type: 'changed'; resource: 'inbox' }
  | { type: 'changed'; resource: 'club' | 'ride' | 'expenses'; id: string }
  | { type: 'ride_state'; rideId: string; state: RideState }
  /** An alert that the rider sent or received was created, moved, answered or ended. */
  | { type: 'sos'; alert: SosAlert }
  | ({ type: 'push' } & Push);
