import { MINUTE_MS } from '@/lib/instants';

import { serializeAppState } from '../../support/storage';
import { getLogin } from './logins';
import type { SceneUser } from './scene';

/** Returns what the app has stored once `user` has signed in and opened their department. */
export async function buildStoredValues(user: SceneUser): Promise<Map<string, string>> {
  const serverUrl = process.env.E2E_SERVER_URL!;
  if (user === 'signed_out') return serializeAppState(serverUrl);

  const { session, membership } = await getLogin(user);
  return serializeAppState(serverUrl, {
    session,
    departmentId: membership?.department.id ?? null,
    memberships: membership && [membership],
    // Stale, so that the app refetches it through the scene's `reviveResponse`.
    updatedAt: Date.now() - MINUTE_MS,
  });
}
