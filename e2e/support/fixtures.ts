import type { ApiMember, ApiUser } from '@dev/api-users';
import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { test as apiTest } from '@test/contract/fixtures';

import { openPage } from './navigation';
import { buildStoredItems } from './storage';

export { expect };

interface PhoneOptions extends BrowserContextOptions {
  /** The route at which the app starts. */
  path?: string;
}

interface AppFixtures {
  /** Starts the app on a new phone. A user is signed in, and a member is in their department. */
  openApp: (user?: ApiUser | ApiMember, options?: PhoneOptions) => Promise<Page>;
}

export const test = apiTest.extend<AppFixtures>({
  openApp: async ({ browser, server }, provide) => {
    const baseURL = process.env.E2E_PREVIEW_URL!;
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async (user, { path = '/', ...options } = {}) => {
      const localStorage = await buildStoredItems(server, user);
      const context = await browser.newContext({
        baseURL,
        storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      return openPage(context, path);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
