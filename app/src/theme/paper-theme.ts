import {
  configureFonts,
  DefaultTheme,
  type MD3Theme,
} from 'react-native-paper';
import { darkTheme, lightTheme, radii, type Theme } from './tokens';
import { fonts } from './typography';

/** Maps `theme` onto every Material colour role, so that no Paper default remains. */
export function createPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  const inverseTheme = isDark ? lightTheme : darkTheme;
  const { surface } = colors;
  return {
    // Paper's Babel plugin has no mapping for `MD3DarkTheme`, so importing it would bundle every component.
    ...DefaultTheme,
    ...(isDark && { dark: true, mode: 'adaptive' }),
    roundness: radii.control,
    fonts: configureFonts({
      config: {
        fontFamily: fonts.regular,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onFill,
      primaryContainer: colors.primaryFill,
      onPrimaryContainer: colors.onFill,
      secondary: tones.neutral.text,
      onSecondary: surface,
      secondaryContainer: tones.primary.tint,
      onSecondaryContainer: tones.primary.text,
      tertiary: colors.successFill,
      onTertiary: colors.onFill,
      tertiaryContainer: tones.success.tint,
      onTertiaryContainer: tones.success.text,
      error: tones.danger.text,
      onError: surface,
      errorContainer: tones.danger.tint,
      onErrorContainer: tones.danger.text,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.outline,
      onSurfaceDisabled: colors.secondaryText,
      outline: colors.inputOutline,
      outlineVariant: colors.outline,
      inverseSurface: inverseTheme.colors.surface,
      inverseOnSurface: inverseTheme.colors.text,
      inversePrimary: inverseTheme.tones.primary.text,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
