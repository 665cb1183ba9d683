import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { createThemedStyles, radii, spacing } from '@/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface FabProps {
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  icon?: LucideIcon;
}

/** The space that scrolling content leaves for the button. */
export const FAB_CLEARANCE = 72;

export function Fab({
  label,
  onPress,
  icon = Plus,
  bottomInset = 0,
}: FabProps & { bottomInset?: number }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.fab, { bottom: spacing.screen + bottomInset }]}
    >
      <Icon icon={icon} color="onFill" size={24} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fab: {
    position: 'absolute',
    right: spacing.screen,
    padding: spacing.card,
    borderRadius: radii.group,
    backgroundColor: colors.primaryFill,
    boxShadow: `0 3px 8px -1px ${colors.backdrop}`,
  },
}));
