import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** The limit in bars that do not scroll, where larger text would leave no height for the content. */
export const FIXED_BAR_MAX_FONT_SCALE = 1.4;

/** The default `maxFontSizeMultiplier` of each `Text` in the subtree. */
export const MaxFontScaleContext = createContext(2);

/** Returns the system's font scale, limited by `MaxFontScaleContext`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}

/** Returns a `numberOfLines` that fits as much text as `lineCount` does at the default scale. */
export function useScaledLineCount(lineCount: number): number {
  return Math.ceil(lineCount * useFontScale());
}
