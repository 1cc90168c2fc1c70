import NetInfo from '@react-native-community/netinfo';

import { nativeNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('the third-party reachability probe is disabled', () => {
  nativeNetwork.addConnectionListener(jest.fn());

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('an unknown connection state is not reported', () => {
  const listener = jest.fn();
  nativeNetwork.addConnectionListener(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [null, false, true].forEach((isConnected) => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
