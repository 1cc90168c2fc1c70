/** The library's own background and handle are announced as sliders that adjust nothing. */

import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/translations';

/** Keeps VoiceOver out of the screen behind the sheet, which is this view's sibling. */
export function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

export function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel={t('common.dismiss')}
    />
  );
}

export function SheetBackground() {
  return <View className="absolute inset-0 rounded-t-3xl bg-surface" />;
}

export function SheetHandle() {
  return (
    <View className="items-center p-2.5">
      <View className="h-1 w-11 rounded-full bg-input-border" />
    </View>
  );
}
