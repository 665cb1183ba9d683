import { describe, expect, test } from 'vitest';
import { darkTheme, lightTheme } from './tokens';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((channel) =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function expectContrast(foreground, backgrounds, minRatio = 4.5) {
  for (const background of backgrounds) {
    const [low, high] = [foreground, background]
      .map(getLuminance)
      .sort((first, second) => first - second);
    expect(
      (high + 0.05) / (low + 0.05),
      `${foreground} on ${background}`,
    ).toBeGreaterThanOrEqual(minRatio);
  }
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_, { colors, tones }) => {
  test.each(Object.keys(tones))('%s text has a contrast of 4.5', (tone) => {
    expectContrast(tones[tone].text, [
      tones[tone].tint,
      colors.background,
      colors.surface,
      colors.surfaceVariant,
    ]);
  });

  test('secondary text and button labels have a contrast of 4.5', () => {
    expectContrast(colors.secondaryText, [colors.background, colors.surface]);
    expectContrast(colors.onFill, [
      colors.primaryFill,
      colors.successFill,
      colors.warningFill,
      colors.dangerFill,
    ]);
  });

  test('input outlines have a contrast of 3', () => {
    expectContrast(colors.inputOutline, [colors.surface], 3);
  });
});
