import { formatCount, removeDuplicates } from '@shiftlark/domain/common';
import {
  countDaysInRange,
  formatDays,
  formatLeaveYear,
  roundDays,
  type AffectedShift,
  type LeaveBalance,
  type LeaveRequest,
  type TeamAbsence,
} from '@shiftlark/domain/leave';
import { formatShift } from '@shiftlark/domain/rota';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Info from 'lucide-react-native/icons/info';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';
import { IconText, Text } from '@/components/common';
import { useTimezone } from '@/hooks/common';

const MAX_LISTED_COUNT = 5;

function truncateList(texts: string[]): string[] {
  const shownCount = MAX_LISTED_COUNT - 1;
  return texts.length > MAX_LISTED_COUNT
    ? [...texts.slice(0, shownCount), `and ${texts.length - shownCount} more`]
    : texts;
}

export function ZeroDaysFact({ days }: { days: number }) {
  if (days > 0) return null;
  return (
    <IconText icon={Info} color="primary">
      None of these dates is a working day, so this counts as 0 days.
    </IconText>
  );
}

/** One line per leave year, with the balance that approval of `request` would leave. */
export function BalanceFacts({
  request,
  balances,
}: {
  request: LeaveRequest;
  balances: LeaveBalance[];
}) {
  return balances.map((balance) => {
    const isHoliday = request.type === 'holiday';
    const daysAfter = roundDays(
      balance.remainingDays - countDaysInRange(request, balance),
    );
    return (
      <IconText
        key={balance.year}
        icon={TreePalm}
        color={isHoliday && daysAfter < 0 ? 'danger' : 'secondary'}
      >
        {formatDays(balance.remainingDays)} left in {formatLeaveYear(balance)},{' '}
        {isHoliday ? `${daysAfter} after this` : 'not affected'}
      </IconText>
    );
  });
}

export function OtherAbsencesFact({ absences }: { absences: TeamAbsence[] }) {
  const names = removeDuplicates(
    absences.map(({ userName, isPending }) =>
      isPending ? `${userName} (pending)` : userName,
    ),
  );
  if (names.length === 0)
    return <IconText icon={Users}>Nobody else is off</IconText>;
  return (
    <IconText icon={Users} color="warning">
      Also off: {truncateList(names).join(', ')}
    </IconText>
  );
}

export function ShiftsFact({ shifts }: { shifts: AffectedShift[] }) {
  const timezone = useTimezone();
  if (shifts.length === 0)
    return <IconText icon={CalendarClock}>No shifts affected</IconText>;
  return (
    <IconText icon={CalendarClock} color="warning">
      {formatCount(shifts.length, 'shift')} affected{'\n'}
      <Text variant="small" color="secondary" isTabular>
        {truncateList(shifts.map((shift) => formatShift(shift, timezone))).join(
          '\n',
        )}
      </Text>
    </IconText>
  );
}
