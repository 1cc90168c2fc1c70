import { createStore } from 'zustand';

import type { LocationAccess, LocationAdapter } from '@/adapters/location';

/** Android's quick settings turn location off or on without any event that reaches the app. */
const ACCESS_CHECK_INTERVAL_MS = 15_000;

export type SubscriptionStatus =
  'stopped' | 'awaitingPosition' | 'receiving' | 'startFailed' | Exclude<LocationAccess, 'granted'>;

/** Starts and stops the system's location updates, one operation at a time. */
export function createLocationSubscription(location: LocationAdapter) {
  const store = createStore<{ status: SubscriptionStatus }>(() => ({ status: 'stopped' }));
  let isEnabled = false;
  let lastOperation = Promise.resolve();
  let accessTimer: ReturnType<typeof setInterval> | undefined;

  async function applyState(shouldPrompt: boolean) {
    const readAccess = shouldPrompt ? location.requestAccess : location.getAccess;
    const access = isEnabled ? await readAccess() : 'stopped';
    if (access !== 'granted') {
      store.setState({ status: access });
      await location.stopUpdates();
      return;
    }
    const { status } = store.getState();
    // `isEnabled` can have changed while the prompt was open.
    if (!isEnabled || status === 'awaitingPosition' || status === 'receiving') return;
    await location.startUpdates();
    store.setState({ status: 'awaitingPosition' });
  }

  function refreshSubscription({ shouldPrompt = false } = {}) {
    lastOperation = lastOperation
      .then(() => applyState(shouldPrompt))
      .catch(() => store.setState({ status: isEnabled ? 'startFailed' : 'stopped' }));
  }

  return {
    store,
    refreshSubscription,

    setEnabled(value: boolean, { shouldPrompt = false } = {}) {
      isEnabled = value;
      clearInterval(accessTimer);
      if (value) accessTimer = setInterval(() => refreshSubscription(), ACCESS_CHECK_INTERVAL_MS);
      refreshSubscription({ shouldPrompt });
    },

    recordUpdate() {
      if (!isEnabled) refreshSubscription();
      else if (store.getState().status === 'awaitingPosition')
        store.setState({ status: 'receiving' });
    },
  };
}
