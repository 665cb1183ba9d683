import {
  formatCount,
  groupBy,
  removeDuplicates,
  sumBy,
} from '@shiftlark/domain/common';
import {
  ABSENCE_TYPE_LABELS,
  getAbsentDayPart,
  type Absence,
} from '@shiftlark/domain/leave';
import { getUserRegion } from '@shiftlark/domain/org';
import { getScheduledMinutes } from '@shiftlark/domain/rota';
import {
  formatDate,
  formatDuration,
  getMonthRange,
  getWeekRange,
  listBankHolidays,
  listDates,
  toLocalDate,
  type LocalDate,
} from '@shiftlark/domain/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import {
  EmptyState,
  IconText,
  MonthGrid,
  OfflineNotice,
  QueryFallback,
  ScrollBody,
  SummaryTiles,
  type DayMarks,
} from '@/components/common';
import { useSession } from '@/hooks/common';
import { useMyLeave } from '@/hooks/leave/useMyLeave';
import { useMyShifts } from '@/hooks/rota/useShifts';
import { RotaDay, type RotaDayProps } from './RotaDay';

export type RotaPeriod = 'week' | 'month';

interface MyShiftsProps {
  period: RotaPeriod;
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

function listAbsenceLabels(absences: Absence[], date: LocalDate): string[] {
  const labels = absences.flatMap((absence) => {
    const dayPart = getAbsentDayPart(absence, date);
    return dayPart
      ? ABSENCE_TYPE_LABELS[absence.type] +
          (dayPart === 'full' ? '' : ` (${dayPart})`)
      : [];
  });
  return removeDuplicates(labels);
}

function getDayMarks({
  shifts,
  absenceLabels,
  bankHolidayName,
}: RotaDayProps): DayMarks {
  return {
    dots: [
      ...shifts.map(() => 'primary' as const),
      ...absenceLabels.map(() => 'pink' as const),
    ],
    tint: bankHolidayName ? 'warning' : undefined,
    description: [
      bankHolidayName,
      shifts.length > 0 && formatCount(shifts.length, 'shift'),
      ...absenceLabels,
    ]
      .filter(Boolean)
      .join(', '),
  };
}

/** Bank holidays are bundled, so the calendar renders them even when no shifts could be loaded. */
export function MyShifts({ period, date, onSelectDate }: MyShiftsProps) {
  const { user, org } = useSession();
  const range = period === 'week' ? getWeekRange(date) : getMonthRange(date);
  const { shifts, query } = useMyShifts(date, range);
  const absences = useMyLeave().data?.absences ?? [];
  const bankHolidays = listBankHolidays(getUserRegion(user, org), range);
  const shiftsByDate = groupBy(shifts, ({ start }) =>
    toLocalDate(start, org.timezone),
  );
  const isLoaded = query.data !== undefined;

  function buildDay(dayDate: LocalDate): RotaDayProps {
    return {
      date: dayDate,
      shifts: shiftsByDate.get(dayDate) ?? [],
      bankHolidayName: bankHolidays.find((holiday) => holiday.date === dayDate)
        ?.name,
      absenceLabels: listAbsenceLabels(absences, dayDate),
    };
  }

  // The month's list starts at the selected date.
  const days = listDates(
    period === 'week' ? range : { ...range, startDate: date },
  )
    .map(buildDay)
    .filter(
      (day) =>
        getDayMarks(day).description ||
        (isLoaded &&
          shifts.length > 0 &&
          (period === 'week' || day.date === date)),
    );

  return (
    <ScrollBody onRefresh={query.refetch}>
      <OfflineNotice query={query} />
      {period === 'month' && (
        <MonthGrid
          month={date}
          selectedDate={date}
          onSelect={onSelectDate}
          getDayMarks={(dayDate) => getDayMarks(buildDay(dayDate))}
        />
      )}
      {bankHolidays
        .filter((holiday) => period === 'month' && holiday.date !== date)
        .map((holiday) => (
          <IconText key={holiday.date} icon={Flag} color="warning">
            {formatDate(holiday.date)}: {holiday.name}
          </IconText>
        ))}
      {!isLoaded && <QueryFallback query={query} />}
      {isLoaded && shifts.length === 0 && (
        <EmptyState
          icon={CalendarDays}
          title={`No shifts this ${period}`}
          message="We’ll let you know when your manager publishes some."
        />
      )}
      {days.map((day) => (
        <RotaDay key={day.date} {...day} />
      ))}
      {isLoaded && shifts.length > 0 && (
        <SummaryTiles
          tiles={[
            {
              label: shifts.length === 1 ? 'Shift' : 'Shifts',
              value: shifts.length,
              tone: 'primary',
            },
            {
              label: 'Hours',
              value: formatDuration(sumBy(shifts, getScheduledMinutes)),
            },
            {
              label: 'Breaks',
              value: formatDuration(sumBy(shifts, ({ breakMin }) => breakMin)),
            },
          ]}
        />
      )}
    </ScrollBody>
  );
}
