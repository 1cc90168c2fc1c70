import { type ApiMember, type ApiServer, createAdmin } from '@dev/api-users';
import { test as baseTest } from '@playwright/test';
import { getAdapter } from 'axios';

import { FakeServer } from '../fake-server';

export { expect } from '@playwright/test';

/** Each contract test runs twice: the Playwright projects set `backend`. */
export const test = baseTest.extend<{
  backend: 'fake' | 'real';
  server: ApiServer;
  admin: ApiMember;
}>({
  backend: ['real', { option: true }],
  server: async ({ backend }, provide) => {
    const realServer = { serverUrl: process.env.E2E_SERVER_URL!, httpAdapter: getAdapter('http') };
    await provide(backend === 'fake' ? new FakeServer() : realServer);
  },
  admin: async ({ server }, provide) => provide(await createAdmin(server)),
});
