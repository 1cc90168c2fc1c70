import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState } from 'react';

/**
 * Returns the `key` of a form that writes every edit to `draftStore`. A second form above it can
 * edit, save or discard the same draft, so a change made while it was covered remounts it.
 */
export function useDraftFormKey(draftStore: { getState: () => unknown }): number {
  const isFocused = useIsFocused();
  const [key, setKey] = useState(0);

  useLayoutEffect(() => {
    if (isFocused) return;
    const stateAtBlur = draftStore.getState();
    return () => {
      if (draftStore.getState() !== stateAtBlur) setKey((previous) => previous + 1);
    };
  }, [isFocused, draftStore]);

  return key;
}
