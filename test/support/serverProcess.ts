import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { RequestInput } from '@ghatline/domain/contract/endpoints';
import type { Environment } from '@ghatline/server/composition/environment';
import { PROJECT_DIRECTORY } from '@ghatline/server/composition/settings';
import type { SmsGateway } from './smsGateway';
import { createTestApiClient, createTestEnvironment, generateTestPhone } from './testInstance';
import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 120_000;

interface ServerProcessOptions {
  databaseUrl: string;
  gateway: Pick<SmsGateway, 'environment' | 'messages'>;
  environment?: Environment;
}

/** Runs the production entry point with exactly the variables of `environment`. */
export function spawnServer(environment: Environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    cwd: PROJECT_DIRECTORY,
    env: { PATH: process.env.PATH, ...environment },
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      if (process.env.TEST_LOG && !text.startsWith('{"level":30')) console.error(text);
    });
  }
  const exitCode = once(child, 'close').then(([code]) => {
    process.off('exit', killChild);
    return code as number | null;
  });
  return { child, exitCode, getOutput: () => output };
}

/** Starts the production server as a process of its own, and waits until it listens. */
export async function startServerProcess(options: ServerProcessOptions) {
  const { databaseUrl, gateway } = options;
  const environment = {
    ...(await createTestEnvironment(databaseUrl)),
    ...gateway.environment,
    LOG_LEVEL: 'info',
    ...options.environment,
  };
  const { child, exitCode, getOutput } = spawnServer(environment);
  await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`server exited at start-up:\n${getOutput()}`);
    return getOutput().includes('server is listening');
  }, START_TIMEOUT_MS);
  const url = `http://127.0.0.1:${environment.PORT}`;
  const publicApi = createTestApiClient(url);

  return {
    url,
    /** Pass it to `startServerProcess` to start again on the same port. */
    environment,
    api: publicApi,
    getOutput,

    /** Signs a new rider in through the gateway, and completes their profile. */
    async createTestUser(profile: RequestInput<'updateProfile'> = {}) {
      const { phone } = await publicApi.requestSignInCode({ phone: generateTestPhone() });
      const [code] = gateway.messages.findLast((sms) => sms.phone === phone).text.match(/\d{6}/);
      const { token } = await publicApi.verifySignInCode({ phone, code });
      const api = createTestApiClient(url, token);
      const defaults = { name: `Rider ${phone.slice(-4)}`, city: 'Bengaluru' };
      return { ...(await api.updateProfile({ ...defaults, ...profile })), token, api };
    },

    /** Returns the exit code, which is null after SIGKILL. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
