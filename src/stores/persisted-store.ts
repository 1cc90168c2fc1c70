import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/adapters/storage';

interface PersistedStoreOptions<State> {
  name: string;
  /** Increment it, and add `migrate`, when a released version stored another shape. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => State;
  initialState: State;
}

/** Creates a store that is read from `storage` now and written to it on every change. */
export function createPersistedStore<State>(
  storage: KeyValueStorage,
  { initialState, ...options }: PersistedStoreOptions<State>,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, { ...options, storage: createJSONStorage(() => storage) }),
  );
}
