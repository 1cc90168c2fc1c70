import type { Adapters } from '@/adapters';
import { nativeHttpAdapter } from '@/adapters/native/http';

import { BrowserDatePicker } from './date-picker';
import { browserFiles } from './files';
import { browserImages } from './images';
import { browserLocation } from './location';
import { browserMap } from './map';
import { browserNetwork } from './network';
import { browserPrinting } from './printing';
import { browserSharing } from './sharing';
import { browserSecureStorage, openBrowserStorage } from './storage';

export const browserAdapters: Adapters = {
  httpAdapter: nativeHttpAdapter,
  serverPolicy: { allowsPlainHttp: true },
  secureStorage: browserSecureStorage,
  openStorage: openBrowserStorage,
  network: browserNetwork,
  sharing: browserSharing,
  files: browserFiles,
  images: browserImages,
  printing: browserPrinting,
  location: browserLocation,
  map: browserMap,
  DatePicker: BrowserDatePicker,
};
