import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import { openEncryptedStorage } from '../storage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  SecureStore.getItemAsync.mockResolvedValue(null);
  const keys = new Set();
  createMMKV.mockReturnValue({ contains: (key) => keys.has(key), set: (key) => keys.add(key) });
});

test('the first launch stores a key that is readable while the screen is locked', async () => {
  await openEncryptedStorage();

  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: 'after-first-unlock',
  });
});

test('the generated key has the 32 bytes that MMKV takes for AES-256', async () => {
  await openEncryptedStorage();

  expect(createMMKV.mock.lastCall[0]).toMatchObject({
    encryptionType: 'AES-256',
    encryptionKey: expect.stringMatching(/^[\w+/]{32}$/),
  });
});

test('a later launch opens the same file with the same key', async () => {
  await openEncryptedStorage();
  SecureStore.getItemAsync.mockResolvedValue(SecureStore.setItemAsync.mock.lastCall[1]);

  await openEncryptedStorage();

  expect(createMMKV.mock.calls[1]).toEqual(createMMKV.mock.calls[0]);
});

test('a read error does not generate a new key', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('locked'));

  await expect(openEncryptedStorage()).rejects.toThrow('locked');

  expect(SecureStore.setItemAsync).not.toHaveBeenCalled();
});

test('only the first launch of an installation deletes the session in the keychain', async () => {
  await openEncryptedStorage();
  await openEncryptedStorage();

  expect(SecureStore.deleteItemAsync.mock.calls).toEqual([['session', expect.anything()]]);
});
