import { ApiError } from '@ghatline/domain/contract/errors';
import {
  type ClientMessage,
  clientMessageSchema,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@ghatline/domain/contract/socketMessages';
import type { WebSocket } from 'ws';
import type { Authenticator } from '../../core/auth/authenticator';
import type { Dependencies } from '../../core/common/Dependencies';
import { features } from '../../core/features';
import type { RiderSocket } from '../../ports/SocketRegistry';
import type { WebSocketRegistry } from './socketRegistry';

const AUTHENTICATION_TIMEOUT_MS = 5000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const TRY_AGAIN_CLOSE_CODE = 1013;

export interface SocketContext {
  dependencies: Dependencies;
  registry: WebSocketRegistry;
  authenticateToken: Authenticator;
}

function parseClientMessage(data: Buffer): ClientMessage | null {
  try {
    return clientMessageSchema.parse(JSON.parse(data.toString()));
  } catch {
    return null;
  }
}

/** Authenticates a new socket by its first message, and then sends it the current state. */
export function handleConnection(socket: WebSocket, context: SocketContext): void {
  const { dependencies, registry, authenticateToken } = context;
  const authenticationTimer = setTimeout(
    () => socket.close(POLICY_VIOLATION_CLOSE_CODE, 'authentication timed out'),
    AUTHENTICATION_TIMEOUT_MS,
  );

  async function authenticateSocket(token: string): Promise<void> {
    const session = await authenticateToken(token);
    if (socket.readyState !== socket.OPEN) return;
    registry.registerSocket(socket, session);
    const riderSocket: RiderSocket = {
      userId: session.userId,
      sendMessage: (message) => socket.send(JSON.stringify(message)),
    };
    riderSocket.sendMessage({ type: 'ready' });
    for (const feature of features) await feature.sendInitialState?.(dependencies, riderSocket);
  }

  function closeAfterError(error: unknown): void {
    if (error instanceof ApiError && error.code === 'UNAUTHENTICATED') {
      return socket.close(UNAUTHENTICATED_CLOSE_CODE, error.message);
    }
    dependencies.logger.error({ error }, 'socket set-up failed');
    socket.close(TRY_AGAIN_CLOSE_CODE);
  }

  socket.once('message', (data: Buffer) => {
    clearTimeout(authenticationTimer);
    const message = parseClientMessage(data);
    if (message?.type === 'auth') authenticateSocket(message.token).catch(closeAfterError);
    else socket.close(POLICY_VIOLATION_CLOSE_CODE, 'first message must have type auth');
  });
  socket.on('close', () => clearTimeout(authenticationTimer));
  // ws closes the socket itself after a protocol error, such as an oversized message.
  socket.on('error', () => undefined);
}
