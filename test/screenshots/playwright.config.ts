import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.scenes.ts',
  // The scenes share one server with the demo data.
  workers: 1,
});
