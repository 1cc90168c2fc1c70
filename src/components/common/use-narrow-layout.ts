import { useWindowDimensions } from 'react-native';

const REGULAR_LAYOUT_MIN_WIDTH = 360;

/** True on a small phone, and on any phone with large text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_LAYOUT_MIN_WIDTH;
}
