import type { NetworkAdapter } from '@/adapters/network';

export const browserNetwork: NetworkAdapter = {
  addConnectionListener(listener) {
    window.addEventListener('online', () => listener(true));
    window.addEventListener('offline', () => listener(false));
  },
};
