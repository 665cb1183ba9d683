import {
  addDays,
  addMonths,
  formatDate,
  formatDateRange,
  formatDayMonth,
  formatMonth,
  getMonthRange,
  getWeekRange,
  isDateInRange,
  type LocalDate,
} from '@shiftlark/domain/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useToday } from '@/hooks/common';
import { createThemedStyles, radii } from '@/theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

const PERIODS = {
  day: {
    getRange: (date: LocalDate) => ({ startDate: date, endDate: date }),
    addPeriods: addDays,
    formatPeriod: formatDate,
  },
  week: {
    getRange: getWeekRange,
    addPeriods: (date: LocalDate, weekCount: number) =>
      addDays(date, 7 * weekCount),
    formatPeriod: (date: LocalDate) =>
      formatDateRange(getWeekRange(date), formatDayMonth),
  },
  month: {
    getRange: getMonthRange,
    addPeriods: addMonths,
    formatPeriod: formatMonth,
  },
};

interface PeriodStepperProps {
  period: keyof typeof PERIODS;
  /** Any date in the displayed period. */
  date: LocalDate;
  onChange: (date: LocalDate) => void;
  /** Disables stepping to periods that start after it. */
  maxDate?: LocalDate;
}

/** Shows a Today button while the displayed period excludes today. */
export function PeriodStepper({
  period,
  date,
  onChange,
  maxDate,
}: PeriodStepperProps) {
  const styles = useStyles();
  const today = useToday();
  const { getRange, addPeriods, formatPeriod } = PERIODS[period];
  const range = getRange(date);
  const isCurrentPeriod = isDateInRange(today, range);
  const year = range.endDate.slice(0, 4);
  const yearSuffix =
    period === 'month' || isCurrentPeriod || today.startsWith(year)
      ? ''
      : ` ${year}`;
  return (
    <Row>
      <Row gap={0} fill style={styles.stepper}>
        <IconButton
          icon={ChevronLeft}
          label={`Previous ${period}`}
          onPress={() => onChange(addPeriods(date, -1))}
        />
        <Text
          variant="label"
          weight="semibold"
          align="center"
          accessibilityLiveRegion="polite"
          style={styles.label}
        >
          {formatPeriod(date) + yearSuffix}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={`Next ${period}`}
          isDisabled={maxDate !== undefined && range.endDate >= maxDate}
          onPress={() => onChange(addPeriods(date, 1))}
        />
      </Row>
      {!isCurrentPeriod && (
        <Button
          label="Today"
          variant="tonal"
          size="small"
          onPress={() => onChange(today)}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  label: { flex: 1, fontSize: 15 },
}));
