import { useIsFocused } from 'expo-router';
import { createContext, use } from 'react';

import { MINUTE_MS } from '@/lib/instants';

export const POLL_INTERVAL_MS = 10_000;

/** For data that need not be live. Most phones stay on Home, so its polls set the server's load. */
export const SLOW_POLL_INTERVAL_MS = MINUTE_MS;

/** True from the opening of a department until its incidents in progress have loaded or failed. */
export const IsStartingUpContext = createContext(false);

/** Returns query options that poll while the screen is focused and the app is in the foreground. */
export function usePolling(intervalMs = POLL_INTERVAL_MS) {
  return { refetchInterval: useIsFocused() && intervalMs } as const;
}

/** While true, a query of Home is disabled, so that a slow network carries the live incidents first. */
export function useIsStartingUp(): boolean {
  return use(IsStartingUpContext);
}
