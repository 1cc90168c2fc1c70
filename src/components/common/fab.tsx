import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import Plus from 'lucide-react-native/icons/plus';
import { use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '@/components/ui/button';
import { FIXED_BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '@/components/ui/font-scale';
import { FLOATING_SHADOW } from '@/lib/theme';

/** The space that a list leaves after its last row, so that the button covers none of it. */
export const FAB_CLEARANCE = 88;

/** The floating button that creates a record. */
export function Fab({ icon = Plus, ...props }: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      className="absolute rounded-full"
      style={{
        ...FLOATING_SHADOW,
        right: 16 + insets.right,
        bottom: 16 + (isAboveTabBar ? 0 : insets.bottom),
      }}
    >
      <MaxFontScaleContext value={FIXED_BAR_MAX_FONT_SCALE}>
        <Button icon={icon} className="min-h-14 rounded-full px-5" {...props} />
      </MaxFontScaleContext>
    </View>
  );
}
