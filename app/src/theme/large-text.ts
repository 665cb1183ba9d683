import { useWindowDimensions } from 'react-native';

/** Above this font scale, layouts with side-by-side text wrap or stack. */
export const LARGE_TEXT_FONT_SCALE = 1.2;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_FONT_SCALE;
}
