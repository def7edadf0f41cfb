import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Environment } from '@ghatline/server/composition/environment';
import { PROJECT_DIRECTORY } from '@ghatline/server/composition/settings';

const DEV_CLIENT_DIRECTORY = join(PROJECT_DIRECTORY, 'dev/client');

/** Expo otherwise contacts its own servers and announces itself on the local network. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
};

/** Runs the Expo CLI on the dev client. */
export function spawnExpo(
  cliArguments: string[],
  stdio: StdioOptions,
  environment: Environment = {},
): ChildProcess {
  const cliPath = createRequire(join(DEV_CLIENT_DIRECTORY, 'package.json')).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...cliArguments], {
    cwd: DEV_CLIENT_DIRECTORY,
    stdio,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
  });
}
