import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  fonts,
  textVariants,
  useTheme,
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
}

export function Text({
  variant = 'body',
  color = 'default',
  weight,
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const theme = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        { color: getContentColor(theme, color) },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  tabular: { fontVariant: ['tabular-nums'] },
});
