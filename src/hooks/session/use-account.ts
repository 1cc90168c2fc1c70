import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/hooks/common/use-required-context';
import { useServices } from '@/hooks/common/use-services';
import type { AccountServices } from '@/services/account';
import { selectServerUrl } from '@/stores/preferences';

export const AccountContext = createContext<AccountServices | null>(null);

export function useSessionState() {
  return useStore(useServices().session.store);
}

/** Returns the server that the next sign-in goes to. */
export function useServerUrl(): string | undefined {
  return useStore(useServices().preferences, selectServerUrl);
}

export function useAccount(): AccountServices {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useUser() {
  return useStore(useAccount().credentials.store, (session) => session.user);
}
