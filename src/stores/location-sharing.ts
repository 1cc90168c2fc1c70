import type { KeyValueStorage } from '@/adapters/storage';

import { createPersistedStore } from './persisted-store';

/** One response for which this phone shares its location. */
export interface SharingSession {
  /** The queued Responding. The server has acknowledged it once it has left the queue. */
  mutationId: string;
  departmentId: string;
  incidentId: string;
  startedAt: number;
}

export function createSharingSessionStore(storage: KeyValueStorage) {
  return createPersistedStore<{ sessions: SharingSession[] }>(storage, {
    name: 'location-sharing',
    version: 1,
    initialState: { sessions: [] },
  });
}
