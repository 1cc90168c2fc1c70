import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** Longer than the interval between the two presses of a double tap. */
export const FOCUS_SETTLE_MS = 500;

/**
 * Returns true once the screen has been focused for `FOCUS_SETTLE_MS`. An earlier press can be the
 * second of a double tap on the previous screen's button at the same position.
 */
export function useIsFocusSettled(): boolean {
  const [isSettled, setIsSettled] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsSettled(true), FOCUS_SETTLE_MS);
      return () => {
        clearTimeout(timer);
        setIsSettled(false);
      };
    }, []),
  );

  return isSettled;
}
