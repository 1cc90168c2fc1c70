import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { useDebouncedValue } from '@/hooks/common/use-debounced-value';
import { useIsSheetOpen } from '@/hooks/common/use-is-sheet-open';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/gestures';
import { sheetStore } from '@/stores/sheets';

/**
 * Intercepts presses for `DOUBLE_TAP_TIMEOUT_MS` after a sheet opens or closes. The second press of
 * a double tap would otherwise hit a button of the moving sheet, or of the screen under it.
 */
function DoubleTapGuard() {
  const changeCount = useStore(sheetStore, (state) => state.changeCount);
  const settledChangeCount = useDebouncedValue(changeCount, DOUBLE_TAP_TIMEOUT_MS);
  if (changeCount === settledChangeCount) return null;
  return (
    // The backdrop's tap is a gesture, and Android's gesture hit test skips a transparent view
    // that has no handler.
    <GestureDetector gesture={Gesture.Tap().withTestId('double-tap-guard')}>
      <View testID="double-tap-guard" collapsable={false} className="absolute inset-0" />
    </GestureDetector>
  );
}

/** Draws sheets over `children`, and hides those from TalkBack, which has no modal views. */
export function SheetHost({ children }: { children: ReactNode }) {
  const isCovered = useIsSheetOpen();
  return (
    <>
      <BottomSheetModalProvider>
        <View
          // A view that stops being flattened remounts its native children.
          collapsable={false}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
      {/* The provider draws its sheets over its children, so the guard must follow it. */}
      <DoubleTapGuard />
    </>
  );
}
