import { setTimeout as sleep } from 'node:timers/promises';

import { type ApiMember, type ApiServer, createAdmin, TEST_TIME_ZONE } from '@dev/api-users';
import { unpooledHttpAdapter } from '@dev/http-adapter';
import { test as baseTest } from '@playwright/test';

import { MINUTE_MS, SECOND_MS, toZonedDate } from '@/lib/instants';

import { FakeServer } from '../fake-server';

export { expect } from '@playwright/test';

const MIDNIGHT_MARGIN_MS = 3 * MINUTE_MS;

/** Sleeps past the department's midnight if it is near, so that the date is constant in a test. */
async function waitUntilDateIsStable() {
  const getDateAfter = (delayMs: number) => toZonedDate(Date.now() + delayMs, TEST_TIME_ZONE);
  while (getDateAfter(0) !== getDateAfter(MIDNIGHT_MARGIN_MS)) await sleep(SECOND_MS);
}

/** Each contract test runs twice: the Playwright projects set `backend`. */
export const test = baseTest.extend<{
  backend: 'fake' | 'real';
  server: ApiServer;
  admin: ApiMember;
}>({
  backend: ['real', { option: true }],
  server: async ({ backend }, provide) => {
    const realServer = { serverUrl: process.env.E2E_SERVER_URL!, httpAdapter: unpooledHttpAdapter };
    await provide(backend === 'fake' ? new FakeServer() : realServer);
  },
  admin: [
    async ({ server }, provide) => {
      await waitUntilDateIsStable();
      await provide(await createAdmin(server));
    },
    { timeout: MIDNIGHT_MARGIN_MS + MINUTE_MS },
  ],
});
