import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import {
  createThemedStyles,
  MAX_CONTROL_FONT_SCALE,
  memoizeStyle,
  MIN_TOUCH_SIZE,
  radii,
  useIsLargeText,
  useTheme,
} from '@/theme';
import { Icon } from './Icon';
import { getContentColor, Text } from './Text';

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

/** 12% opacity, as the suffix of a hex colour. */
const RIPPLE_ALPHA = '1F';

/** Not Paper's `Button`, which deep-merges the theme and animates a shadow for each instance. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  size = 'medium',
  icon,
  isLoading,
  isDisabled,
  fill,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const theme = useTheme();
  const { colors, tones } = theme;
  const isLargeText = useIsLargeText();
  const backgroundColor = {
    filled: isDisabled ? colors.outline : colors[`${tone}Fill`],
    tonal: isDisabled ? colors.outline : tones[tone].tint,
    outlined: isDisabled ? undefined : colors.surface,
    text: undefined,
  }[variant];
  const enabledColor = variant === 'filled' ? 'onFill' : tone;
  const color = isDisabled ? 'secondary' : enabledColor;
  const hexColor = getContentColor(theme, color);
  const iconStyle = variant === 'text' ? styles.textIcon : styles.icon;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => isLoading || onPress()}
      rippleColor={hexColor + RIPPLE_ALPHA}
      style={[
        styles.button,
        styles[size],
        getBackgroundStyle(backgroundColor),
        variant === 'outlined' && styles.border,
        fill && (isLargeText ? styles.grow : styles.fill),
        style,
      ]}
    >
      <>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={hexColor} style={iconStyle} />
        ) : (
          icon && (
            <Icon
              icon={icon}
              color={color}
              size={size === 'large' ? 22 : 18}
              style={iconStyle}
            />
          )
        )}
        <Text
          weight="semibold"
          align="center"
          color={color}
          selectable={false}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={[styles.label, styles[`${size}Label`]]}
        >
          {label}
        </Text>
      </>
    </TouchableRipple>
  );
}

const getBackgroundStyle = memoizeStyle((backgroundColor?: string) => ({
  backgroundColor,
}));

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  border: { borderWidth: 1, borderColor: colors.outline },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 4 },
  medium: { minHeight: 50, paddingHorizontal: 8 },
  large: { minHeight: 60, paddingHorizontal: 8 },
  icon: { marginLeft: 8 },
  textIcon: { marginLeft: 6 },
  label: {
    marginVertical: 9,
    marginHorizontal: 8,
    lineHeight: 24,
    flexShrink: 1,
  },
  smallLabel: { fontSize: 14 },
  mediumLabel: { fontSize: 16 },
  largeLabel: { fontSize: 18 },
}));
