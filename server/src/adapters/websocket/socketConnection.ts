import { ApiError } from '@ghatline/domain/contract/errors';
import {
  type ClientMessage,
  clientMessageSchema,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@ghatline/domain/contract/socketMessages';
import type { WebSocket } from 'ws';
import type { Authenticator } from '../../core/auth/authenticator';
import type { Dependencies } from '../../core/common/Dependencies';
import { createMessageLimiter } from '../../core/common/messageLimiter';
import { features } from '../../core/features';
import type { RateLimit } from '../../ports/RateLimiter';
import type { RiderSocket } from '../../ports/SocketRegistry';
import type { WebSocketRegistry } from './socketRegistry';

const AUTHENTICATION_TIMEOUT_MS = 5000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const TRY_AGAIN_CLOSE_CODE = 1013;
/** Above the limit for pings, so a client is told to slow down before it is disconnected. */
const MESSAGE_LIMIT: RateLimit = { name: 'message', maxCount: 300, windowSeconds: 60 };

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

/** Handles a message of an authenticated socket. A refusal is answered, and keeps it open. */
async function handleMessage(
  { logger, pingRelay }: Dependencies,
  socket: RiderSocket,
  message: ClientMessage | null,
): Promise<void> {
  try {
    if (message?.type === 'ping') await pingRelay.acceptPing(socket.userId, message);
    else if (message?.type === 'heartbeat') socket.sendMessage({ type: 'heartbeat' });
    else throw new ApiError('INVALID_INPUT', 'message is not a valid ping or heartbeat');
  } catch (error) {
    const apiError =
      error instanceof ApiError ? error : new ApiError('INTERNAL_ERROR', 'internal error');
    if (apiError.status >= 500) logger.error({ error }, 'socket message failed');
    socket.sendMessage({ type: 'error', code: apiError.code, message: apiError.message });
  }
}

/** Authenticates a new socket by its first message, sends it the current state, and serves it. */
export function handleConnection(socket: WebSocket, context: SocketContext): void {
  const { dependencies, registry, authenticateToken } = context;
  const countMessage = createMessageLimiter(MESSAGE_LIMIT);
  const authenticationTimer = setTimeout(
    () => socket.close(POLICY_VIOLATION_CLOSE_CODE, 'authentication timed out'),
    AUTHENTICATION_TIMEOUT_MS,
  );
  let authentication: Promise<RiderSocket | null> | undefined;

  async function sendInitialState(riderSocket: RiderSocket): Promise<void> {
    riderSocket.sendMessage({ type: 'ready' });
    for (const feature of features) await feature.sendInitialState?.(dependencies, riderSocket);
  }

  /** Resolves to null if the socket has closed meanwhile. */
  async function authenticateSocket(message: ClientMessage | null): Promise<RiderSocket | null> {
    clearTimeout(authenticationTimer);
    if (message?.type !== 'auth') {
      throw new ApiError('INVALID_INPUT', 'first message must have type auth');
    }
    const session = await authenticateToken(message.token);
    if (socket.readyState !== socket.OPEN) return null;
    const riderSocket = registry.registerSocket(socket, session);
    sendInitialState(riderSocket).catch(closeAfterError);
    return riderSocket;
  }

  async function receiveMessage(data: Buffer): Promise<void> {
    countMessage();
    const message = parseClientMessage(data);
    const isFirstMessage = authentication === undefined;
    const riderSocket = await (authentication ??= authenticateSocket(message));
    if (riderSocket && !isFirstMessage) await handleMessage(dependencies, riderSocket, message);
  }

  function closeAfterError(error: unknown): void {
    if (error instanceof ApiError && error.status < 500) {
      const isUnauthenticated = error.code === 'UNAUTHENTICATED';
      const code = isUnauthenticated ? UNAUTHENTICATED_CLOSE_CODE : POLICY_VIOLATION_CLOSE_CODE;
      return socket.close(code, error.message);
    }
    dependencies.logger.error({ error }, 'socket set-up failed');
    socket.close(TRY_AGAIN_CLOSE_CODE);
  }

  socket.on('message', (data: Buffer) => {
    if (socket.readyState === socket.OPEN) receiveMessage(data).catch(closeAfterError);
  });
  socket.on('close', () => clearTimeout(authenticationTimer));
  // ws closes the socket itself after a protocol error, such as an oversized message.
  socket.on('error', () => undefined);
}
