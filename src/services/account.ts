import { createScopedStorage } from '@/adapters/storage';
import { type ApiClientOptions, createApiClient } from '@/api/client';
import type { Membership } from '@/api/schema';
import { ApiError } from '@/lib/errors';
import { createDepartmentSelectionStore } from '@/stores/department-selection';
import { deleteStoredQueries } from '@/stores/stored-queries';
import { createSyncQueueStore } from '@/stores/sync-queue';

import type { SessionCredentials } from './credentials';
import { createDepartmentServices, type DepartmentServices } from './department';
import type { DeviceServices } from './device';
import { createLocationSharing } from './location/location-sharing';
import { deleteDownloads } from './media/media-downloads';
import { watchMemberships } from './membership-changes';
import { createQueryCache } from './query-cache';
import { isMutationReady, sendMutation } from './sync/mutation-handlers';
import { createSyncQueue } from './sync/sync-queue';

export const MEMBERSHIPS_QUERY_KEY = ['memberships'];

export type AccountServices = ReturnType<typeof createAccountServices>;

/** The services of one user on one server. No other user of the phone can read their storage. */
export function createAccountServices(
  device: DeviceServices,
  serverOptions: ApiClientOptions,
  credentials: SessionCredentials,
) {
  const { serverUrl } = serverOptions;
  const userId = credentials.store.getState().user.id;
  const storage = createScopedStorage(device.storage, `${userId}@${serverUrl}`);
  const clientOptions = { ...serverOptions, credentials, onSettled: handleRequestResult };
  const queryCache = createQueryCache(storage);
  const departmentSelection = createDepartmentSelectionStore(storage);
  const departmentsById = new Map<string, DepartmentServices>();

  // One queue serves every department, so it keeps sending after the member switches.
  const syncQueue = createSyncQueue({
    store: createSyncQueueStore(storage),
    isReady: (mutation) => isMutationReady(mutation, getDepartment(mutation.departmentId)),
    send: (mutation) => sendMutation(mutation, getDepartment(mutation.departmentId)),
  });

  const locationSharing = createLocationSharing({ device, storage, syncQueue, getDepartment });

  const removeRetryListener = device.connectivity.addRetryListener(() => {
    syncQueue.resumeSending();
    queryCache.refetchStaleQueries();
    departmentsById.forEach((department) => department.resumeWork());
  });

  const stopWatchingMemberships = watchMemberships(
    queryCache.queryClient,
    MEMBERSHIPS_QUERY_KEY,
    closeDepartment,
  );

  function handleRequestResult(error?: unknown) {
    serverOptions.onSettled?.(error);
    // A 403 can mean that an admin changed this member's role or deactivated them.
    if (error instanceof ApiError && error.status === 403) {
      void queryCache.queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_QUERY_KEY });
    }
  }

  function getDepartment(departmentId: string): DepartmentServices {
    const department =
      departmentsById.get(departmentId) ??
      createDepartmentServices({
        device,
        departmentId,
        client: createApiClient({ ...clientOptions, departmentId }),
        storage: createScopedStorage(storage, departmentId),
        syncQueue,
      });
    departmentsById.set(departmentId, department);
    return department;
  }

  /** Also covers a department that was last opened before this launch. */
  function closeDepartment(departmentId: string) {
    locationSharing.endDepartmentSessions(departmentId);
    getDepartment(departmentId).closeDepartment();
    departmentsById.delete(departmentId);
  }

  /** Deletes cached records. Drafts and queued mutations stay for the user's next sign-in. */
  function closeAccount() {
    removeRetryListener();
    stopWatchingMemberships();
    syncQueue.stopSending();
    locationSharing.stopSharing();
    credentials.revokeSession();
    departmentSelection.setState({ departmentId: null });
    const memberships = queryCache.queryClient.getQueryData<Membership[]>(MEMBERSHIPS_QUERY_KEY);
    // A department that this launch has not opened can still have stored records.
    memberships?.forEach(({ department }) => getDepartment(department.id));
    departmentsById.forEach((department) => department.closeDepartment());
    queryCache.closeCache();
    deleteStoredQueries(storage);
    void deleteDownloads(device.adapters.files);
  }

  syncQueue.resumeSending();

  return {
    userId,
    serverUrl,
    storage,
    credentials,
    client: createApiClient(clientOptions),
    queryClient: queryCache.queryClient,
    departmentSelection,
    syncQueue,
    locationSharing,
    getDepartment,
    closeAccount,
  };
}
