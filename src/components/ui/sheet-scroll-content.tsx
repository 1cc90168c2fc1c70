import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Scrolling content for a tall sheet, which adds no bottom inset of its own. */
export function SheetScrollContent({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}>
      {children}
    </BottomSheetScrollView>
  );
}
