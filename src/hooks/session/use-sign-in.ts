import { router } from 'expo-router';
import { useState } from 'react';

import type { AuthApi } from '@/api/auth';
import type { Session } from '@/api/schema';
import { useServices } from '@/hooks/common/use-services';

import { useServerUrl } from './use-account';

/** Returns a function that signs in, or first asks for the server's address if none is set. */
export function useSignIn() {
  const { session } = useServices();
  const serverUrl = useServerUrl();

  return async (authenticate: (authApi: AuthApi) => Promise<Session>) => {
    if (serverUrl) await session.signIn(serverUrl, authenticate);
    else router.navigate('/server');
  };
}

/** Requests magic links. `recipient` is the address that the last one was mailed to. */
export function useMagicLinkRequest() {
  const { session } = useServices();
  const serverUrl = useServerUrl();
  const [recipient, setRecipient] = useState<string>();

  async function requestLink(email: string) {
    if (!serverUrl) return router.navigate('/server');
    await session.requestMagicLink(serverUrl, email);
    setRecipient(email);
  }

  return { recipient, requestLink, clearRecipient: () => setRecipient(undefined) };
}
