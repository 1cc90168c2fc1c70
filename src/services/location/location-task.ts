import type { Adapters } from '@/adapters';
import { loadServices } from '@/services';

/** Call it at an entry point's module scope: a background launch renders no component. */
export function registerLocationTask(adapters: Adapters): void {
  adapters.location.defineTask(async (position) => {
    const { account } = (await loadServices(adapters)).session.store.getState();
    if (!account) await adapters.location.stopUpdates();
    else if (position) await account.locationSharing.handlePosition(position);
    else account.locationSharing.resumeSharing();
  });
}
