// `npm run test:production`. It follows docs/deployment.md, and needs Kannel and the npm registry.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { PROJECT_DIRECTORY } from '@ghatline/server/composition/settings';
import { expect, test } from '@playwright/test';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/database';
import { getVisibleText } from '../e2e/support/app';
import { completeProfileSetup, getCodeField, submitPhone } from '../e2e/support/signIn';
import { createTestPhoto } from '../support/images';
import { createTestRide } from '../support/rides';
import {
  createTestApiClient,
  createTestEnvironment,
  generateTestPhone,
} from '../support/testInstance';
import { waitUntil } from '../support/waitUntil';
import { startKannel } from './kannel';

const RELEASE_PATHS = [
  'package.json',
  'package-lock.json',
  'tsconfig.json',
  'tsconfig.base.json',
  'domain',
  'server',
  'client',
];
const UNCOPIED_NAMES = ['node_modules', 'dist', 'test', '.expo', '.env'];
const START_TIMEOUT_MS = 180_000;

const cleanupFunctions = [];
test.afterEach(async () => {
  for (const runCleanup of cleanupFunctions.toReversed()) await runCleanup();
});

/** Builds a copy of the project that has no dev/, test/ or bench/, and no dev dependency. */
function buildRelease(directory: string) {
  for (const path of RELEASE_PATHS) {
    cpSync(join(PROJECT_DIRECTORY, path), join(directory, path), {
      recursive: true,
      filter: (sourcePath) => !UNCOPIED_NAMES.includes(basename(sourcePath)),
    });
  }
  for (const command of [
    'ci --prefer-offline --no-audit',
    'run build',
    'prune --omit=dev --no-audit',
  ]) {
    execFileSync('npm', command.split(' '), {
      cwd: directory,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
  expect(existsSync(join(directory, 'node_modules/fast-check'))).toBe(false);
}

async function startRelease(directory: string, gatewayEnvironment: object) {
  const databaseName = basename(directory);
  await createDatabase(databaseName);
  cleanupFunctions.push(() => dropDatabase(databaseName));
  const environment = {
    ...(await createTestEnvironment(getDatabaseUrl(databaseName))),
    ...gatewayEnvironment,
  };
  // In a process group of its own, so that the signal reaches the server as well as npm.
  const npm = spawn('npm', ['start'], {
    cwd: directory,
    env: {
      PATH: process.env.PATH,
      LOG_LEVEL: 'warn',
      npm_config_update_notifier: 'false',
      ...environment,
    },
    stdio: 'inherit',
    detached: true,
  });
  const exit = once(npm, 'exit');
  cleanupFunctions.push(() => npm.exitCode === null && process.kill(-npm.pid, 'SIGKILL') && exit);
  await waitUntil(() => {
    expect(npm.exitCode, 'exit code of npm start').toBeNull();
    return createTestApiClient(environment.PUBLIC_URL)
      .checkHealth({})
      .catch(() => null);
  }, START_TIMEOUT_MS);
  return environment.PUBLIC_URL;
}

test('a rider signs in on the production build through Kannel', async ({ page }) => {
  const directory = mkdtempSync(join(tmpdir(), 'ghatline_release_'));
  cleanupFunctions.push(() => rmSync(directory, { recursive: true }));
  buildRelease(directory);
  const kannel = await startKannel();
  cleanupFunctions.push(kannel.stop);
  const serverUrl = await startRelease(directory, kannel.environment);

  const browserErrors = [];
  page.on('pageerror', (error) => browserErrors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && browserErrors.push(message.text()));
  const phone = generateTestPhone();
  await page.goto(serverUrl);
  await submitPhone(page, phone);
  await getCodeField(page).fill((await kannel.waitForSms(phone)).match(/\d{6}/)[0]);
  await completeProfileSetup(page, 'Asha Kamath');
  await expect(page.getByRole('tab', { name: 'Rides' })).toBeVisible();

  // Routing, map rendering and image processing each load a native package.
  const api = createTestApiClient(
    serverUrl,
    await page.evaluate(() => localStorage.getItem('ghatline.token')),
  );
  const ride = await createTestRide({ api });
  const { photoUrl } = await api.setProfilePhoto({ file: await createTestPhoto() });
  for (const path of [ride.thumbnailUrl, photoUrl, '/assets/maplibre-gl.js']) {
    await expect(await page.request.get(serverUrl + path)).toBeOK();
  }
  await page.goto(`${serverUrl}/app/ride/${ride.id}`);
  await expect(getVisibleText(page, ride.title).first()).toBeVisible();

  await page.goto(`${serverUrl}/app/documents`);
  await expect(getVisibleText(page, /unavailable|isn’t available/).first()).toBeVisible();
  expect(browserErrors).toEqual([]);
});
