import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { radii, spacing } from '@/theme';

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
  icon: Glyph = Plus,
  bottomInset = 0,
}: FabProps & { bottomInset?: number }) {
  return (
    <FAB
      animated={false}
      icon={({ color, size }) => <Glyph color={color} size={size} />}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.fab, { bottom: spacing.screen + bottomInset }]}
    />
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: spacing.screen,
    borderRadius: radii.group,
  },
});
