import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

const appOptions = testConfig.projects?.find(({ name }) => name === 'app')?.use;

export default defineConfig({
  globalSetup: ['../support/global-setup.ts', './harness/seed-setup.ts'],
  testMatch: 'capture.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 2,
  reporter: 'dot',
  timeout: 120_000,
  use: {
    ...appOptions,
    // Software compositing takes less CPU than the emulated GPU of a headless browser.
    launchOptions: { ...appOptions?.launchOptions, args: ['--disable-gpu'] },
  },
});
