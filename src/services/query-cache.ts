import {
  dehydrate,
  type DehydratedState,
  hydrate,
  type InfiniteData,
  type Query,
  QueryClient,
} from '@tanstack/react-query';

import { createScopedStorage, type KeyValueStorage } from '@/adapters/storage';
import { isRejection } from '@/lib/errors';
import { MINUTE_MS } from '@/lib/instants';

const QUERY_SCOPE = 'queries';

/** Increment it when a response changes shape. Stored queries of another version are deleted. */
const CACHE_VERSION = 1;

const MAX_CACHED_QUERIES = 400;
const MAX_RETAINED_PAGES = 5;
const STALE_TIME_MS = 5000;

interface StoredQuery {
  version: number;
  query: DehydratedState['queries'][number];
}

/** Creates a query client whose results are in `storage` and are restored before the first render. */
export function createQueryCache(parentStorage: KeyValueStorage) {
  const storage = createScopedStorage(parentStorage, QUERY_SCOPE);
  const queryClient = new QueryClient({
    defaultOptions: {
      // Only a request shows whether the server answers, so none is paused. `Connectivity` decides
      // when to retry, and `evictOldestQuery` bounds the cache in place of a timer.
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

  /** Each query has its own key, so a poll never rewrites the whole cache. */
  function storeQuery(query: Query) {
    const stored = storedStates.get(query);
    const isUnchanged = stored !== undefined && stored.data === query.state.data;
    if (isUnchanged && query.state.dataUpdatedAt - stored.dataUpdatedAt < MINUTE_MS) return;

    const { queries } = dehydrate(queryClient, {
      shouldDehydrateQuery: (other) => other === query,
      serializeData: truncatePages,
    });
    storage.setItem(query.queryHash, JSON.stringify({ version: CACHE_VERSION, query: queries[0] }));
    storedStates.set(query, query.state);
  }

  function evictOldestQuery() {
    if (cache.getAll().length <= MAX_CACHED_QUERIES) return;
    const [oldest] = cache
      .findAll({ fetchStatus: 'idle', predicate: (query) => query.getObserversCount() === 0 })
      .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt);
    if (oldest) cache.remove(oldest);
  }

  hydrate(queryClient, { mutations: [], queries: readStoredQueries(storage) });

  const unsubscribe = cache.subscribe((event) => {
    if (event.type === 'removed') storage.removeItem(event.query.queryHash);
    if (event.type === 'observerRemoved' && event.query.getObserversCount() === 0) {
      const data = truncatePages(event.query.state.data);
      if (data !== event.query.state.data) event.query.setState({ data });
    }
    if (event.type !== 'updated') return;
    if (event.action.type === 'success') {
      storeQuery(event.query);
      evictOldestQuery();
    } else if (event.action.type === 'error' && isRejection(event.action.error)) {
      // The record is gone, or the member may no longer read it.
      storage.removeItem(event.query.queryHash);
      storedStates.delete(event.query);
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

/** Returns null for a corrupt entry, which would otherwise crash every launch. */
function parseStoredQuery(json: string | null): StoredQuery | null {
  try {
    return JSON.parse(json ?? 'null') as StoredQuery | null;
  } catch {
    return null;
  }
}

function readStoredQueries(storage: KeyValueStorage) {
  const queries = [];
  for (const key of storage.listKeys()) {
    const stored = parseStoredQuery(storage.getItem(key));
    if (stored?.version === CACHE_VERSION) queries.push(stored.query);
    else storage.removeItem(key);
  }
  return queries;
}

/** Deletes the queries of every cache under `storage`, whether or not that cache is open. */
export function deleteStoredQueries(storage: KeyValueStorage) {
  for (const key of storage.listKeys()) {
    if (key.split('/').includes(QUERY_SCOPE)) storage.removeItem(key);
  }
}
