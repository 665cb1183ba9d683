import { formatShift, type ShiftSummary } from '@shiftlark/domain/rota';
import { toLocalTime } from '@shiftlark/domain/time';
import { useState } from 'react';
import { PRESSED_STYLE, Text } from '@/components/common';
import { useTimezone } from '@/hooks/common';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  useTheme,
  useTintStyles,
  type Tone,
} from '@/theme';

/** Seven columns share the screen's width, which bounds the size of their text. */
export const MAX_CELL_FONT_SCALE = 1.15;

/** With a basis of 0, a draft's border would widen its column. */
export const GRID_COLUMN_STYLE = { flexGrow: 1, flexBasis: 8, minWidth: 0 };

interface GridCellProps {
  accessibilityLabel: string;
  /** A cell without a tone is an empty slot. */
  tone?: Tone;
  isDraft?: boolean;
  /** Makes the cell a column of its row. */
  fill: boolean;
  onPress?: () => unknown;
  /** One or two lines. */
  text: string;
}

/** A single `Text`: a `Touchable` around each of the 50 visible cells would double the grid's views. */
export function GridCell({
  accessibilityLabel,
  tone,
  isDraft,
  fill,
  onPress,
  text,
}: GridCellProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const tintStyles = useTintStyles();
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Text
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      {...(onPress && {
        onPress: () => onPress(),
        onPressIn: () => setIsPressed(true),
        onPressOut: () => setIsPressed(false),
      })}
      suppressHighlighting
      weight={tone ? 'semibold' : 'regular'}
      color={tone ?? 'secondary'}
      align="center"
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={[
        styles.cell,
        fill && styles.fill,
        text.includes('\n') && styles.twoLines,
        tone ? tintStyles[tone] : styles.empty,
        tone && isDraft && [styles.draft, { borderColor: tones[tone].accent }],
        isPressed && PRESSED_STYLE,
      ]}
    >
      {text}
    </Text>
  );
}

interface ShiftCellProps extends Pick<
  GridCellProps,
  'tone' | 'isDraft' | 'fill' | 'onPress'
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
      text={`${toLocalTime(shift.start, timezone)}\n${toLocalTime(shift.end, timezone)}`}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
    borderRadius: 8,
    fontSize: 13,
    lineHeight: 32,
    letterSpacing: -0.2,
  },
  twoLines: { lineHeight: 16 },
  fill: GRID_COLUMN_STYLE,
  empty: { fontSize: 20, backgroundColor: colors.background },
  draft: {
    paddingVertical: 4.5,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    backgroundColor: colors.surface,
  },
}));
