import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { ServerPolicy } from '@/lib/server-url';

import type { DatePickerProps } from './date-picker';
import type { FilesAdapter } from './files';
import type { ImagesAdapter } from './images';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { NetworkAdapter } from './network';
import type { PrintingAdapter } from './printing';
import type { SharingAdapter } from './sharing';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Everything that the app needs from the device and that cannot run outside a phone. */
export interface Adapters {
  httpAdapter: AxiosAdapter;
  serverPolicy: ServerPolicy;
  secureStorage: SecureStorage;
  openStorage: () => Promise<KeyValueStorage>;
  network: NetworkAdapter;
  sharing: SharingAdapter;
  files: FilesAdapter;
  images: ImagesAdapter;
  printing: PrintingAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  DatePicker: ComponentType<DatePickerProps>;
}
