import type { KeyValueStorage } from '@/adapters/storage';

import { createPersistedStore } from './persisted-store';

/** The route that is waiting for the camera or the library. It outlives the process. */
export function createPhotoPickerStore(storage: KeyValueStorage) {
  return createPersistedStore<{ routeKey: string | null }>(storage, {
    name: 'photo-picker',
    version: 1,
    initialState: { routeKey: null },
  });
}
