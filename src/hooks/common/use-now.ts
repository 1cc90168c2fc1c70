import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const DEFAULT_INTERVAL_MS = 30_000;

/** Calls `listener` every `intervalMs`, and on return to the foreground. */
function addClockListener(listener: () => void, intervalMs = DEFAULT_INTERVAL_MS) {
  const timer = setInterval(listener, intervalMs);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the current time, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs?: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => addClockListener(() => setNow(Date.now()), intervalMs), [intervalMs]);
  return now;
}

/** Returns `select` of the current time, and renders again only when that has changed. */
export function useClockValue(select: (now: number) => string): string {
  return useSyncExternalStore(addClockListener, () => select(Date.now()));
}
