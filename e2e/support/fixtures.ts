import { type ApiMember, type ApiUser, TEST_PASSWORD } from '@dev/api-users';
import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { test as apiTest } from '@test/contract/fixtures';

import { getButton, signIn } from './actions';

export { expect };

// react-native-web can call `onLayout` for a row that has unmounted, and FlashList's handler then
// throws. It has no effect on the screen.
const STALE_LAYOUT_MESSAGE = 'index out of bounds, not enough layouts';

interface AppFixtures {
  /** Opens the app on a new phone. With a user it signs in, and with a member it opens Home. */
  openApp: (user?: ApiUser | ApiMember, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = apiTest.extend<AppFixtures>({
  openApp: async ({ browser, server }, provide) => {
    const baseURL = process.env.E2E_PREVIEW_URL!;
    const preferences = JSON.stringify({
      version: 1,
      state: { customServerUrl: server.serverUrl },
    });
    const origins = [
      { origin: baseURL, localStorage: [{ name: 'preferences', value: preferences }] },
    ];
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async (user, options) => {
      const context = await browser.newContext({
        baseURL,
        storageState: { cookies: [], origins },
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto('/');

      if (user) await signIn(page, user.session.user.email, TEST_PASSWORD);
      if (user && 'member' in user) {
        await getButton(page, /^Test Fire/).click();
        await page.getByRole('tab', { name: 'Home' }).waitFor();
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors.filter(({ message }) => message !== STALE_LAYOUT_MESSAGE)).toEqual([]);
  },
});
