/** The design tokens. Tailwind exposes each color by name, as in `bg-danger-tint`. */

const FILL_COLORS = {
  'primary-fill': '#2563EB',
  'danger-fill': '#DC2626',
  'warning-fill': '#F59E0B',
  'success-fill': '#15803D',
  'neutral-fill': '#556274',
  'on-fill': '#FFFFFF',
  'on-warning-fill': '#1C1300',
  // Text on a white control inside a filled card, which looks the same in both themes.
  'danger-on-white': '#B91C1C',
  'warning-on-white': '#92400E',
  scrim: '#020617',
  // The NFPA 704 placard.
  'nfpa-health': '#1D4ED8',
  'nfpa-flammability': '#DC2626',
  'nfpa-instability': '#FACC15',
  'nfpa-special': '#FFFFFF',
  'nfpa-ink': '#0F172A',
};

const LIGHT_COLORS = {
  ...FILL_COLORS,
  background: '#F1F5F9',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  'input-border': '#CBD5E1',
  foreground: '#0F172A',
  muted: '#556274',
  primary: '#1D4ED8',
  'primary-tint': '#DBEAFE',
  danger: '#B91C1C',
  'danger-tint': '#FEE2E2',
  warning: '#92400E',
  'warning-tint': '#FEF3C7',
  success: '#166534',
  'success-tint': '#DCFCE7',
  neutral: '#334155',
  'neutral-tint': '#E2E8F0',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  ...FILL_COLORS,
  background: '#0B1220',
  surface: '#172033',
  border: '#273349',
  'input-border': '#475569',
  foreground: '#F1F5F9',
  muted: '#9AA8BC',
  primary: '#93C5FD',
  'primary-tint': '#1B2F57',
  danger: '#FCA5A5',
  'danger-tint': '#451A1F',
  warning: '#FCD34D',
  'warning-tint': '#3F2E10',
  success: '#86EFAC',
  'success-tint': '#12351F',
  neutral: '#CBD5E1',
  'neutral-tint': '#2A364B',
};

export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const FONT_FAMILIES = {
  normal: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const FLOATING_SHADOW = { boxShadow: '0 6px 16px rgba(2, 6, 23, 0.28)' };
export const CONTENT_MAX_WIDTH = 760;

export type ColorScheme = keyof typeof THEME_COLORS;
export type ColorName = keyof typeof LIGHT_COLORS;
export type Tone = 'primary' | 'danger' | 'warning' | 'success' | 'neutral';

/** Written out in full, because Tailwind generates only the class names that it finds in source. */
export const TONE_CLASSES: Record<Tone, { text: string; tint: string; fill: string }> = {
  primary: { text: 'text-primary', tint: 'bg-primary-tint', fill: 'bg-primary-fill' },
  danger: { text: 'text-danger', tint: 'bg-danger-tint', fill: 'bg-danger-fill' },
  warning: { text: 'text-warning', tint: 'bg-warning-tint', fill: 'bg-warning-fill' },
  success: { text: 'text-success', tint: 'bg-success-tint', fill: 'bg-success-fill' },
  neutral: { text: 'text-neutral', tint: 'bg-neutral-tint', fill: 'bg-neutral-fill' },
};
