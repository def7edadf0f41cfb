import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { EventBus, ServerEvent } from '../../ports/EventBus';
import type { Logger } from '../../ports/Logger';
import { createClientConfig } from './pool';

const CHANNEL = 'ghatline_events';
const RECONNECT_DELAY_MS = 500;
/** A connection that the network dropped silently is detected only by using it. */
const HEARTBEAT_INTERVAL_MS = 3000;

export interface PostgresEventBus extends EventBus {
  /** SQL that sends the event to the other instances when its transaction commits. */
  buildNotifyStatement(event: ServerEvent): string;
  dispatchLocally(event: ServerEvent): void;
  close(): Promise<void>;
}

export async function connectEventBus(
  databaseUrl: string,
  logger: Logger,
): Promise<PostgresEventBus> {
  const instanceId = randomUUID();
  const listeners: ((event: ServerEvent) => void)[] = [];
  let listeningClient: pg.Client | null = null;
  let lastQuery: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function dispatchLocally(event: ServerEvent): void {
    for (const listener of listeners) listener(event);
  }

  function handleNotification({ payload = '' }: pg.Notification): void {
    // A payload starts with its sender's id, so that an instance need not parse its own events.
    if (payload.startsWith(instanceId)) return;
    dispatchLocally(JSON.parse(payload.slice(instanceId.length)) as ServerEvent);
  }

  function handleConnectionError(client: pg.Client, error: unknown): void {
    if (client !== listeningClient) return;
    listeningClient = null;
    void client.end();
    logger.warn({ error }, 'event bus connection failed');
    dispatchLocally({ type: 'bus_disconnected' });
    scheduleReconnect();
  }

  function scheduleReconnect(): void {
    setTimeout(() => {
      if (isClosed) return;
      startListening().then(() => dispatchLocally({ type: 'bus_restored' }), scheduleReconnect);
    }, RECONNECT_DELAY_MS).unref();
  }

  async function startListening(): Promise<void> {
    const client = new pg.Client({
      ...createClientConfig(databaseUrl),
      application_name: CHANNEL,
      query_timeout: 2 * HEARTBEAT_INTERVAL_MS,
    });
    client.on('error', (error) => handleConnectionError(client, error));
    client.on('notification', handleNotification);
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      if (!isClosed) listeningClient = client;
    } finally {
      if (client !== listeningClient) void client.end();
    }
  }

  function runOnListeningClient(statements: string): void {
    const client = listeningClient;
    if (!client) return;
    // A client runs one query at a time.
    lastQuery = lastQuery
      .then(() => client.query(statements))
      .catch((error: unknown) => handleConnectionError(client, error));
  }

  function buildNotifyStatement(event: ServerEvent): string {
    return `NOTIFY ${CHANNEL}, ${pg.escapeLiteral(instanceId + JSON.stringify(event))}`;
  }

  await startListening();
  const heartbeatTimer = setInterval(() => runOnListeningClient('SELECT 1'), HEARTBEAT_INTERVAL_MS);

  return {
    isConnected: () => listeningClient !== null,
    addListener: (listener) => void listeners.push(listener),
    broadcastEvents: (events) => runOnListeningClient(events.map(buildNotifyStatement).join(';')),
    buildNotifyStatement,
    dispatchLocally,
    async close() {
      const client = listeningClient;
      isClosed = true;
      listeningClient = null;
      clearInterval(heartbeatTimer);
      await client?.end();
    },
  };
}
