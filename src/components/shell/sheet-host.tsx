import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsSheetOpen } from '@/hooks/common/use-is-sheet-open';

/** Draws sheets over `children`, and hides those from TalkBack, which has no modal views. */
export function SheetHost({ children }: { children: ReactNode }) {
  const isCovered = useIsSheetOpen();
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
    </BottomSheetModalProvider>
  );
}
