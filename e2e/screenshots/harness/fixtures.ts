import { type Page, test as baseTest } from '@playwright/test';

/** One page serves all of a worker's scenes, so that Chromium compiles the bundle once. */
export const test = baseTest.extend<object, { scenePage: Page }>({
  scenePage: [
    async ({ browser }, provide) => {
      const page = await browser.newPage({
        baseURL: process.env.E2E_PREVIEW_URL,
        reducedMotion: 'reduce',
        geolocation: { latitude: 44.5301, longitude: -89.5689 },
      });
      // A `pending` request would otherwise time out during a slow capture.
      await page.addInitScript(() =>
        Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { value: 0, writable: true }),
      );
      page.on('dialog', (dialog) => void dialog.accept());
      await provide(page);
      await page.close();
    },
    { scope: 'worker' },
  ],
});
