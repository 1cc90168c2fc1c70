import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import type { LocationAccess, LocationAdapter } from '@/adapters/location';
import type { Position } from '@/lib/location';
import { t } from '@/translations';

const TASK_NAME = 'location-sharing';
const ANDROID_UPDATE_INTERVAL_MS = 2000;

/** Large enough that the position shows as approximate. */
const UNKNOWN_ACCURACY_M = 1000;

function toPosition({ coords, timestamp }: Location.LocationObject): Position {
  const { latitude, longitude, accuracy, heading } = coords;
  return {
    lat: latitude,
    lng: longitude,
    // iOS reports an unknown value as a negative number.
    accuracyM: accuracy !== null && accuracy >= 0 ? accuracy : UNKNOWN_ACCURACY_M,
    heading: heading !== null && heading >= 0 ? heading : null,
    measuredAt: timestamp,
  };
}

async function resolveAccess(
  getPermission: () => Promise<Location.LocationPermissionResponse>,
): Promise<LocationAccess> {
  // With location services off, iOS reports every app's permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesDisabled';
  return (await getPermission()).status;
}

export const nativeLocation: LocationAdapter = {
  defineTask(task) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      TASK_NAME,
      ({ data, error }) => {
        const latest = error ? undefined : data.locations.at(-1);
        return task(latest ? toPosition(latest) : null);
      },
    );
  },

  getAccess: () => resolveAccess(Location.getForegroundPermissionsAsync),
  requestAccess: () => resolveAccess(Location.requestForegroundPermissionsAsync),

  startUpdates: () =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      // Android requires both intervals to pass, so any distance would silence a stationary phone.
      distanceInterval: 0,
      timeInterval: ANDROID_UPDATE_INTERVAL_MS,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t('location.sharing'),
        notificationBody: t('location.notificationBody'),
      },
    }),

  async stopUpdates() {
    // Stopping a task that is not registered throws.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  getCurrentPosition: async () =>
    toPosition(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),

  async openSettings() {
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  },
};
