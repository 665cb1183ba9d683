import type { StyleProp, TextStyle } from 'react-native';
import { createThemedStyles, LARGE_TEXT_FONT_SCALE, radii } from '@/theme';
import { Text } from './Text';

export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

interface BadgeProps {
  count: number | undefined;
  style?: StyleProp<TextStyle>;
}

/** Renders nothing if `count` is 0 or undefined. */
export function Badge({ count, style }: BadgeProps) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <Text
      variant="caption"
      weight="semibold"
      color="onFill"
      align="center"
      maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
      style={[styles.badge, style]}
    >
      {formatBadgeCount(count)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.dangerFill,
  },
}));
