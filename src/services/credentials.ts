import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { AuthApi } from '@/api/auth';
import type { Session, User } from '@/api/schema';
import { deduplicateCalls } from '@/lib/deduplicate-calls';
import { hasErrorCode } from '@/lib/errors';

interface SessionCredentialsOptions {
  session: Session;
  authApi: AuthApi;
  /** Runs `write` after every earlier write to the stored session has finished. */
  serializeWrite: (write: () => Promise<void>) => Promise<void>;
  storeSession: (session: Session) => Promise<void>;
  onRevoked: () => Promise<void>;
}

export type SessionCredentials = ReturnType<typeof createSessionCredentials>;

/** Holds one session's tokens and rotates them. */
export function createSessionCredentials(options: SessionCredentialsOptions) {
  const { authApi, serializeWrite, storeSession, onRevoked } = options;
  const store = createStore(() => options.session);
  // A response can arrive after sign-out, when the stored session belongs to the next user.
  let isActive = true;

  function writeIfActive(write: () => Promise<void>) {
    return serializeWrite(async () => {
      if (isActive) await write();
    });
  }

  function updateSession(changes: Partial<Session>) {
    return writeIfActive(async () => {
      // Stored before use: the old refresh token stays valid only until the new one is used.
      await storeSession({ ...store.getState(), ...changes });
      store.setState(changes);
    });
  }

  async function rotateTokens() {
    try {
      await updateSession(await authApi.refreshSession(store.getState().refreshToken));
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) await writeIfActive(onRevoked);
      throw error;
    }
  }

  return {
    /** Distinguishes two sessions of one user. It is never sent or stored. */
    instanceId: randomUUID(),
    store,
    storeUser: (user: User) => updateSession({ user }),
    getAccessToken: () => store.getState().accessToken,
    refreshTokens: deduplicateCalls(rotateTokens),

    revokeSession() {
      isActive = false;
      // Signing out must work offline. The phone has already deleted its copy of the tokens.
      authApi.revokeSession(store.getState()).catch(() => {});
    },
  };
}
