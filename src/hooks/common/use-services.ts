import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services';
import type { Preferences } from '@/stores/preferences';

import { useRequiredContext } from './use-required-context';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function usePreference<Name extends keyof Preferences>(name: Name) {
  const { preferences } = useServices();
  const value = useStore(preferences, (state) => state[name]);
  const setValue = (newValue: Preferences[Name]) => preferences.setState({ [name]: newValue });
  return [value, setValue] as const;
}

export function useIsOffline(): boolean {
  return useStore(useServices().connectivity.store, (state) => state.isOffline);
}
