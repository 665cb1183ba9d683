import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { ScrollView } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

export interface ChoiceProps<Value> {
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => unknown;
  /** The accessible name of the group. */
  label?: string;
}

interface ChipProps {
  label: string;
  onPress: () => unknown;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  isSelected?: boolean;
  icon?: LucideIcon;
  count?: number;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  count,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'default';
  const leadingIcon = role === 'checkbox' && isSelected ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-checked={
        role === 'radio' || role === 'checkbox' ? isSelected : undefined
      }
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {leadingIcon && <Icon icon={leadingIcon} color={color} size={16} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text
          variant="label"
          weight="bold"
          color={isSelected ? 'onFill' : 'secondary'}
        >
          {count}
        </Text>
      )}
    </Touchable>
  );
}

/** A single choice that scrolls horizontally to the screen's edges. */
export function FilterChips<Value>({
  options,
  value,
  onChange,
  label,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role="tablist" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="tab"
            label={option.label}
            count={option.count}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  chips: { paddingHorizontal: spacing.screen },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryFill,
  },
  label: { flexShrink: 1 },
}));
