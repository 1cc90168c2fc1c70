import { type ApiMember, type ApiServer, type ApiUser, TEST_PASSWORD } from '@dev/api-users';
import type { Page } from '@playwright/test';

import { createScopedStorage, type KeyValueStorage, SESSION_KEY } from '@/adapters/storage';
import { createAuthApi } from '@/api/auth';
import { fetchMemberships } from '@/api/departments';
import { createQueryCache } from '@/services/query-cache';
import { createDepartmentSelectionStore } from '@/stores/department-selection';
import { createPreferencesStore } from '@/stores/preferences';

async function storeAccount(storage: KeyValueStorage, user: ApiUser | ApiMember) {
  const { serverUrl } = user.server;
  const { id, email } = user.session.user;
  const session = await createAuthApi(user.server).signIn({ email, password: TEST_PASSWORD });
  storage.setItem(SESSION_KEY, JSON.stringify({ serverUrl, session }));

  const accountStorage = createScopedStorage(storage, `${id}@${serverUrl}`);
  const memberships = await fetchMemberships(user.client);
  createQueryCache(accountStorage).queryClient.setQueryData(['memberships'], memberships);
  const departmentId = 'member' in user ? user.member.departmentId : null;
  createDepartmentSelectionStore(accountStorage).setState({ departmentId });
}

/** Returns what a phone stores once it knows `server`, and `user` has signed in on it. */
export async function buildStoredItems(server: ApiServer, user?: ApiUser | ApiMember) {
  const items = new Map<string, string>();
  const storage: KeyValueStorage = {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
    listKeys: () => [...items.keys()],
  };

  createPreferencesStore(storage).setState({ customServerUrl: server.serverUrl });
  if (user) await storeAccount(storage, user);
  return [...items].map(([name, value]) => ({ name, value }));
}

export function readStoredItems(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
