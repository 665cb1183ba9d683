import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
  type Tone,
} from '@/theme';
import { getLayoutStyle } from './Layout';
import { Touchable } from './Touchable';

interface CardProps {
  /** The colour of the status edge. */
  tone?: Tone;
  onPress?: () => unknown;
  accessibilityLabel?: string;
  /** A row below the pressable area, for buttons. */
  footer?: ReactNode;
  gap?: number;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  tone,
  onPress,
  accessibilityLabel,
  footer,
  gap = spacing.sm,
  testID,
  style,
  contentStyle,
  children,
}: CardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const contentStyles = [styles.content, getLayoutStyle(gap), contentStyle];
  return (
    <View
      testID={testID}
      style={[styles.card, tone && styles.cardWithEdge, style]}
    >
      {tone && (
        <View style={[styles.edge, { backgroundColor: tones[tone].accent }]} />
      )}
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={contentStyles}
        >
          {children}
        </Touchable>
      ) : (
        <View style={contentStyles}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  cardWithEdge: { borderLeftWidth: 0, paddingLeft: 2 },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  content: { flexGrow: 1, padding: spacing.card },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.card,
    paddingTop: 0,
  },
}));
