import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  createThemedStyles,
  radii,
  spacing,
  useAccentStyles,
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
  /** Applies to the area that holds `children`. */
  style?: StyleProp<ViewStyle>;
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
  children,
}: CardProps) {
  const styles = useStyles();
  const accentStyles = useAccentStyles();
  const frameStyle = [styles.frame, tone && styles.frameWithEdge];
  const edge = tone && <View style={[styles.edge, accentStyles[tone]]} />;
  // Without a footer, one view is both the frame and the content.
  const contentProps = {
    testID: footer ? undefined : testID,
    style: [
      !footer && frameStyle,
      styles.content,
      tone && styles.besideEdge,
      getLayoutStyle(gap),
      style,
    ],
    children: (
      <>
        {!footer && edge}
        {children}
      </>
    ),
  };
  const content = onPress ? (
    <Touchable
      {...contentProps}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
    />
  ) : (
    <View {...contentProps} />
  );
  if (!footer) return content;
  return (
    <View testID={testID} style={frameStyle}>
      {edge}
      {content}
      <View style={[styles.footer, tone && styles.besideEdge]}>{footer}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  frameWithEdge: { overflow: 'hidden', borderLeftWidth: 0 },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  content: { padding: spacing.card },
  besideEdge: { paddingLeft: spacing.card + 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.card,
    paddingTop: 0,
  },
}));
