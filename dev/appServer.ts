import { setTimeout as sleep } from 'node:timers/promises';
import type { Settings } from '@ghatline/server/composition/settings';
import { StartupError } from '@ghatline/server/core/common/StartupError';
import getPort from 'get-port';
import { spawnExpo } from './expo';
import { getAppPort } from './settings';

const POLL_INTERVAL_MS = 250;
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '::1'];

async function waitUntilListening(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await sleep(POLL_INTERVAL_MS);
}

/** Starts Expo's development server, which runs until this process exits, and prints its URL. */
export async function startAppServer(settings: Settings): Promise<void> {
  const port = getAppPort();
  if ((await getPort({ port })) !== port) {
    throw new StartupError(`Port ${port} is in use. Stop the program on it, or set APP_PORT.`);
  }

  const isLoopback = LOOPBACK_HOSTS.includes(settings.host);
  const { hostname } = new URL(settings.appUrl);
  const expo = spawnExpo(
    ['start', '--go', '--port', String(port), isLoopback ? '--localhost' : '--lan'],
    ['ignore', 'inherit', 'inherit'],
    { EXPO_PUBLIC_DEV_API_PORT: String(settings.port), REACT_NATIVE_PACKAGER_HOSTNAME: hostname },
  );
  process.on('exit', () => expo.kill());
  expo.on('exit', (exitCode) => {
    if (exitCode) process.exit(exitCode);
  });

  await waitUntilListening(`http://localhost:${port}/status`);
  console.log(`\nOpen Ghatline: ${settings.appUrl}`);
  console.log(
    isLoopback
      ? 'To open it on a phone, run: HOST=0.0.0.0 npm run dev'
      : `On a phone, in Expo Go: exp://${hostname}:${port}`,
  );
  console.log('The first load builds the app and can take a minute. Ctrl-C stops everything.\n');
}
