import { useIsFocused } from 'expo-router';

export const POLL_INTERVAL_MS = 10_000;

/** Returns the query options that poll while the screen is focused and the app is in front. */
export function usePolling() {
  return { refetchInterval: useIsFocused() && POLL_INTERVAL_MS } as const;
}
