import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { MIN_TOUCH_SIZE, spacing, useTheme, type Tone } from '@/theme';
import { IconTile } from './Icon';
import { TitleBlock } from './TitleBlock';

export interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
  /** Omits the padding that a `ListGroup` row has. */
  isInline?: boolean;
}

export function SwitchRow({
  label,
  description,
  icon,
  tone,
  value,
  onChange,
  isDisabled,
  isInline,
}: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbColors = {
    thumbColor: colors.onFill,
    activeThumbColor: colors.onFill,
  };
  return (
    <View style={[styles.row, !isInline && styles.padded]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={[styles.row, styles.label]}
      >
        {icon && <IconTile icon={icon} tone={tone} />}
        <TitleBlock fill title={label} description={description} />
      </Pressable>
      <Switch
        {...thumbColors}
        trackColor={{ true: colors.primary, false: colors.inputOutline }}
        // The native Switch ignores `aria-label`.
        accessibilityLabel={label}
        accessibilityHint={description}
        value={value}
        disabled={isDisabled}
        onValueChange={(nextValue) => void onChange(nextValue)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  padded: { paddingVertical: spacing.md, paddingHorizontal: spacing.card },
  label: { flex: 1 },
});
