import type { KeyValueStorage } from '@/adapters/storage';

import { createPersistedStore } from './persisted-store';

/** The station that Home is filtered to. Null shows every station. */
export function createStationFilterStore(storage: KeyValueStorage) {
  return createPersistedStore<{ stationId: string | null }>(storage, {
    name: 'station-filter',
    version: 1,
    initialState: { stationId: null },
  });
}
