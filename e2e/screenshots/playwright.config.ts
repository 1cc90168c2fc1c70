import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

export default defineConfig({
  globalSetup: ['../support/global-setup.ts', './harness/seed-setup.ts'],
  testMatch: 'capture.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: testConfig.workers,
  reporter: 'dot',
  timeout: 120_000,
  use: testConfig.projects?.find(({ name }) => name === 'app')?.use,
});
