import type { KeyValueStorage } from '@/adapters/storage';
import type { CalendarView } from '@/lib/calendar';
import type { ColorScheme } from '@/lib/theme';

import { createPersistedStore } from './persisted-store';

export type ThemePreference = ColorScheme | 'system';

/** Settings of this phone, whoever is signed in. */
export interface Preferences {
  /** The address that the member entered, which overrides the one in the build. */
  customServerUrl: string | null;
  theme: ThemePreference;
  /** Null until the member has chosen one. */
  calendarView: CalendarView | null;
  isLocationSharingEnabled: boolean;
}

export function createPreferencesStore(storage: KeyValueStorage) {
  return createPersistedStore<Preferences>(storage, {
    name: 'preferences',
    version: 1,
    initialState: {
      customServerUrl: null,
      theme: 'system',
      calendarView: null,
      isLocationSharingEnabled: true,
    },
  });
}
