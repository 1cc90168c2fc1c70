import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { ColorSchemeContext } from '@/hooks/common/use-theme';
import { THEME_COLORS } from '@/lib/theme';
import type { ThemePreference } from '@/stores/preferences';

const THEME_VARIABLES = { light: vars(THEME_COLORS.light), dark: vars(THEME_COLORS.dark) };

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  // System dialogs, such as the date picker and the share sheet, follow this setting.
  useEffect(() => nativeColorScheme.set(preference), [preference]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={THEME_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
