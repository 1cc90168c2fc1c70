import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { type ColorScheme, THEME_COLORS, WIDE_LAYOUT_MIN_WIDTH } from '@/lib/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Returns color values, for the props that cannot take a class name. */
export function useTheme() {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: THEME_COLORS[colorScheme] };
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
