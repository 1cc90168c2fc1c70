/** The entry of `SecureStorage` that holds the signed-in user's tokens. */
export const SESSION_KEY = 'session';

/** The keychain or keystore. A call can reject, for example before the phone's first unlock. */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Synchronous, encrypted storage for preferences, drafts, the sync queue and cached responses. */
export interface KeyValueStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
  listKeys: () => string[];
}

/** Returns the part of `storage` under `scope`, such as one account or one department. */
export function createScopedStorage(storage: KeyValueStorage, scope: string): KeyValueStorage {
  const prefix = `${encodeURIComponent(scope)}/`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    listKeys: () =>
      storage
        .listKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
