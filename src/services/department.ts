import type { KeyValueStorage } from '@/adapters/storage';
import type { ApiClient } from '@/api/client';
import { createReportDrafts } from '@/stores/report-drafts';

import type { DeviceServices } from './device';
import { createQueryCache } from './query-cache';
import type { SyncQueue } from './sync/sync-queue';

/** What a service that works within one department is built from. */
export interface DepartmentScope {
  device: DeviceServices;
  departmentId: string;
  client: ApiClient;
  storage: KeyValueStorage;
  syncQueue: SyncQueue;
}

export type DepartmentServices = ReturnType<typeof createDepartmentServices>;

export function createDepartmentServices(scope: DepartmentScope) {
  const queryCache = createQueryCache(scope.storage);

  return {
    ...scope,
    queryClient: queryCache.queryClient,
    reportDrafts: createReportDrafts(scope.storage),

    /** Runs when the server may be reachable again. */
    resumeWork() {
      queryCache.refetchStaleQueries();
    },

    closeDepartment() {
      queryCache.closeCache();
    },
  };
}
