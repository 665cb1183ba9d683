import {
  formatDate,
  listDates,
  type DateRange,
  type LocalDate,
} from '@shiftlark/domain/time';
import { Chip, FieldFrame, Row } from '@/components/common';

interface WorkDatesFieldProps {
  label: string;
  hint?: string;
  range: DateRange;
  workDates: readonly LocalDate[];
  onChange: (date: LocalDate, isWorked: boolean) => void;
}

export function WorkDatesField({
  label,
  hint,
  range,
  workDates,
  onChange,
}: WorkDatesFieldProps) {
  return (
    <FieldFrame label={label} hint={hint}>
      <Row wrap role="group" aria-label={label}>
        {listDates(range).map((date) => {
          const isWorked = workDates.includes(date);
          return (
            <Chip
              key={date}
              role="checkbox"
              label={formatDate(date)}
              isSelected={isWorked}
              onPress={() => onChange(date, !isWorked)}
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
}
