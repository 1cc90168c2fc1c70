import { listVisibleMutations } from '@/services/sync/queue-order';

import { useSyncQueue } from './use-queued-mutations';
import { useUploadFailureCount } from './use-upload-states';

export function useQueueSummary() {
  const uploadFailureCount = useUploadFailureCount();
  return useSyncQueue((queued) => {
    const mutations = listVisibleMutations(queued);
    const pending = mutations.filter(({ status }) => status === 'pending');
    const pendingCount = pending.length - uploadFailureCount;
    return {
      pendingCount,
      /** The mutations that are failed, rejected or blocked by a failed upload. */
      failedCount: mutations.length - pendingCount,
      isRetrying: pending.some(({ retryCause }) => retryCause !== undefined),
    };
  });
}
