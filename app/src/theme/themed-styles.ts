import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { lightTheme, type Theme } from './tokens';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that calls `buildStyles` once per theme and caches the style sheet. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  buildStyles: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}

/** Returns a getter of one shared style per argument list, since an inline style is converted or compared at each render. */
export function memoizeStyle<
  Arguments extends unknown[],
  Style extends TextStyle,
>(
  buildStyle: (...values: Arguments) => Style,
): (...values: Arguments) => Style {
  const stylesByKey = new Map<string, Style>();
  return (...values) => {
    const key = values.join();
    const style =
      stylesByKey.get(key) ??
      StyleSheet.create({ style: buildStyle(...values) }).style;
    stylesByKey.set(key, style);
    return style;
  };
}
