import { createContext, use } from 'react';

import { type ColorScheme, THEME_COLORS } from '@/lib/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Returns color values, for the props that cannot take a class name. */
export function useTheme() {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: THEME_COLORS[colorScheme] };
}
