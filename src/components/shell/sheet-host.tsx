import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDebouncedValue } from '@/hooks/common/use-debounced-value';
import { useIsSheetOpen } from '@/hooks/common/use-is-sheet-open';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/gestures';

/** Draws sheets over `children`, and hides those from TalkBack, which has no modal views. */
export function SheetHost({ children }: { children: ReactNode }) {
  const isCovered = useIsSheetOpen();
  const wasCovered = useDebouncedValue(isCovered, DOUBLE_TAP_TIMEOUT_MS);
  return (
    <BottomSheetModalProvider>
      <View
        // A view that stops being flattened remounts its native children.
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
      {/* A sheet unmounts at once, so the second press of a double tap would reach the screen. */}
      {wasCovered && !isCovered && <View collapsable={false} className="absolute inset-0" />}
    </BottomSheetModalProvider>
  );
}
