import {
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@/hooks/common/use-back-handler';
import { useContextBridge } from '@/hooks/common/use-context-bridge';
import { registerOpenSheet } from '@/stores/sheets';
import { hideToast } from '@/stores/toasts';

import { SheetBackdrop, SheetBackground, SheetContainer, SheetHandle } from './sheet-parts';
import { Text } from './text';

const SHEET_MAX_WIDTH = 560;
/** With less room than this at the default text size, `headerAction` wraps under the title. */
const TITLE_MIN_WIDTH = 112;
/** The backdrop takes touches until the animation ends, which iOS's default spring delays. */
const ANIMATION_DURATION_MS = 250;
const MAX_HEIGHT_PERCENT = 92;
const TALL_SNAP_POINTS = [`${MAX_HEIGHT_PERCENT}%`];

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  headerAction?: ReactNode;
  /** Takes most of the screen, for children that scroll by themselves. */
  isTall?: boolean;
  children: ReactNode;
}

/** The app's one bottom sheet. A form with text fields is a screen, never a sheet. */
export function Sheet(props: SheetProps) {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, headerAction, isTall = false, onClose, children }: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const provideContexts = useContextBridge();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: ANIMATION_DURATION_MS });

  useBackHandler(true, onClose);
  useEffect(() => registerOpenSheet(), []);
  useLayoutEffect(() => {
    const modal = modalRef.current;
    // Either would cover the sheet.
    Keyboard.dismiss();
    hideToast();
    modal?.present();
    // A modal that unmounts before its opening animation has started stays in its portal,
    // unless it was dismissed before the portal's own cleanup.
    return () => modal?.dismiss();
  }, []);

  const content = provideContexts(
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className={isTall ? 'flex-1' : undefined}
      style={{ paddingBottom: isTall ? 0 : insets.bottom + 16 }}
    >
      <View className="min-h-12 flex-row flex-wrap items-center gap-x-3 px-4 pb-1">
        <Text
          variant="heading"
          role="heading"
          className="shrink grow py-2.5"
          style={{ flexBasis: TITLE_MIN_WIDTH * fontScale }}
        >
          {title}
        </Text>
        {headerAction}
      </View>
      {children}
    </View>,
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // An unmounted sheet also reports its dismissal, by when the next sheet may be open.
      onDismiss={() => modalRef.current && onClose()}
      stackBehavior="push"
      animationConfigs={animationConfigs}
      // The default makes the sheet one element, which hides its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      // Dragging the content would take vertical swipes from the wheels of the iOS date picker.
      enableContentPanningGesture={false}
      enableDynamicSizing={!isTall}
      maxDynamicContentSize={((height - insets.top) * MAX_HEIGHT_PERCENT) / 100}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - SHEET_MAX_WIDTH) / 2) }}
    >
      {isTall ? content : <BottomSheetScrollView>{content}</BottomSheetScrollView>}
    </BottomSheetModal>
  );
}
