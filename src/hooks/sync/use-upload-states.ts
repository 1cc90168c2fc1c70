/** Photos upload beside the queue, and block the mutations that refer to them. */

import { useCallback, useSyncExternalStore } from 'react';

import { useAccount } from '@/hooks/session/use-account';
import type { UploadFailure } from '@/lib/media';
import type { AccountServices } from '@/services/account';
import { listVisibleMutations } from '@/services/sync/queue-order';
import { isMutationOfKind, type QueuedMutation } from '@/stores/sync-queue';

import { useSyncQueue } from './use-queued-mutations';

export type UploadState = UploadFailure | 'uploading';

function listRequiredPhotoKeys(mutation: QueuedMutation): readonly string[] {
  if (mutation.status !== 'pending') return [];
  if (isMutationOfKind(mutation, 'reportSave')) return mutation.payload.values.photoKeys;
  if (isMutationOfKind(mutation, 'inspectionSave')) return mutation.payload.inspection.photoKeys;
  return [];
}

function getUploadState(
  account: AccountServices,
  mutation: QueuedMutation,
): UploadState | undefined {
  const keys = listRequiredPhotoKeys(mutation);
  if (keys.length === 0) return undefined;
  const { store } = account.getDepartment(mutation.departmentId).mediaUploads;
  const uploads = store.getState().uploads.filter(({ key }) => keys.includes(key));
  if (uploads.length === 0) return undefined;
  return uploads.find(({ failure }) => failure)?.failure ?? 'uploading';
}

/** Reads `getSnapshot` again after each change to the queue or to the uploads that it requires. */
function useUploadSnapshot<Snapshot>(
  getSnapshot: (account: AccountServices) => Snapshot,
): Snapshot {
  const account = useAccount();
  const departmentIds = useSyncQueue((mutations) =>
    mutations
      .filter((mutation) => listRequiredPhotoKeys(mutation).length > 0)
      .map(({ departmentId }) => departmentId),
  );
  const subscribeToStores = useCallback(
    (onChange: () => void) => {
      const uploadStores = departmentIds.map((id) => account.getDepartment(id).mediaUploads.store);
      const removers = [account.syncQueue.store, ...uploadStores].map((store) =>
        store.subscribe(onChange),
      );
      return () => removers.forEach((removeListener) => removeListener());
    },
    [account, departmentIds],
  );
  return useSyncExternalStore(subscribeToStores, () => getSnapshot(account));
}

/** Returns undefined when `mutation` waits for no photo. */
export function useUploadState(mutation: QueuedMutation): UploadState | undefined {
  return useUploadSnapshot((account) => getUploadState(account, mutation));
}

/** Counts the pending mutations that a failed upload blocks. */
export function useUploadFailureCount(): number {
  return useUploadSnapshot(
    (account) =>
      listVisibleMutations(account.syncQueue.store.getState().mutations)
        .map((mutation) => getUploadState(account, mutation))
        .filter((state) => state !== undefined && state !== 'uploading').length,
  );
}
