import { formatCount } from '@shiftlark/domain/common';
import type { RotaWeek } from '@shiftlark/domain/rota';
import {
  formatDate,
  formatDuration,
  getWeekRange,
  listBankHolidays,
  listDates,
  type LocalDate,
} from '@shiftlark/domain/time';
import { View } from 'react-native';
import { DayLabel, Row, Text, Touchable } from '@/components/common';
import { useSession, useToday } from '@/hooks/common';
import { createThemedStyles, spacing } from '@/theme';
import { MAX_CELL_FONT_SCALE } from './GridCell';
import { GRID_GAP } from './GridRow';

interface DayHeadersProps {
  weekStart: LocalDate;
  dayTotals: RotaWeek['dayTotals'] | undefined;
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate) => void;
}

/** `74h30` or `8h`, which fit a seventh of the screen's width. Longer totals wrap at a space. */
function formatCompactDuration(totalMinutes: number): string {
  if (totalMinutes >= 1000 * 60) return formatDuration(totalMinutes);
  const minutes = totalMinutes % 60;
  return `${Math.floor(totalMinutes / 60)}h${minutes > 0 ? String(minutes).padStart(2, '0') : ''}`;
}

/** The editor's fixed column headers, with each day's total. */
export function DayHeaders({
  weekStart,
  dayTotals,
  selectedDate,
  onSelect,
}: DayHeadersProps) {
  const styles = useStyles();
  const today = useToday();
  const week = getWeekRange(weekStart);
  const bankHolidays = listBankHolidays(useSession().org.region, week);

  function renderDay(date: LocalDate, dayIndex: number) {
    const total = dayTotals?.[dayIndex];
    const isSelected = date === selectedDate;
    const unselectedColor = date === today ? 'primary' : 'neutral';
    const textProps = {
      color: isSelected ? 'onFill' : unselectedColor,
      align: 'center',
      maxFontSizeMultiplier: MAX_CELL_FONT_SCALE,
    } as const;
    return (
      <Touchable
        key={date}
        aria-label={[
          formatDate(date),
          total &&
            `${formatCount(total.shiftCount, 'shift')}, ${formatDuration(total.scheduledMin)}`,
          isSelected && 'selected',
        ]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          bankHolidays.some((holiday) => holiday.date === date) &&
            styles.bankHoliday,
          isSelected && styles.selected,
        ]}
      >
        <DayLabel {...textProps} date={date} />
        <Text {...textProps} variant="caption" weight="regular">
          {total ? formatCompactDuration(total.scheduledMin) : ' '}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.header}>
      <Row gap={GRID_GAP} align="stretch">
        {listDates(week).map(renderDay)}
      </Row>
      {bankHolidays.map(({ date, name }) => (
        <Text key={date} variant="caption" color="warning" align="center">
          {formatDate(date)}: {name}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  header: {
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  day: { flex: 1, paddingVertical: spacing.xs, borderRadius: 8 },
  bankHoliday: { backgroundColor: tones.warning.tint },
  selected: { backgroundColor: colors.primaryFill },
}));
