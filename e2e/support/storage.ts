import { type ApiMember, type ApiServer, type ApiUser, TEST_PASSWORD } from '@dev/api-users';
import type { Page } from '@playwright/test';

import { createScopedStorage, type KeyValueStorage, SESSION_KEY } from '@/adapters/storage';
import { createAuthApi } from '@/api/auth';
import { fetchMemberships } from '@/api/departments';
import type { Membership, Session } from '@/api/schema';
import { createQueryCache } from '@/services/query-cache';
import { createDepartmentSelectionStore } from '@/stores/department-selection';
import { createPreferencesStore } from '@/stores/preferences';

interface StoredAccount {
  session: Session;
  departmentId: string | null;
  /** The cached response, if there is one. */
  memberships?: Membership[];
  /** When `memberships` was fetched. Defaults to now. */
  updatedAt?: number;
}

/** Returns what a phone stores once it knows `serverUrl`, and `account` has signed in on it. */
export function serializeAppState(serverUrl: string, account?: StoredAccount) {
  const items = new Map<string, string>();
  const storage: KeyValueStorage = {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
    listKeys: () => [...items.keys()],
  };
  createPreferencesStore(storage).setState({ customServerUrl: serverUrl });
  if (!account) return items;

  const { session, departmentId, memberships, updatedAt } = account;
  storage.setItem(SESSION_KEY, JSON.stringify({ serverUrl, session }));
  const accountStorage = createScopedStorage(storage, `${session.user.id}@${serverUrl}`);
  const { queryClient } = createQueryCache(accountStorage);
  if (memberships) queryClient.setQueryData(['memberships'], memberships, { updatedAt });
  createDepartmentSelectionStore(accountStorage).setState({ departmentId });
  return items;
}

async function signInAccount(user: ApiUser | ApiMember): Promise<StoredAccount> {
  const { email } = user.session.user;
  return {
    session: await createAuthApi(user.server).signIn({ email, password: TEST_PASSWORD }),
    departmentId: 'member' in user ? user.member.departmentId : null,
    memberships: await fetchMemberships(user.client),
  };
}

/** Returns the `localStorage` of a new phone, on which `user` has a session of its own. */
export async function buildStoredItems(server: ApiServer, user?: ApiUser | ApiMember) {
  const items = serializeAppState(server.serverUrl, user && (await signInAccount(user)));
  return [...items].map(([name, value]) => ({ name, value }));
}

export function readStoredItems(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
