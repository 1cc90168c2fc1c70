import {
  dehydrate,
  hydrate,
  type InfiniteData,
  notifyManager,
  type Query,
  QueryClient,
} from '@tanstack/react-query';

import type { KeyValueStorage } from '@/adapters/storage';
import { isRejection } from '@/lib/errors';
import { MINUTE_MS } from '@/lib/instants';
import { createStoredQueries } from '@/stores/stored-queries';

const MAX_CACHED_QUERIES = 400;
const MAX_STORED_BYTES = 3_000_000;
const MAX_RETAINED_PAGES = 5;
const STALE_TIME_MS = 5000;

// By default a timer notifies observers, while the stores notify at once. A mutation would then
// leave the queue a frame before its response is rendered, and that frame would show the old state.
notifyManager.setScheduler(queueMicrotask);

/** Creates a query client whose results are in `storage` and are restored before the first render. */
export function createQueryCache(storage: KeyValueStorage) {
  const storedQueries = createStoredQueries(storage);
  const queryClient = new QueryClient({
    defaultOptions: {
      // Only a request shows whether the server answers, so none is paused. `Connectivity` decides
      // when to retry, and `enforceLimits` bounds the cache in place of a timer.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always' },
    },
  });
  const cache = queryClient.getQueryCache();
  const storedStates = new WeakMap<Query, Query['state']>();

  function storeQuery(query: Query) {
    const stored = storedStates.get(query);
    const isUnchanged = stored !== undefined && stored.data === query.state.data;
    if (isUnchanged && query.state.dataUpdatedAt - stored.dataUpdatedAt < MINUTE_MS) return;

    dehydrate(queryClient, {
      shouldDehydrateQuery: (other) => other === query,
      serializeData: truncatePages,
    }).queries.forEach(storedQueries.writeQuery);
    storedStates.set(query, query.state);
  }

  function deleteStoredQuery(query: Query) {
    storedQueries.deleteQuery(query.queryHash);
    storedStates.delete(query);
  }

  /** Evicts unobserved queries, oldest first. If that is not enough, `added` stays in memory only. */
  function enforceLimits(added: Query) {
    const isOverSize = () => storedQueries.getSizeBytes() > MAX_STORED_BYTES;
    const isOverLimit = () => cache.getAll().length > MAX_CACHED_QUERIES || isOverSize();
    if (!isOverLimit()) return;

    const unobserved = cache
      .findAll({ fetchStatus: 'idle', predicate: (query) => query.getObserversCount() === 0 })
      .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt);
    for (const query of unobserved) {
      cache.remove(query);
      if (!isOverLimit()) return;
    }
    if (isOverSize()) deleteStoredQuery(added);
  }

  hydrate(queryClient, { mutations: [], queries: storedQueries.readQueries() });

  const unsubscribe = cache.subscribe((event) => {
    if (event.type === 'removed') deleteStoredQuery(event.query);
    if (event.type === 'observerRemoved' && event.query.getObserversCount() === 0) {
      const data = truncatePages(event.query.state.data);
      if (data !== event.query.state.data) event.query.setState({ data });
    }
    if (event.type !== 'updated') return;
    if (event.action.type === 'success') {
      storeQuery(event.query);
      enforceLimits(event.query);
    } else if (event.action.type === 'error' && isRejection(event.action.error)) {
      // The record is gone, or the member may no longer read it.
      deleteStoredQuery(event.query);
    }
  });

  return {
    queryClient,

    refetchStaleQueries() {
      void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    },

    /** Deletes every query, and stores no response that arrives later. */
    closeCache() {
      queryClient.clear();
      unsubscribe();
    },
  };
}

/** Bounds a paged list, every page of which would be stored, restored and refetched in sequence. */
function truncatePages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams || pages.length <= MAX_RETAINED_PAGES) return data;
  return {
    pages: pages.slice(0, MAX_RETAINED_PAGES),
    pageParams: pageParams.slice(0, MAX_RETAINED_PAGES),
  };
}
