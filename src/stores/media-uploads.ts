import type { KeyValueStorage } from '@/adapters/storage';
import type { UploadFailure } from '@/lib/media';

import { createPersistedStore } from './persisted-store';

/** A photo that the server has not acknowledged. */
export interface MediaUpload {
  key: string;
  /** Why the last attempt failed. */
  failure?: UploadFailure;
}

export function createMediaUploadStore(storage: KeyValueStorage) {
  return createPersistedStore<{ uploads: MediaUpload[] }>(storage, {
    name: 'media-uploads',
    version: 1,
    initialState: { uploads: [] },
  });
}
