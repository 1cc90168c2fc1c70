import type { DehydratedState } from '@tanstack/react-query';

import { createScopedStorage, type KeyValueStorage } from '@/adapters/storage';

const QUERY_SCOPE = 'queries';

/** Increment it when a response changes shape. Stored queries of another version are deleted. */
const CACHE_VERSION = 1;

type DehydratedQuery = DehydratedState['queries'][number];

interface StoredQuery {
  version: number;
  query: DehydratedQuery;
}

/** Returns null for a corrupt entry, which would otherwise crash every launch. */
function parseStoredQuery(json: string): StoredQuery | null {
  try {
    return JSON.parse(json) as StoredQuery | null;
  } catch {
    return null;
  }
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Each query has its own storage key, so that a poll never rewrites the whole cache. */
export function createStoredQueries(parentStorage: KeyValueStorage) {
  const storage = createScopedStorage(parentStorage, QUERY_SCOPE);
  const sizesByHash = new Map<string, number>();

  return {
    getSizeBytes: () => [...sizesByHash.values()].reduce((sum, size) => sum + size, 0),

    readQueries: (): DehydratedQuery[] =>
      storage.listKeys().flatMap((queryHash) => {
        const json = storage.getItem(queryHash) ?? '';
        const stored = parseStoredQuery(json);
        if (stored?.version !== CACHE_VERSION) {
          storage.removeItem(queryHash);
          return [];
        }
        sizesByHash.set(queryHash, countBytes(json));
        return stored.query;
      }),

    writeQuery(query: DehydratedQuery) {
      const json = JSON.stringify({ version: CACHE_VERSION, query } satisfies StoredQuery);
      storage.setItem(query.queryHash, json);
      sizesByHash.set(query.queryHash, countBytes(json));
    },

    deleteQuery(queryHash: string) {
      storage.removeItem(queryHash);
      sizesByHash.delete(queryHash);
    },
  };
}

/** Deletes the queries of every cache under `storage`, whether or not that cache is open. */
export function deleteStoredQueries(storage: KeyValueStorage) {
  for (const key of storage.listKeys()) {
    if (key.split('/').includes(QUERY_SCOPE)) storage.removeItem(key);
  }
}
