import {
  type ClientMessage,
  type ServerMessage,
  SOCKET_PATH,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@ghatline/domain/contract/socketMessages';
import { createStore } from 'zustand/vanilla';
import type { ConnectionStatus, RealtimeChannel } from '../ports/RealtimeChannel';

const CONNECT_TIMEOUT_MS = 15_000;
const HEARTBEAT_INTERVAL_MS = 15_000;
const HEARTBEAT_TIMEOUT_MS = 10_000;
const INITIAL_RETRY_DELAY_MS = 1000;
/** With a ping every 5 s, riders see each other within 15 s of the end of any outage. */
const MAX_RETRY_DELAY_MS = 8000;

/** The jitter keeps riders from all reconnecting in the same instant after a server restart. */
function calculateRetryDelayMs(failureCount: number): number {
  const limitMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return (limitMs * (1 + Math.random())) / 2;
}

export function createWebSocketChannel(serverUrl: string): RealtimeChannel {
  const statusStore = createStore<ConnectionStatus>(() => 'closed');
  const messageListeners = new Set<(message: ServerMessage) => void>();
  let socket: WebSocket | undefined;
  /** The connect timeout, the next step of the heartbeat, or the retry delay. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeSocket(status: ConnectionStatus): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = undefined;
    }
    statusStore.setState(status);
  }

  function scheduleRetry(token: string): void {
    closeSocket('reconnecting');
    timer = setTimeout(() => openSocket(token), calculateRetryDelayMs(failureCount++));
  }

  function writeMessage(message: ClientMessage): void {
    socket?.send(JSON.stringify(message));
  }

  /** A socket that loses its signal stays open, so the server is probed after each silence. */
  function scheduleHeartbeat(token: string): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      writeMessage({ type: 'heartbeat' });
      timer = setTimeout(() => scheduleRetry(token), HEARTBEAT_TIMEOUT_MS);
    }, HEARTBEAT_INTERVAL_MS);
  }

  function handleMessage(message: ServerMessage): void {
    if (message.type === 'ready') {
      failureCount = 0;
      statusStore.setState('connected');
    }
    for (const listener of messageListeners) listener(message);
  }

  function openSocket(token: string): void {
    timer = setTimeout(() => scheduleRetry(token), CONNECT_TIMEOUT_MS);
    socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    socket.onopen = () => writeMessage({ type: 'auth', token });
    socket.onmessage = ({ data }) => {
      scheduleHeartbeat(token);
      handleMessage(JSON.parse(data as string) as ServerMessage);
    };
    socket.onclose = ({ code }) =>
      code === UNAUTHENTICATED_CLOSE_CODE ? closeSocket('rejected') : scheduleRetry(token);
  }

  return {
    open(token) {
      closeSocket(statusStore.getState() === 'closed' ? 'connecting' : 'reconnecting');
      failureCount = 0;
      openSocket(token);
    },
    close: () => closeSocket('closed'),
    sendMessage(message) {
      const canSend = statusStore.getState() === 'connected' && !socket?.bufferedAmount;
      if (canSend) writeMessage(message);
      return canSend;
    },
    getStatus: statusStore.getState,
    subscribeToStatus: statusStore.subscribe,
    subscribeToMessages(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
  };
}
