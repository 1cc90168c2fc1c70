import { useNavigation } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { useAccount } from '@/hooks/session/use-account';
import { QueueStoreContext } from '@/hooks/sync/use-queued-mutations';

const UNFOCUSED_DELAY_MS = 300;

/** While its screen is covered, delays the queue's updates so that the top screen renders first. */
export function DeferredQueueUpdates({ children }: { children: ReactNode }) {
  const { store } = useAccount().syncQueue;
  const navigation = useNavigation();
  const deferredStore = useMemo<typeof store>(
    () => ({
      ...store,
      subscribe: (listener) =>
        store.subscribe((...states) => {
          if (navigation.isFocused()) listener(...states);
          else setTimeout(() => listener(...states), UNFOCUSED_DELAY_MS);
        }),
    }),
    [store, navigation],
  );
  return <QueueStoreContext value={deferredStore}>{children}</QueueStoreContext>;
}
