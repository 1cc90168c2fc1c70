import type { KeyValueStorage } from '@/adapters/storage';

import { createPersistedStore } from './persisted-store';

const MAX_RECENT_TYPES = 6;

/** The codes of the NERIS incident types last chosen on this phone, newest first. */
export function createNerisRecentTypes(storage: KeyValueStorage) {
  const store = createPersistedStore<{ codes: string[] }>(storage, {
    name: 'neris-recent-types',
    version: 1,
    initialState: { codes: [] },
  });

  return {
    listCodes: () => store.getState().codes,

    addCodes(addedCodes: string[]) {
      store.setState(({ codes }) => ({
        codes: [...new Set([...addedCodes, ...codes])].slice(0, MAX_RECENT_TYPES),
      }));
    },
  };
}
