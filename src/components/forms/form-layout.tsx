import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn, ScreenFooter } from '@/components/common/screen';
import { useIsShortLayout } from '@/hooks/common/use-layout';

import { ScrollToViewContext } from './field';

/** Leaves room for the message under the focused field. */
const FIELD_MARGIN = 40;

/** Scrolling fields above a footer. The focused field stays above the keyboard. */
export function FormLayout({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const insets = useSafeAreaInsets();
  // A short window cannot fit the footer above the keyboard.
  const isFooterSticky = !useIsShortLayout();

  function scrollToView(view: View) {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - FIELD_MARGIN) }),
    );
  }

  return (
    <ScrollToViewContext value={scrollToView}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(isFooterSticky ? footerHeight - insets.bottom : 0) + FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View ref={contentRef} collapsable={false}>
          <ContentColumn className="gap-3 py-3">{children}</ContentColumn>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView enabled={isFooterSticky} offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </ScrollToViewContext>
  );
}
