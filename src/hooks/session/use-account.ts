import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/hooks/common/use-required-context';
import { usePreference, useServices } from '@/hooks/common/use-services';
import { parseServerUrl } from '@/lib/server-url';
import type { AccountServices } from '@/services/account';

export const AccountContext = createContext<AccountServices | null>(null);

export function useSessionState() {
  return useStore(useServices().session.store);
}

/** Returns the server that the next sign-in goes to. */
export function useServerUrl(): string | undefined {
  const { serverPolicy } = useServices().adapters;
  const [customServerUrl] = usePreference('customServerUrl');
  return parseServerUrl(customServerUrl ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '', serverPolicy);
}

export function useAccount(): AccountServices {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useUser() {
  return useStore(useAccount().credentials.store, (session) => session.user);
}
