import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import type { NetworkAdapter } from '@/adapters/network';
import { hasErrorCode, NetworkError } from '@/lib/errors';

/** Where one route fails and another answers, each retry would otherwise cause the next at once. */
const MIN_RECOVERY_INTERVAL_MS = 5000;

export type Connectivity = ReturnType<typeof createConnectivity>;

/** Tracks whether the server answers. Only a response ends the offline state. */
export function createConnectivity(network: NetworkAdapter) {
  const store = createStore(() => ({ isOffline: false }));
  const retryListeners = new Set<() => void>();
  let lastRecoveryAt = 0;
  const notifyRetryListeners = () => retryListeners.forEach((listener) => listener());

  network.addConnectionListener((isConnected) => {
    if (isConnected) notifyRetryListeners();
    else store.setState({ isOffline: true });
  });
  // The location task can launch the app in the background, where no screen may poll.
  focusManager.setFocused(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') notifyRetryListeners();
  });

  return {
    store,

    recordRequestResult(error?: unknown) {
      const isOffline = error instanceof NetworkError || hasErrorCode(error, 'service_unavailable');
      if (isOffline === store.getState().isOffline) return;
      store.setState({ isOffline });
      if (isOffline || Date.now() - lastRecoveryAt < MIN_RECOVERY_INTERVAL_MS) return;
      lastRecoveryAt = Date.now();
      notifyRetryListeners();
    },

    /** Calls `listener` on a new network, on return to the foreground or when the server is back. */
    addRetryListener(listener: () => void) {
      retryListeners.add(listener);
      return () => void retryListeners.delete(listener);
    },
  };
}
