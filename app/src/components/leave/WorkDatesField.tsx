import {
  formatDate,
  listDates,
  type DateRange,
  type LocalDate,
} from '@shiftlark/domain/time';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import {
  DayLabel,
  FieldFrame,
  Icon,
  Row,
  Touchable,
} from '@/components/common';
import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii } from '@/theme';

interface WorkDatesFieldProps {
  label: string;
  hint?: string;
  range: DateRange;
  workDates: readonly LocalDate[];
  onChange: (date: LocalDate, isWorked: boolean) => void;
}

/** A checkbox per date, seven to a row. */
export function WorkDatesField({
  label,
  hint,
  range,
  workDates,
  onChange,
}: WorkDatesFieldProps) {
  const styles = useStyles();

  function renderDate(date: LocalDate) {
    const isWorked = workDates.includes(date);
    const color = isWorked ? 'onFill' : 'neutral';
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-label={formatDate(date)}
        aria-checked={isWorked}
        onPress={() => onChange(date, !isWorked)}
        style={[styles.date, isWorked && styles.workedDate]}
      >
        <DayLabel
          date={date}
          color={color}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        />
        <Icon icon={isWorked ? Check : Minus} color={color} size={14} />
      </Touchable>
    );
  }

  return (
    <FieldFrame label={label} hint={hint}>
      <Row wrap gap={0} role="group" aria-label={label} style={styles.dates}>
        {listDates(range).map(renderDate)}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The negative margin keeps each date 44 px wide on a 360 px screen.
  dates: { marginHorizontal: -10 },
  date: {
    width: '14.28%',
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surfaceVariant,
  },
  workedDate: { backgroundColor: colors.primaryFill },
}));
