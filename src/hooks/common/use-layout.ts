import { useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 768;
const REGULAR_LAYOUT_MIN_WIDTH = 360;
const LARGE_TEXT_LAYOUT_MAX_WIDTH = 240;
const REGULAR_LAYOUT_MIN_HEIGHT = 480;

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** True on a small phone, and on any phone with large text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_LAYOUT_MIN_WIDTH;
}

/** True where a long word needs a row's whole width: above 133% text at 320 pt, 163% at 390 pt. */
export function useIsLargeTextLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LARGE_TEXT_LAYOUT_MAX_WIDTH;
}

/** True on a phone in landscape. */
export function useIsShortLayout(): boolean {
  return useWindowDimensions().height < REGULAR_LAYOUT_MIN_HEIGHT;
}
