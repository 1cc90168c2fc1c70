import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import { type KeyValueStorage, type SecureStorage, SESSION_KEY } from '@/adapters/storage';

const STORAGE_IDENTITY_KEY = 'storage-identity';
const HAS_LAUNCHED_KEY = 'has-launched';

/** As base64 these are 32 characters, the longest key that MMKV accepts for AES-256. */
const ENCRYPTION_KEY_BYTE_COUNT = 24;

// Location sharing and the sync queue read these values while the screen is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The file name is stored with its key, so a file restored without the key is never opened. */
interface StorageIdentity {
  id: string;
  encryptionKey: string;
}

export const nativeSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

/** A read error propagates: generating a new key after one would orphan the stored drafts. */
async function loadStorageIdentity(): Promise<StorageIdentity> {
  const stored = await nativeSecureStorage.getItem(STORAGE_IDENTITY_KEY);
  if (stored !== null) return JSON.parse(stored) as StorageIdentity;

  const keyBytes = await getRandomBytesAsync(ENCRYPTION_KEY_BYTE_COUNT);
  const identity = { id: randomUUID(), encryptionKey: btoa(String.fromCharCode(...keyBytes)) };
  await nativeSecureStorage.setItem(STORAGE_IDENTITY_KEY, JSON.stringify(identity));
  return identity;
}

export async function openEncryptedStorage(): Promise<KeyValueStorage> {
  const mmkv = createMMKV({
    ...(await loadStorageIdentity()),
    encryptionType: 'AES-256',
    // The default discards the whole file after an interrupted write.
    recoveryStrategy: 'recover-on-error',
  });
  if (!mmkv.contains(HAS_LAUNCHED_KEY)) {
    // The iOS keychain outlives the app, and would sign the last user in to a new installation.
    await nativeSecureStorage.removeItem(SESSION_KEY);
    mmkv.set(HAS_LAUNCHED_KEY, true);
  }
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}
