import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useDepartmentServices } from '@/hooks/departments/use-department';
import { useAccount } from '@/hooks/session/use-account';
import { listVisibleMutations } from '@/services/sync/queue-order';
import {
  isMutationOfKind,
  type MutationKind,
  type MutationPayloads,
  type QueuedMutation,
  type SyncQueueState,
} from '@/stores/sync-queue';

/** Replaces the store that `useSyncQueue` subscribes to. */
export const QueueStoreContext = createContext<StoreApi<SyncQueueState> | null>(null);

/** Selects from the queue. The component renders again only when the result differs shallowly. */
export function useSyncQueue<Result>(select: (mutations: QueuedMutation[]) => Result): Result {
  const { store } = useAccount().syncQueue;
  return useStore(
    use(QueueStoreContext) ?? store,
    useShallow(({ mutations }) => select(mutations)),
  );
}

export function usePendingCount(): number {
  return useSyncQueue(
    (mutations) =>
      listVisibleMutations(mutations).filter(({ status }) => status !== 'rejected').length,
  );
}

/** Returns the open department's pending and failed payloads of one `kind`, oldest first. */
export function usePendingPayloads<Kind extends MutationKind>(
  kind: Kind,
  predicate: (payload: MutationPayloads[Kind]) => boolean = () => true,
): MutationPayloads[Kind][] {
  const { departmentId } = useDepartmentServices();
  return useSyncQueue((mutations) =>
    mutations
      .filter(
        (mutation) => mutation.departmentId === departmentId && mutation.status !== 'rejected',
      )
      .filter((mutation) => isMutationOfKind(mutation, kind))
      .map(({ payload }) => payload)
      .filter(predicate),
  );
}
