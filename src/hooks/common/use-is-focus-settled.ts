import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useIsSheetOpen } from './use-is-sheet-open';

/** Longer than the interval between the two presses of a double tap. */
export const FOCUS_SETTLE_MS = 500;

/**
 * Returns true once the screen has been focused, with no sheet open, for `FOCUS_SETTLE_MS`. An
 * earlier press can be the second of a double tap on a button of the previous screen or the sheet.
 */
export function useIsFocusSettled(): boolean {
  const isSheetOpen = useIsSheetOpen();
  const [isSettled, setIsSettled] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (isSheetOpen) return;
      const timer = setTimeout(() => setIsSettled(true), FOCUS_SETTLE_MS);
      return () => {
        clearTimeout(timer);
        setIsSettled(false);
      };
    }, [isSheetOpen]),
  );

  return isSettled;
}
