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
  useAccentStyles,
  useTintStyles,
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

function DayDots({ dots }: { dots: Tone[] }) {
  const styles = useStyles();
  const accentStyles = useAccentStyles();
  if (dots.length > 3)
    return (
      <Text
        variant="caption"
        weight="semibold"
        color={dots.every((tone) => tone === dots[0]) ? dots[0] : 'neutral'}
        allowFontScaling={false}
        style={styles.dotCount}
      >
        {`● ${dots.length}`}
      </Text>
    );
  const dotViews = dots.map((tone, index) => (
    <View key={index} style={[styles.dot, accentStyles[tone]]} />
  ));
  return dots.length > 1 ? <Row gap={3}>{dotViews}</Row> : dotViews;
}

export function MonthGrid({
  month,
  selectedDate,
  onSelect,
  getDayMarks,
}: MonthGridProps) {
  const styles = useStyles();
  const tintStyles = useTintStyles();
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
          tint && tintStyles[tint],
          isSelected && styles.selectedDay,
        ]}
      >
        <Text
          variant="label"
          color={isToday ? 'onFill' : tint}
          align="center"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={[styles.number, isToday && styles.todayNumber]}
        >
          {Number(date.slice(8))}
        </Text>
        {dots.length > 0 && <DayDots dots={dots} />}
      </Touchable>
    );
  }

  return (
    <Card gap={0} style={styles.grid}>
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
    minHeight: 48,
    paddingTop: 3,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedDay: { borderColor: colors.primary },
  number: {
    minWidth: 26,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  todayNumber: { backgroundColor: colors.primaryFill },
  dotCount: { fontSize: 10, lineHeight: 12 },
  dot: { width: 6, height: 6, marginTop: 3, borderRadius: radii.pill },
}));
