import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/scripts/chromium';

export default defineConfig<{ backend: 'fake' | 'real' }>({
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Tests wait for polls and retries, so two workers leave part of a two-core machine idle.
  workers: Math.max(3, availableParallelism() - 1),
  reporter: 'list',
  timeout: 180_000,
  // Covers the app's start on a slow machine, plus one 10-second poll.
  expect: { timeout: 40_000 },
  projects: [
    { name: 'contract-fake', testDir: 'test/contract', use: { backend: 'fake' } },
    { name: 'contract-real', testDir: 'test/contract', use: { backend: 'real' } },
    {
      name: 'app',
      testDir: 'e2e',
      use: {
        actionTimeout: 40_000,
        viewport: { width: 390, height: 844 },
        // Differs from the department's zone and from UTC, so that using either by mistake fails.
        timezoneId: 'Asia/Tokyo',
        screenshot: 'only-on-failure',
        launchOptions: {
          executablePath: findChromiumPath(),
          // Software compositing takes less CPU than the emulated GPU of a headless browser.
          args: ['--disable-gpu'],
        },
      },
    },
  ],
});
