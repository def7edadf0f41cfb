import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS } from './test/support/browserOptions.ts';

const { launchOptions } = BROWSER_OPTIONS;

/** A test's page closes before optimised code or parallel garbage collection repays its cost. */
const V8_FLAGS = '--no-turbofan --no-maglev --single-threaded-gc --min-semi-space-size=32';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: Math.min(availableParallelism() + 1, 5),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    ...BROWSER_OPTIONS,
    launchOptions: { ...launchOptions, args: [...launchOptions.args, `--js-flags=${V8_FLAGS}`] },
    colorScheme: 'dark',
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    screenshot: 'only-on-failure',
  },
});
