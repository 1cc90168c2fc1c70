import { createStore } from 'zustand';

import { SESSION_KEY } from '@/adapters/storage';
import { type AuthApi, createAuthApi } from '@/api/auth';
import type { ApiClientOptions } from '@/api/client';
import type { Session } from '@/api/schema';
import { parseServerUrl } from '@/lib/server-url';

import { type AccountServices, createAccountServices } from './account';
import { createSessionCredentials } from './credentials';
import type { DeviceServices } from './device';

/** Tokens are stored with their server's address, and are sent to no other. */
interface StoredSession {
  serverUrl: string;
  session: Session;
}

interface SessionState {
  account: AccountServices | null;
  /** Whether the server ended the last session, as opposed to the member. */
  wasRevoked: boolean;
}

export async function loadSessionService(device: DeviceServices) {
  const { secureStorage, httpAdapter, serverPolicy } = device.adapters;
  const store = createStore<SessionState>(() => ({ account: null, wasRevoked: false }));
  let lastWrite: Promise<unknown> = Promise.resolve();

  function buildClientOptions(serverUrl: string): ApiClientOptions {
    return { serverUrl, httpAdapter, onSettled: device.connectivity.recordRequestResult };
  }

  /** Overlapping writes could store an old refresh token, or delete the next user's session. */
  function serializeWrite(write: () => Promise<void>) {
    const result = lastWrite.then(write);
    lastWrite = result.catch(() => {});
    return result;
  }

  function storeSession(stored: StoredSession) {
    return secureStorage.setItem(SESSION_KEY, JSON.stringify(stored));
  }

  function openAccount({ serverUrl, session }: StoredSession) {
    const clientOptions = buildClientOptions(serverUrl);
    const credentials = createSessionCredentials({
      session,
      authApi: createAuthApi(clientOptions),
      serializeWrite,
      storeSession: (refreshed) => storeSession({ serverUrl, session: refreshed }),
      onRevoked: () => closeAccount({ wasRevoked: true }),
    });
    store.getState().account?.closeAccount();
    const account = createAccountServices(device, clientOptions, credentials);
    store.setState({ account, wasRevoked: false });
  }

  async function closeAccount({ wasRevoked }: { wasRevoked: boolean }) {
    await secureStorage.removeItem(SESSION_KEY);
    store.getState().account?.closeAccount();
    store.setState({ account: null, wasRevoked });
  }

  async function restoreSession() {
    const json = await secureStorage.getItem(SESSION_KEY);
    if (json === null) return;
    const stored = JSON.parse(json) as StoredSession;
    // A release build keeps the storage of a development build that it replaces.
    if (parseServerUrl(stored.serverUrl, serverPolicy)) openAccount(stored);
    else await secureStorage.removeItem(SESSION_KEY);
  }

  await restoreSession();

  return {
    store,

    /** Runs `authenticate` against the server, and signs in with the session that it returns. */
    async signIn(serverUrl: string, authenticate: (authApi: AuthApi) => Promise<Session>) {
      const session = await authenticate(createAuthApi(buildClientOptions(serverUrl)));
      await serializeWrite(async () => {
        await storeSession({ serverUrl, session });
        openAccount({ serverUrl, session });
      });
    },

    requestMagicLink: (serverUrl: string, email: string) =>
      createAuthApi(buildClientOptions(serverUrl)).requestMagicLink(email),

    signOut: () => serializeWrite(() => closeAccount({ wasRevoked: false })),
  };
}
