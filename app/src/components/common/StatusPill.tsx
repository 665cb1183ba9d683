import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, useTheme, type Tone } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export const StatusPill = memo(function StatusPill({
  label,
  tone,
  icon,
  style,
}: StatusPillProps) {
  const backgroundColor = useTheme().tones[tone].tint;
  // The outer row stops the pill from stretching in a column.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon icon={icon} color={tone} size={13} />}
        <Text
          variant="caption"
          weight="semibold"
          color={tone}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.group,
  },
  label: { flexShrink: 1 },
});
