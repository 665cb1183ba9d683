import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  createThemedStyles,
  fonts,
  LARGE_TEXT_FONT_SCALE,
  textVariants,
  type TextVariant,
  type Theme,
  type Tone,
} from '@/theme';

export type ContentColor = Tone | 'default' | 'secondary' | 'onFill';

export function getContentColor(
  { colors, tones }: Theme,
  color: ContentColor,
): string {
  if (color === 'default') return colors.text;
  if (color === 'secondary') return colors.secondaryText;
  return color === 'onFill' ? colors.onFill : tones[color].text;
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  weight?: keyof typeof fonts;
  align?: 'center' | 'right';
  /** Equal-width digits, for times and figures. */
  isTabular?: boolean;
  /** Sets `flex: 1`. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'default',
  weight,
  align,
  isTabular,
  fill,
  style,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'display' ? LARGE_TEXT_FONT_SCALE : undefined
      }
      {...props}
      style={[
        styles[variant],
        colorStyles[color],
        weight && styles[weight],
        align && styles[align],
        isTabular && styles.tabular,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const useColorStyles = createThemedStyles((theme) => {
  const colorNames = [
    'default',
    'secondary',
    'onFill',
    ...Object.keys(theme.tones),
  ] as ContentColor[];
  return Object.fromEntries(
    colorNames.map((name) => [name, { color: getContentColor(theme, name) }]),
  );
});

const styles = StyleSheet.create({
  ...textVariants,
  regular: { fontFamily: fonts.regular },
  medium: { fontFamily: fonts.medium },
  semibold: { fontFamily: fonts.semibold },
  bold: { fontFamily: fonts.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  fill: { flex: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
