import type { Adapters } from '@/adapters';

import { NativeDatePicker } from './date-picker';
import { nativeFiles } from './files';
import { nativeHttpAdapter } from './http';
import { nativeImages } from './images';
import { nativeLocation } from './location';
import { createNativeMap } from './map';
import { nativeNetwork } from './network';
import { nativePrinting } from './printing';
import { nativeSharing } from './sharing';
import { nativeSecureStorage, openEncryptedStorage } from './storage';

export const nativeAdapters: Adapters = {
  httpAdapter: nativeHttpAdapter,
  serverPolicy: { allowsPlainHttp: __DEV__ },
  secureStorage: nativeSecureStorage,
  openStorage: openEncryptedStorage,
  network: nativeNetwork,
  sharing: nativeSharing,
  files: nativeFiles,
  images: nativeImages,
  printing: nativePrinting,
  location: nativeLocation,
  map: createNativeMap(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  DatePicker: NativeDatePicker,
};
