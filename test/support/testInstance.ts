import { createApiClient } from '@ghatline/domain/contract/apiClient';
import type { RequestInput } from '@ghatline/domain/contract/endpoints';
import { createPool } from '@ghatline/server/adapters/postgres/pool';
import { createQueryRunner } from '@ghatline/server/adapters/postgres/queryRunner';
import { createLogger } from '@ghatline/server/adapters/system/logger';
import {
  createServer,
  type RunningServer,
  type ServerOptions,
} from '@ghatline/server/composition/createServer';
import type { Environment } from '@ghatline/server/composition/environment';
import { parseSettings } from '@ghatline/server/composition/settings';
import { generateRandomSignInCode } from '@ghatline/server/core/auth/secrets';
import { startSession } from '@ghatline/server/core/auth/sessions';
import getPort from 'get-port';
import { createFakeLockerClient } from '../../dev/fakes/lockerClient';
import { createFakePushSender } from '../../dev/fakes/pushSender';
import { type AdjustableTimeSource, createAdjustableTimeSource } from '../../dev/fakes/timeSource';
import { createLockerRouter } from '../../dev/lockerRouter';
import { UNLIMITED_IP_RATE } from '../../dev/settings';
import { createFakeSmsSender } from '../fakes/smsSender';
import { runJobsDueAt } from './jobs';
import { openTestSocket } from './testSocket';

export interface TestInstanceOptions extends Partial<Omit<ServerOptions, 'settings'>> {
  environment?: Environment;
  timeSource?: AdjustableTimeSource;
}

export type TestInstance = Awaited<ReturnType<typeof startTestInstance>>;
export type TestUser = Awaited<ReturnType<TestInstance['createTestUser']>>;

let phoneCount = 0;

export function generateTestPhone() {
  return `+91${9845000000 + ++phoneCount}`;
}

export function createTestApiClient(serverUrl: string, token?: string) {
  return createApiClient(({ path, headers, ...request }) =>
    fetch(serverUrl + path, {
      ...request,
      headers: token ? { ...headers, Authorization: `Bearer ${token}` } : headers,
    }),
  );
}

/** The settings of a server under test, on a free port. */
export async function createTestEnvironment(databaseUrl: string) {
  const port = await getPort({ host: '127.0.0.1' });
  return {
    DATABASE_URL: databaseUrl,
    // With the job queues, the event bus and `db`, a test server opens at most 15 connections.
    DATABASE_POOL_SIZE: '4',
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SECRET_KEY: 'test-secret-key-of-at-least-32-characters',
    IP_RATE_LIMIT_PER_HOUR: UNLIMITED_IP_RATE,
    MAP_DATA_DIRECTORY: '.cache/test-map-data',
  };
}

/** Starts one server instance in this process, with fake senders and an adjustable time. */
export async function startTestInstance(databaseUrl: string, options: TestInstanceOptions = {}) {
  const { environment, timeSource = createAdjustableTimeSource(), ...overrides } = options;
  const settings = parseSettings({ ...(await createTestEnvironment(databaseUrl)), ...environment });
  const smsSender = createFakeSmsSender();
  const pushSender = createFakePushSender();
  const lockerClient = createFakeLockerClient(settings.publicUrl);
  const logLines: string[] = [];
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (process.env.TEST_LOG && line.includes('"error"')) console.error(line);
    },
  });
  const server: RunningServer = await createServer({
    settings,
    logger,
    timeSource,
    smsSender,
    createPushSender: () => pushSender,
    generateSignInCode: generateRandomSignInCode,
    lockerClient,
    additionalRouters: [createLockerRouter(() => server.dependencies)],
    ...overrides,
  });
  const url = `http://127.0.0.1:${server.port}`;
  const pool = createPool(databaseUrl, 2, logger);
  const db = createQueryRunner(pool);

  return {
    url,
    databaseUrl,
    dependencies: server.dependencies,
    /** Direct SQL, as the operator has it. */
    db,
    smsSender,
    pushSender,
    lockerClient,
    timeSource,
    logLines,
    /** A client without a session. */
    api: createTestApiClient(url),
    openSocket: (user?: { token: string }) => openTestSocket(url, user?.token),
    runDueJobs: () => runJobsDueAt(db, timeSource.getCurrentTime()),

    getLatestSignInCode(phone: string) {
      const message = smsSender.messages.findLast((sms) => sms.phone === phone);
      const code = message?.text.match(/^\d{6}/)?.[0];
      if (!code) throw new Error(`no sign-in code was sent to ${phone}`);
      return code;
    },

    /** Creates a signed-in rider whose profile is complete. */
    async createTestUser(profile: RequestInput<'updateProfile'> = {}) {
      const phone = generateTestPhone();
      const { token } = await server.dependencies.database.runInTransaction((transaction) =>
        startSession(transaction, phone),
      );
      const api = createTestApiClient(url, token);
      const defaults = { name: `Rider ${phone.slice(-4)}`, city: 'Bengaluru' };
      return { ...(await api.updateProfile({ ...defaults, ...profile })), token, api };
    },

    async stop() {
      await server.stop();
      await pool.end();
    },
  };
}
