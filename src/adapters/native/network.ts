import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '@/adapters/network';

export const nativeNetwork: NetworkAdapter = {
  addConnectionListener(listener) {
    // By default NetInfo polls a Google host. The app's own requests already show reachability.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected !== null) listener(isConnected);
    });
  },
};
