import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/gestures';

/**
 * Returns true once the screen has been focused for `DOUBLE_TAP_TIMEOUT_MS`. An earlier press can
 * be the second of a double tap on the previous screen's button at the same position.
 */
export function useIsFocusSettled(): boolean {
  const [isSettled, setIsSettled] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsSettled(true), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timer);
        setIsSettled(false);
      };
    }, []),
  );

  return isSettled;
}
