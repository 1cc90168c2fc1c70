import type { KeyValueStorage } from '@/adapters/storage';

import { createPersistedStore } from './persisted-store';

export function createDepartmentSelectionStore(storage: KeyValueStorage) {
  return createPersistedStore<{ departmentId: string | null }>(storage, {
    name: 'department-selection',
    version: 1,
    initialState: { departmentId: null },
  });
}
