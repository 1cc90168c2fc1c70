import type { StoreApi } from 'zustand';

import type { Adapters } from '@/adapters';
import type { KeyValueStorage } from '@/adapters/storage';
import type { Preferences } from '@/stores/preferences';

import type { Connectivity } from './connectivity';

/** The services that exist whether or not anyone is signed in. */
export interface DeviceServices {
  adapters: Adapters;
  storage: KeyValueStorage;
  preferences: StoreApi<Preferences>;
  connectivity: Connectivity;
}
