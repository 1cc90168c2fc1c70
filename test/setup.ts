import 'react-native-gesture-handler/jestSetup';

import { Platform, ReactNativeVersion } from 'react-native';

import { toastStore } from '@/stores/toasts';

// Only libraries with native code or layout are mocked. The app's own modules never are.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottom-sheet-mock').bottomSheetMock);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = require('node:crypto');
  return { randomUUID, getRandomBytesAsync: async (count: number) => randomBytes(count) };
});

// Jest has no layout, and FlashList renders no row until it has measured one.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 2000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 80 }),
  };
});

// The preset reports version 1000.0, for which the drawer library falls back to a deprecated API.
Object.assign(Platform.constants.reactNativeVersion, ReactNativeVersion);

// React's development build captures a stack trace for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 15;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T20:32:00Z'), doNotFake: ['queueMicrotask'] });
  toastStore.setState({ toast: null });
});
