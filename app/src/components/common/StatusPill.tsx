import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View, type FlexStyle } from 'react-native';
import { radii, spacing, useTintStyles, type Tone } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  style?: FlexStyle;
}

/** Its parent must not stretch it: use a `Row`. */
export const StatusPill = memo(function StatusPill({
  label,
  tone,
  icon,
  style,
}: StatusPillProps) {
  const pillStyle = [styles.pill, useTintStyles()[tone], style];
  const text = (
    <Text
      variant="caption"
      weight="semibold"
      color={tone}
      style={icon ? styles.label : pillStyle}
    >
      {label}
    </Text>
  );
  if (!icon) return text;
  return (
    <View style={[styles.row, pillStyle]}>
      <Icon icon={icon} color={tone} size={13} />
      {text}
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.group,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
