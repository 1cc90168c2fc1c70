import type { Adapters } from '@/adapters';
import { createPreferencesStore } from '@/stores/preferences';

import { createConnectivity } from './connectivity';
import { loadSessionService } from './session';

export type Services = Awaited<ReturnType<typeof createServices>>;

const servicesByAdapters = new WeakMap<Adapters, Promise<Services>>();

async function createServices(adapters: Adapters) {
  const storage = await adapters.openStorage();
  const preferences = createPreferencesStore(storage);
  const connectivity = createConnectivity(adapters.network);
  const device = { adapters, storage, preferences, connectivity };
  return { ...device, session: await loadSessionService(device) };
}

/**
 * Builds the services once per process, outside React, so that background work can use them too.
 * It rejects while secure storage is unreadable, and the next call tries again.
 */
export function loadServices(adapters: Adapters): Promise<Services> {
  let services = servicesByAdapters.get(adapters);
  if (!services) {
    services = createServices(adapters);
    servicesByAdapters.set(adapters, services);
    services.catch(() => servicesByAdapters.delete(adapters));
  }
  return services;
}
