import type { Config } from 'tailwindcss';

import { CONTENT_MAX_WIDTH, FONT_FAMILIES, THEME_COLORS } from './src/lib/theme';

const colorNames = Object.keys(THEME_COLORS.light);

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/adapters/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Inter is its own family on a phone, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--${name})`])),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: {
      '3xs': ['9px', '13px'],
      '2xs': ['10px', '13px'],
      xs: ['12px', '16px'],
      sm: ['14px', '20px'],
      base: ['16px', '22px'],
      lg: ['18px', '24px'],
      xl: ['20px', '26px'],
      '2xl': ['24px', '30px'],
      '3xl': ['32px', '38px'],
    },
    borderRadius: {
      none: '0',
      md: '6px',
      lg: '10px',
      xl: '12px',
      '2xl': '16px',
      '3xl': '24px',
      full: '9999px',
    },
    extend: { maxWidth: { content: `${CONTENT_MAX_WIDTH}px` } },
  },
} satisfies Config;
