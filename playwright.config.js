import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS } from './test/support/browserOptions.ts';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 3),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    ...BROWSER_OPTIONS,
    colorScheme: 'dark',
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    screenshot: 'only-on-failure',
  },
});
