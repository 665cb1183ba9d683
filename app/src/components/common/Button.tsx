import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import {
  fonts,
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  useIsLargeText,
  useTheme,
} from '@/theme';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: 'filled' | 'tonal' | 'outlined' | 'text';
  tone?: 'primary' | 'success' | 'warning' | 'danger';
  size?: 'small' | 'medium' | 'large';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares a row equally. With large text it keeps the label's width, so the row must wrap. */
  fill?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const PAPER_MODES = {
  filled: 'contained',
  tonal: 'contained-tonal',
  outlined: 'outlined',
  text: 'text',
} as const;

/** Paper's own spinner is a progress bar without an accessible name. */
function renderSpinner({ color }: { color: string }) {
  return <ActivityIndicator aria-hidden color={color} />;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  size = 'medium',
  icon: Glyph,
  isLoading,
  isDisabled,
  fill,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors, tones } = useTheme();
  const isLargeText = useIsLargeText();
  const buttonColors = {
    filled: colors[`${tone}Fill`],
    tonal: tones[tone].tint,
    outlined: colors.surface,
    text: undefined,
  };
  return (
    <PaperButton
      compact
      mode={PAPER_MODES[variant]}
      buttonColor={buttonColors[variant]}
      textColor={variant === 'filled' ? colors.onFill : tones[tone].text}
      icon={
        isLoading
          ? renderSpinner
          : Glyph &&
            (({ color }) => (
              <Glyph color={color} size={size === 'large' ? 22 : 18} />
            ))
      }
      disabled={isDisabled}
      onPress={() => isLoading || onPress()}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[
        styles.button,
        { borderColor: colors.outline },
        fill && (isLargeText ? styles.grow : styles.fill),
        style,
      ]}
      contentStyle={[
        styles[size],
        variant === 'outlined' && styles.insideBorder,
      ]}
      labelStyle={[styles.label, styles[`${size}Label`]]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  insideBorder: { marginVertical: -1 },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 4 },
  medium: { minHeight: 50, paddingHorizontal: 8 },
  large: { minHeight: 60, paddingHorizontal: 8 },
  label: {
    fontFamily: fonts.semibold,
    marginHorizontal: 8,
    lineHeight: 24,
    flexShrink: 1,
  },
  smallLabel: { fontSize: 14 },
  mediumLabel: { fontSize: 16 },
  largeLabel: { fontSize: 18 },
});
