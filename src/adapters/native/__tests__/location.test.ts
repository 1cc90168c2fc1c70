import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { nativeLocation } from '../location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
// It has no background permission function, so calling one fails the test.
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

function buildLocation(coords: object, timestamp = 1000) {
  return {
    coords: { latitude: 44.5, longitude: -89.5, accuracy: 8, heading: 90, ...coords },
    timestamp,
  };
}

async function runTask(body: object) {
  const task = jest.fn();
  nativeLocation.defineTask(task);
  await TaskManager.defineTask.mock.lastCall[1](body);
  return task.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

test('requestAccess asks for the foreground permission', async () => {
  expect(await nativeLocation.requestAccess()).toBe('granted');
});

test('getAccess shows no prompt', async () => {
  expect(await nativeLocation.getAccess()).toBe('undetermined');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('disabled location services take precedence over the permission', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await nativeLocation.requestAccess()).toBe('servicesDisabled');
});

test('the defined task starts with the options for background and stationary updates', async () => {
  nativeLocation.defineTask(jest.fn());

  await nativeLocation.startUpdates();

  expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
    TaskManager.defineTask.mock.lastCall[0],
    {
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: 'Sharing your location with dispatch' },
    },
  ]);
});

test.each([true, false])(
  'stopUpdates stops only a started task (started: %s)',
  async (isStarted) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(isStarted);

    await nativeLocation.stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(Number(isStarted));
  },
);

test('the task receives the last position of a batch', async () => {
  const locations = [buildLocation({}), buildLocation({ latitude: 44.6 }, 2000)];

  expect(await runTask({ data: { locations } })).toEqual({
    lat: 44.6,
    lng: -89.5,
    accuracyM: 8,
    heading: 90,
    measuredAt: 2000,
  });
});

test('a negative heading and accuracy are read as unknown', async () => {
  const locations = [buildLocation({ heading: -1, accuracy: -1 })];

  expect(await runTask({ data: { locations } })).toMatchObject({ heading: null, accuracyM: 1000 });
});

test('the task receives null for an error', async () => {
  expect(await runTask({ data: null, error: { code: 1, message: 'denied' } })).toBeNull();
});

test('with location services disabled, only Android opens the location settings', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  await nativeLocation.openSettings();

  expect(Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled();
});
