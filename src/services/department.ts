import type { KeyValueStorage } from '@/adapters/storage';
import type { ApiClient } from '@/api/client';
import { createEquipmentCheckDrafts } from '@/stores/equipment-check-drafts';
import { createInspectionDrafts } from '@/stores/inspection-drafts';
import { createNerisRecentTypes } from '@/stores/neris-recent-types';
import { createPhotoPickerStore } from '@/stores/photo-picker';
import { createReportDrafts } from '@/stores/report-drafts';
import { createStationFilterStore } from '@/stores/station-filter';

import type { DeviceServices } from './device';
import { watchIncidentsInProgress } from './incidents/calendar-updates';
import { createMediaDownloads } from './media/media-downloads';
import { CACHED_MEDIA_DIRECTORY } from './media/media-paths';
import { createMediaUploads } from './media/media-uploads';
import { createPrePlanStore } from './pre-plans/pre-plan-store';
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
  const mediaUploads = createMediaUploads(scope);
  const mediaDownloads = createMediaDownloads(scope);
  const prePlanStore = createPrePlanStore(scope, mediaDownloads);
  watchIncidentsInProgress(queryCache.queryClient);

  return {
    ...scope,
    queryClient: queryCache.queryClient,
    stationFilter: createStationFilterStore(scope.storage),
    photoPicker: createPhotoPickerStore(scope.storage),
    mediaUploads,
    mediaDownloads,
    equipmentCheckDrafts: createEquipmentCheckDrafts(scope.storage),
    prePlanStore,
    inspectionDrafts: createInspectionDrafts(scope.storage),
    reportDrafts: createReportDrafts(scope.storage),
    nerisRecentTypes: createNerisRecentTypes(scope.storage),

    /** Runs when the server may be reachable again. */
    resumeWork() {
      queryCache.refetchStaleQueries();
      mediaUploads.resumeUploads();
      prePlanStore.refreshInBackground();
    },

    /** Runs on sign-out and deactivation. Stops all work and deletes cached records, not drafts. */
    closeDepartment() {
      queryCache.closeCache();
      void prePlanStore.closeStore();
      mediaUploads.stopUploads();
      mediaDownloads.stopDownloads();
      void scope.device.adapters.files.cache.deleteDirectory(
        `${CACHED_MEDIA_DIRECTORY}/${scope.departmentId}`,
      );
    },
  };
}
