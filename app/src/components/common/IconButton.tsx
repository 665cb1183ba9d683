import type { LucideIcon } from 'lucide-react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '@/theme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import type { ContentColor } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  color?: ContentColor;
  badgeCount?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'default',
  badgeCount,
  isFilled,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isFilled && styles.filled,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={isFilled ? 'onFill' : color} size={22} />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.primaryFill },
  disabled: { opacity: 0.35 },
  badge: { position: 'absolute', top: 0, right: -2 },
}));
