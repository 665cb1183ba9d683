import { createContext, use } from 'react';

/** Above this font scale, layouts with side-by-side text wrap or stack. */
export const LARGE_TEXT_FONT_SCALE = 1.2;

/** `useWindowDimensions` would add a subscription for each button and row. */
export const FontScaleContext = createContext(1);

export function useFontScale(): number {
  return use(FontScaleContext);
}

export function useIsLargeText(): boolean {
  return useFontScale() > LARGE_TEXT_FONT_SCALE;
}
