import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { BottomTabBarProps, BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

export function buildTabOptions(
  title: string,
  icon: LucideIcon,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => <Icon as={icon} size={24} color={focused ? 'primary' : 'muted'} />,
    tabBarBadge: badgeCount > 99 ? '99+' : badgeCount || undefined,
  };
}

/** Sizes each tab by its label. The default bar's equal widths clip "Department" at 320 pt. */
export function BottomTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      className="border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={focused}
              onPress={() => navigation.navigate(route.name)}
              className="min-h-14 min-w-12 grow items-center justify-center gap-0.5 py-1.5"
            >
              <View>
                {tabBarIcon?.({ focused, color: '', size: 24 })}
                {tabBarBadge !== undefined && (
                  <View className="absolute -top-1 left-4 w-10 items-start">
                    <Text
                      allowFontScaling={false}
                      className="min-w-4 overflow-hidden rounded-full bg-danger-fill px-1 text-center font-semibold text-xs text-on-fill"
                    >
                      {tabBarBadge}
                    </Text>
                  </View>
                )}
              </View>
              <Text
                maxFontSizeMultiplier={1.15}
                className={cn(
                  'text-xs',
                  focused ? 'font-semibold text-primary' : 'font-medium text-muted',
                )}
              >
                {title}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
