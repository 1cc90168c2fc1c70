import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import Plus from 'lucide-react-native/icons/plus';
import { use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '@/components/ui/button';
import { FIXED_BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { useIsLargeTextLayout } from '@/hooks/common/use-layout';
import { FLOATING_SHADOW } from '@/lib/theme';

/** The space that a list leaves after its last row, so that the button covers none of it. */
export const FAB_CLEARANCE = 88;

type FabProps = Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;

/** The floating button that creates a record. With large text, a label would cover the list. */
export function Fab({ icon = Plus, label, onPress }: FabProps) {
  const isIconOnly = useIsLargeTextLayout();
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
      {isIconOnly ? (
        <Pressable
          aria-label={label}
          onPress={() => onPress()}
          className="h-14 w-14 items-center justify-center rounded-full bg-primary-fill"
        >
          <Icon as={icon} size={28} color="on-fill" />
        </Pressable>
      ) : (
        <MaxFontScaleContext value={FIXED_BAR_MAX_FONT_SCALE}>
          <Button
            icon={icon}
            label={label}
            onPress={onPress}
            className="min-h-14 rounded-full px-5"
          />
        </MaxFontScaleContext>
      )}
    </View>
  );
}
