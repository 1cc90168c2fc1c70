import { router } from 'expo-router';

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
    else router.push('/server');
  };
}
