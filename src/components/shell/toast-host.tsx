import { cn } from '@gluestack-ui/utils/nativewind-utils';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { FIXED_BAR_MAX_FONT_SCALE } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { FLOATING_SHADOW, TONE_CLASSES } from '@/lib/theme';
import { hideToast, toastStore } from '@/stores/toasts';

import { sidebarStore } from './sidebar-store';

const DURATIONS_MS = { success: 2500, danger: 7000 };
/** Clears a screen's footer, and the floating button above the tab bar. */
const BOTTOM_OFFSET = 172;
/** Keeps the toast inside a landscape window while the keyboard is open. */
const MIN_TOP_CLEARANCE = 120;

/** Shows the current toast near the thumb, above the keyboard. It never takes a touch. */
export function ToastHost() {
  const { toast } = useStore(toastStore);
  const { width: sidebarWidth } = useStore(sidebarStore);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const maxBottom = useWindowDimensions().height - MIN_TOP_CLEARANCE;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{
        bottom: Math.min(Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET, maxBottom),
        paddingLeft: Math.max(insets.left, sidebarWidth),
        paddingRight: insets.right,
        pointerEvents: 'none',
      }}
    >
      <View
        role="status"
        className="max-w-full flex-row items-center gap-3 rounded-xl bg-foreground py-3 pl-3 pr-4"
        style={FLOATING_SHADOW}
      >
        <View className={cn('rounded-full p-1', TONE_CLASSES[toast.tone].fill)}>
          <Icon as={toast.tone === 'success' ? Check : TriangleAlert} color="on-fill" size={16} />
        </View>
        <Text
          variant="label"
          maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
          className="shrink text-surface"
        >
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
