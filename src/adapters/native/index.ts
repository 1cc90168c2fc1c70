import { getAdapter } from 'axios';

import type { Adapters } from '@/adapters';

import { NativeDatePicker } from './date-picker';
import { nativeNetwork } from './network';
import { nativeSharing } from './sharing';
import { nativeSecureStorage, openEncryptedStorage } from './storage';

export const nativeAdapters: Adapters = {
  httpAdapter: getAdapter('xhr'),
  secureStorage: nativeSecureStorage,
  openStorage: openEncryptedStorage,
  network: nativeNetwork,
  sharing: nativeSharing,
  DatePicker: NativeDatePicker,
};
