import type { AddressInfo } from 'node:net';
import type { Router } from 'express';
import { loadGeography } from '../adapters/geography/geography';
import { createEndpointRouter } from '../adapters/http/endpointRouter';
import { createHttpApp } from '../adapters/http/httpApp';
import { startHttpServer, stopHttpServer } from '../adapters/http/httpServer';
import { startJobWorkers } from '../adapters/jobs/jobRunner';
import { watchActiveMap } from '../adapters/mapData/mapWatcher';
import { createDatabase } from '../adapters/postgres/database';
import { connectEventBus } from '../adapters/postgres/eventBus';
import { migrateDatabase } from '../adapters/postgres/migrations';
import { createUseCasePool } from '../adapters/postgres/pool';
import { createRateLimiter } from '../adapters/postgres/rateLimiter';
import { sharpImageProcessor } from '../adapters/sharp/imageProcessor';
import { createSocketRegistry } from '../adapters/websocket/socketRegistry';
import { startSocketServer } from '../adapters/websocket/socketServer';
import { createAuthenticator } from '../core/auth/authenticator';
import type { Dependencies } from '../core/common/Dependencies';
import type { EventHandler } from '../core/common/Feature';
import { features } from '../core/features';
import { createPushRelay } from '../core/notifications/pushRelay';
import { createPingRelay } from '../core/tracking/relay/pingRelay';
import type { Database } from '../ports/Database';
import type { PushSender } from '../ports/PushSender';
import { createFileProcessor } from './fileProcessor';
import { openMap } from './openMap';
import type { Settings } from './settings';

/** What an entry point decides. The production, dev and test entry points differ only in these. */
export interface ServerOptions extends Pick<
  Dependencies,
  'logger' | 'timeSource' | 'smsSender' | 'lockerClient' | 'generateSignInCode'
> {
  settings: Settings;
  createPushSender: (database: Database) => PushSender;
  additionalRouters?: Router[];
  /** Runs after the migrations, and before the first request or job. */
  prepareData?: (dependencies: Dependencies) => Promise<void>;
}

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Finishes the requests and jobs in progress, then releases every connection. */
  stop(): Promise<void>;
}

function subscribeEventHandlers(dependencies: Dependencies): void {
  dependencies.eventBus.addListener((event) => {
    const results = features.map(async ({ eventHandlers }) => {
      const handleEvent = eventHandlers?.[event.type] as
        EventHandler<typeof event.type> | undefined;
      await handleEvent?.(dependencies, event);
    });
    Promise.all(results).catch((error: unknown) =>
      dependencies.logger.error({ error, eventType: event.type }, 'event handler failed'),
    );
  });
}

/** The composition root: migrates the database, then serves HTTP, sockets and jobs. */
export async function createServer(options: ServerOptions): Promise<RunningServer> {
  const {
    createPushSender,
    additionalRouters = [],
    prepareData,
    ...providedDependencies
  } = options;
  const { settings, logger, timeSource } = options;

  await migrateDatabase(settings.databaseUrl);
  const pool = createUseCasePool(settings.databaseUrl, settings.databasePoolSize, logger);
  const eventBus = await connectEventBus(settings.databaseUrl, logger);
  const database = createDatabase(pool, eventBus, timeSource);
  const registry = createSocketRegistry();
  const mapData = await watchActiveMap(
    settings.mapDataDirectory,
    (dataset) => openMap(dataset, settings.databaseUrl, database),
    logger,
  );
  const fileProcessor = createFileProcessor();
  const relayDependencies = { database, eventBus, sockets: registry, logger, timeSource };
  const dependencies: Dependencies = {
    ...providedDependencies,
    ...relayDependencies,
    pingRelay: createPingRelay(relayDependencies),
    pushRelay: createPushRelay(relayDependencies),
    rateLimiter: createRateLimiter(pool, settings.secretKey),
    imageProcessor: sharpImageProcessor,
    mapData,
    geography: loadGeography(),
    fileProcessor,
    pushSender: createPushSender(database),
  };
  const authenticateToken = createAuthenticator(dependencies);
  subscribeEventHandlers(dependencies);
  await prepareData?.(dependencies);

  const routers = [createEndpointRouter(dependencies, authenticateToken), ...additionalRouters];
  const httpServer = await startHttpServer(createHttpApp(settings, routers, logger), settings);
  const stopSockets = startSocketServer(httpServer, { dependencies, registry, authenticateToken });

  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const stopJobWorkers = await startJobWorkers(jobs, settings.databaseUrl, dependencies);

  return {
    port: (httpServer.address() as AddressInfo).port,
    dependencies,
    async stop() {
      stopSockets();
      await stopHttpServer(httpServer);
      await stopJobWorkers();
      await dependencies.pingRelay.close();
      await fileProcessor.close();
      await mapData.close();
      await eventBus.close();
      await pool.end();
    },
  };
}
