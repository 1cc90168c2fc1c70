import { createScopedStorage, type KeyValueStorage } from '@/adapters/storage';
import { MINUTE_MS } from '@/lib/instants';
import { createQueryCache } from '@/services/query-cache';
import { createDepartmentSelectionStore } from '@/stores/department-selection';

import { getLogin } from './logins';
import type { SceneUser } from './scene';

/** Returns what the app has stored once `user` has signed in and opened their department. */
export async function buildStoredValues(user: SceneUser): Promise<Map<string, string>> {
  const serverUrl = process.env.E2E_SERVER_URL;
  const values = new Map<string, string>();
  values.set('preferences', JSON.stringify({ version: 1, state: { customServerUrl: serverUrl } }));
  if (user === 'signed_out') return values;

  const { session, membership } = await getLogin(user);
  values.set('session', JSON.stringify({ serverUrl, session }));
  if (!membership) return values;

  const storage: KeyValueStorage = {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
    listKeys: () => [...values.keys()],
  };
  const accountStorage = createScopedStorage(storage, `${session.user.id}@${serverUrl}`);
  createDepartmentSelectionStore(accountStorage).setState({
    departmentId: membership.department.id,
  });
  // Stale, so that the app refetches it through the scene's `reviveResponse`.
  createQueryCache(accountStorage).queryClient.setQueryData(['memberships'], [membership], {
    updatedAt: Date.now() - MINUTE_MS,
  });
  return values;
}
