import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { useDebouncedValue } from '@/hooks/common/use-debounced-value';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/gestures';
import { doubleTapGuardStore } from '@/stores/double-tap-guard';

/** Intercepts every press for `DOUBLE_TAP_TIMEOUT_MS` after `startDoubleTapGuard`. */
export function DoubleTapGuard() {
  const { startCount } = useStore(doubleTapGuardStore);
  const elapsedStartCount = useDebouncedValue(startCount, DOUBLE_TAP_TIMEOUT_MS);
  if (startCount === elapsedStartCount) return null;
  return (
    // A sheet's backdrop uses a tap gesture, and Android's gesture hit test skips a transparent
    // view that has no handler.
    <GestureDetector gesture={Gesture.Tap().withTestId('double-tap-guard')}>
      <View testID="double-tap-guard" collapsable={false} className="absolute inset-0" />
    </GestureDetector>
  );
}
