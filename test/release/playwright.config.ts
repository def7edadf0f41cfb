import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.spec.ts',
  // The test installs and builds a copy of the project.
  timeout: 900_000,
});
