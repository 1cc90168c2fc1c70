import { createStore } from 'zustand';

import type { AuthApi } from '@/api/auth';
import type { Session } from '@/api/schema';
import { hasErrorCode } from '@/lib/errors';

interface SessionCredentialsOptions {
  session: Session;
  authApi: AuthApi;
  storeSession: (session: Session) => Promise<void>;
  onRevoked: () => Promise<void>;
}

export type SessionCredentials = ReturnType<typeof createSessionCredentials>;

/** Holds one session's tokens and rotates them. */
export function createSessionCredentials(options: SessionCredentialsOptions) {
  const { authApi, storeSession, onRevoked } = options;
  const store = createStore(() => options.session);
  let refreshInProgress: Promise<void> | undefined;
  // A response can arrive after sign-out, when the stored session belongs to the next user.
  let isActive = true;

  async function rotateTokens() {
    try {
      const session = await authApi.refreshSession(store.getState().refreshToken);
      if (!isActive) return;
      // Stored before use: the old refresh token stays valid only until the new one is used.
      await storeSession(session);
      store.setState(session);
    } catch (error) {
      if (isActive && hasErrorCode(error, 'unauthenticated')) await onRevoked();
      throw error;
    }
  }

  return {
    store,
    getAccessToken: () => store.getState().accessToken,

    refreshTokens() {
      refreshInProgress ??= rotateTokens().finally(() => (refreshInProgress = undefined));
      return refreshInProgress;
    },

    revokeSession() {
      isActive = false;
      // Signing out must work offline. The phone has already deleted its copy of the tokens.
      authApi.revokeSession(store.getState()).catch(() => {});
    },
  };
}
