import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { EmptyState } from '@/components/common/empty-state';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { useAccount } from '@/hooks/session/use-account';
import { useSyncQueue } from '@/hooks/sync/use-queued-mutations';
import {
  isBlockedByFailure,
  listMutationsToDiscard,
  listVisibleMutations,
} from '@/services/sync/queue-order';
import type { QueuedMutation } from '@/stores/sync-queue';
import { t } from '@/translations';

import { QueuedMutationCard } from './queued-mutation-card';
import { IsQueueListedContext } from './sync-banner';

/** The queue of every department, in sending order, with its failed and rejected mutations. */
export function UnsentItemsScreen() {
  const { syncQueue } = useAccount();
  const mutations = useSyncQueue((all) => all);
  const [mutationsToDiscard, setMutationsToDiscard] = useState<QueuedMutation[]>([]);

  return (
    <IsQueueListedContext value>
      <Screen title={t('sync.list.title')}>
        <PagedList
          layout="cards"
          query={{
            data: listVisibleMutations(mutations),
            error: null,
            refetch: async () => syncQueue.resumeSending(),
          }}
          renderItem={(mutation) => (
            <QueuedMutationCard
              mutation={mutation}
              isBlocked={isBlockedByFailure(mutations, mutation)}
              onRetry={() => syncQueue.retryMutation(mutation.id)}
              onDiscard={() => setMutationsToDiscard(listMutationsToDiscard(mutations, mutation))}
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
          isOpen={mutationsToDiscard.length > 0}
          title={t('sync.list.discardTitle')}
          message={t('sync.list.discardMessage', {
            labels: listVisibleMutations(mutationsToDiscard)
              .map(({ label }) => label)
              .join(', '),
          })}
          confirmLabel={t('sync.list.discard')}
          onConfirm={() =>
            syncQueue.removeMutations(({ id }) =>
              mutationsToDiscard.some((other) => other.id === id),
            )
          }
          onClose={() => setMutationsToDiscard([])}
        />
      </Screen>
    </IsQueueListedContext>
  );
}
