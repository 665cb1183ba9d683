import { formatShift, type ShiftSummary } from '@shiftlark/domain/rota';
import { toLocalTime } from '@shiftlark/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/common';
import { useTimezone } from '@/hooks/common';
import {
  createThemedStyles,
  fonts,
  MIN_TOUCH_SIZE,
  useTheme,
  type Tone,
} from '@/theme';

/** Seven columns share the screen's width, which bounds the size of their text. */
export const MAX_CELL_FONT_SCALE = 1.15;

interface GridCellProps {
  accessibilityLabel: string;
  /** A cell without a tone is an empty slot. */
  tone?: Tone;
  isDraft?: boolean;
  onPress?: () => unknown;
  children: ReactNode;
}

export function GridCell({
  accessibilityLabel,
  tone,
  isDraft,
  onPress,
  children,
}: GridCellProps) {
  const styles = useStyles();
  const { accent, tint } = useTheme().tones[tone ?? 'neutral'];
  const style = [
    styles.cell,
    tone &&
      (isDraft
        ? [styles.draft, { borderColor: accent }]
        : { backgroundColor: tint }),
  ];
  const content = (
    <Text
      variant="caption"
      weight="semibold"
      color={tone ?? 'secondary'}
      align="center"
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={tone ? styles.text : styles.emptyText}
    >
      {children}
    </Text>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={accessibilityLabel} style={style}>
      {content}
    </View>
  );
}

interface ShiftCellProps extends Pick<
  GridCellProps,
  'tone' | 'isDraft' | 'onPress'
> {
  shift: ShiftSummary;
  rowName: string;
  /** Completes the accessible name. */
  description: string;
}

export function ShiftCell({
  shift,
  rowName,
  description,
  ...cellProps
}: ShiftCellProps) {
  const timezone = useTimezone();
  return (
    <GridCell
      {...cellProps}
      accessibilityLabel={`${rowName}, ${formatShift(shift, timezone)}, ${description}`}
    >
      {`${toLocalTime(shift.start, timezone)}\n${toLocalTime(shift.end, timezone)}`}
    </GridCell>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: colors.background,
  },
  draft: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    backgroundColor: colors.surface,
  },
  text: { fontSize: 13, letterSpacing: -0.2 },
  emptyText: { fontFamily: fonts.regular, fontSize: 20, lineHeight: 24 },
}));
