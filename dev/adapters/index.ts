import { getAdapter } from 'axios';

import type { Adapters } from '@/adapters';

import { BrowserDatePicker } from './date-picker';
import { browserNetwork } from './network';
import { browserSharing } from './sharing';
import { browserSecureStorage, openBrowserStorage } from './storage';

export const browserAdapters: Adapters = {
  httpAdapter: getAdapter('xhr'),
  secureStorage: browserSecureStorage,
  openStorage: openBrowserStorage,
  network: browserNetwork,
  sharing: browserSharing,
  DatePicker: BrowserDatePicker,
};
