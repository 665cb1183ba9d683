import { View } from 'react-native';
import {
  createThemedStyles,
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useIsLargeText,
} from '@/theme';
import { Badge } from './Badge';
import type { ChoiceProps } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Longer labels get widths in proportion to their text. */
const MAX_EQUAL_WIDTH_CHARACTER_COUNT = 27;

/** An option's `count` is shown as a badge. */
export function SegmentedTabs<Value>({
  options,
  value,
  onChange,
  label,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasEqualWidths =
    !isLargeText &&
    options.every(
      (option) =>
        (option.label.length + (option.count ? 3 : 0)) * options.length <=
        MAX_EQUAL_WIDTH_CHARACTER_COUNT,
    );
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[
        styles.track,
        isLargeText && options.length > 2 && styles.wrappingTrack,
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              hasEqualWidths && styles.equalTab,
              isSelected && styles.selectedTab,
            ]}
          >
            <Text
              variant="label"
              weight="semibold"
              color={isSelected ? 'primary' : 'neutral'}
              align="center"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </Text>
            <Badge count={option.count} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => {
  const trackColor = isDark ? colors.surface : colors.outline;
  return {
    track: {
      flexDirection: 'row',
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: trackColor,
    },
    wrappingTrack: { flexWrap: 'wrap' },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minWidth: 80,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.sm - 2,
      borderRadius: radii.control - 1,
      borderWidth: 2,
      borderColor: trackColor,
    },
    equalTab: { flexBasis: 0 },
    selectedTab: {
      backgroundColor: isDark ? colors.surfaceVariant : colors.surface,
    },
    label: { flexShrink: 1, lineHeight: 17 },
  };
});
