import { createThemedStyles } from './themed-styles';
import type { Tone, ToneColors } from './tokens';

function createBackgroundStyles(colorName: keyof ToneColors) {
  return createThemedStyles(
    ({ tones }) =>
      Object.fromEntries(
        Object.entries(tones).map(([tone, toneColors]) => [
          tone,
          { backgroundColor: toneColors[colorName] },
        ]),
      ) as Record<Tone, { backgroundColor: string }>,
  );
}

export const useTintStyles = createBackgroundStyles('tint');

export const useAccentStyles = createBackgroundStyles('accent');
