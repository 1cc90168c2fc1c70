import { notifyManager, type QueryCache, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

function getDataUpdatedAt(cache: QueryCache): number | undefined {
  const states = cache
    .findAll({ type: 'active' })
    .map(({ state }) => state)
    .filter(({ data }) => data !== undefined)
    .sort((first, second) => first.dataUpdatedAt - second.dataUpdatedAt);
  // Screens under the current one keep active queries, but do not try to refresh them.
  return (states.find(({ error }) => error !== null) ?? states.at(-1))?.dataUpdatedAt;
}

/** Returns when the oldest data that failed to refresh was loaded, or else the newest data. */
export function useDataUpdatedAt(): number | undefined {
  const cache = useQueryClient().getQueryCache();
  const subscribeToCache = useCallback(
    (onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  return useSyncExternalStore(subscribeToCache, () => getDataUpdatedAt(cache));
}
