import type { KeyValueStorage, SecureStorage } from '@/adapters/storage';

/** Not encrypted: the preview is for development data only. */
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export async function openBrowserStorage(): Promise<KeyValueStorage> {
  return {
    getItem: (key) => localStorage.getItem(key),
    setItem: (key, value) => localStorage.setItem(key, value),
    removeItem: (key) => localStorage.removeItem(key),
    listKeys: () => Object.keys(localStorage),
  };
}
