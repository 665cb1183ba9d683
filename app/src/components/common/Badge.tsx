import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, LARGE_TEXT_FONT_SCALE, radii } from '@/theme';
import { Text } from './Text';

export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

interface BadgeProps {
  count: number | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing if `count` is 0 or undefined. */
export function Badge({ count, style }: BadgeProps) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="caption"
        weight="semibold"
        color="onFill"
        maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.dangerFill,
  },
}));
