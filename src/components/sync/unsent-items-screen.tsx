import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { EmptyState } from '@/components/common/empty-state';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { useAccount } from '@/hooks/session/use-account';
import { useSyncQueue } from '@/hooks/sync/use-queued-mutations';
import { isBlockedByFailure, listMutationsToDiscard } from '@/services/sync/queue-order';
import type { QueuedMutation } from '@/stores/sync-queue';
import { t } from '@/translations';

import { IsQueueListedContext } from './sync-banner';
import { UnsentItemCard } from './unsent-item-card';

/** The queue of every department, in sending order, with its failed and rejected mutations. */
export function UnsentItemsScreen() {
  const { syncQueue } = useAccount();
  const mutations = useSyncQueue((all) => all);
  const [discarded, setDiscarded] = useState<QueuedMutation[]>([]);

  return (
    <IsQueueListedContext value>
      <Screen title={t('sync.list.title')}>
        <PagedList
          layout="cards"
          query={{ data: mutations, error: null, refetch: async () => syncQueue.resumeSending() }}
          renderItem={(mutation) => (
            <UnsentItemCard
              mutation={mutation}
              isBlocked={isBlockedByFailure(mutations, mutation)}
              onRetry={() => syncQueue.retryMutation(mutation.id)}
              onDiscard={() => setDiscarded(listMutationsToDiscard(mutations, mutation))}
            />
          )}
          emptyState={
            <EmptyState
              icon={CloudCheck}
              tone="success"
              title={t('sync.allSent')}
              message={t('sync.list.emptyMessage')}
            />
          }
        />
        <ConfirmSheet
          isDestructive
          isOpen={discarded.length > 0}
          title={t('sync.list.discardTitle')}
          message={t('sync.list.discardMessage', {
            labels: discarded.map(({ label }) => label).join(', '),
          })}
          confirmLabel={t('sync.list.discard')}
          onConfirm={() =>
            syncQueue.removeMutations(({ id }) => discarded.some((other) => other.id === id))
          }
          onClose={() => setDiscarded([])}
        />
      </Screen>
    </IsQueueListedContext>
  );
}
