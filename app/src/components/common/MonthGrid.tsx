import { splitIntoChunks } from '@shiftlark/domain/common';
import {
  formatDate,
  getMonthRange,
  getWeekRange,
  getWeekStart,
  isDateInRange,
  listDates,
  WEEKDAY_NAMES,
  type LocalDate,
} from '@shiftlark/domain/time';
import { View } from 'react-native';
import { useToday } from '@/hooks/common';
import {
  createThemedStyles,
  MAX_CONTROL_FONT_SCALE,
  radii,
  spacing,
  useTheme,
  type Tone,
} from '@/theme';
import { Card } from './Card';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DayMarks {
  /** More than three are drawn as one dot and their count. */
  dots?: Tone[];
  tint?: Tone;
  /** What the marks mean, appended to the day's accessible name. */
  description?: string;
}

interface MonthGridProps {
  /** Any date in the displayed month. */
  month: LocalDate;
  selectedDate?: LocalDate | null;
  onSelect: (date: LocalDate) => void;
  getDayMarks: (date: LocalDate) => DayMarks;
}

export function MonthGrid({
  month,
  selectedDate,
  onSelect,
  getDayMarks,
}: MonthGridProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const today = useToday();
  const monthRange = getMonthRange(month);
  const dates = listDates({
    startDate: getWeekStart(monthRange.startDate),
    endDate: getWeekRange(monthRange.endDate).endDate,
  });

  function renderDay(date: LocalDate) {
    if (!isDateInRange(date, monthRange))
      return <View key={date} style={styles.day} />;
    const { dots = [], tint, description } = getDayMarks(date);
    const hasDotCount = dots.length > 3;
    const isToday = date === today;
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={date}
        aria-label={[
          formatDate(date),
          isToday && 'today',
          description,
          isSelected && 'selected',
        ]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          tint && { backgroundColor: tones[tint].tint },
          isSelected && styles.selectedDay,
        ]}
      >
        <View style={[styles.number, isToday && styles.todayNumber]}>
          <Text
            variant="label"
            color={isToday ? 'onFill' : tint}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {Number(date.slice(8))}
          </Text>
        </View>
        <View style={styles.dots}>
          {dots.slice(0, hasDotCount ? 1 : undefined).map((tone, index) => (
            <View
              key={index}
              style={[styles.dot, { backgroundColor: tones[tone].accent }]}
            />
          ))}
          {hasDotCount && (
            <Text
              variant="caption"
              weight="semibold"
              color={dots[0]}
              allowFontScaling={false}
              style={styles.dotCount}
            >
              {dots.length}
            </Text>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <Card gap={0} contentStyle={styles.grid}>
      <Row gap={0} aria-hidden>
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            variant="caption"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.weekday}
          >
            {name.slice(0, 3)}
          </Text>
        ))}
      </Row>
      {splitIntoChunks(dates, 7).map((weekDates) => (
        <Row key={weekDates[0]} gap={0} align="stretch">
          {weekDates.map(renderDay)}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { padding: spacing.xs },
  weekday: { flex: 1, paddingVertical: spacing.sm },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 48,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedDay: { borderColor: colors.primary },
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  todayNumber: { backgroundColor: colors.primaryFill },
  dots: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 12 },
  dotCount: { fontSize: 11, lineHeight: 12 },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
}));
