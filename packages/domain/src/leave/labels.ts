import { formatCount } from '../common';
import {
  addDays,
  formatDate,
  formatDateRange,
  formatDayMonth,
  type DateRange,
  type LocalDate,
} from '../time';
import type { AbsencePeriod } from './absence';
import type {
  AbsenceType,
  LeaveBalance,
  LeavePeriod,
  SicknessReason,
  SicknessReport,
} from './types';

export const ABSENCE_TYPE_LABELS: Record<AbsenceType, string> = {
  holiday: 'Holiday',
  unpaid: 'Unpaid leave',
  other: 'Other leave',
  sickness: 'Off sick',
};

export const SICKNESS_REASON_LABELS: Record<SicknessReason, string> = {
  cold_flu: 'Cold or flu',
  stomach: 'Stomach',
  headache: 'Headache',
  musculoskeletal: 'Back or joints',
  injury: 'Injury',
  mental_health: 'Mental health',
  pregnancy: 'Pregnancy',
  treatment: 'Treatment',
  other: 'Other',
  undisclosed: 'Prefer not to say',
};

/** `1 day`, `2.5 days` */
export function formatDays(dayCount: number): string {
  return formatCount(dayCount, 'day');
}

/** `2027`, or `2027/28` for a leave year that spans two calendar years. */
export function formatLeaveYear({
  year,
  endDate,
}: Pick<LeaveBalance, 'year' | 'endDate'>): string {
  return endDate.startsWith(String(year))
    ? String(year)
    : `${year}/${endDate.slice(2, 4)}`;
}

/** `Mon 1 Feb (pm) – Wed 3 Feb`. With `today`, an end date in another calendar year includes its year. */
export function formatLeavePeriod(
  { startDate, endDate, halfStart, halfEnd }: LeavePeriod,
  today = endDate,
): string {
  const year = endDate.slice(0, 4);
  const endText = today.startsWith(year)
    ? formatDate(endDate)
    : `${formatDate(endDate)} ${year}`;
  const startSuffix = halfStart ? ' (pm)' : '';
  const endSuffix = halfEnd ? ' (am)' : '';
  return startDate === endDate
    ? `${endText}${startSuffix}${endSuffix}`
    : `${formatDate(startDate)}${startSuffix} – ${endText}${endSuffix}`;
}

/** `formatLeavePeriod`, or `From Mon 11 Jan` if the end is unknown. */
export function formatAbsencePeriod(
  { endDate, ...period }: AbsencePeriod,
  today?: LocalDate,
): string {
  return endDate
    ? formatLeavePeriod({ ...period, endDate }, today)
    : `From ${formatDate(period.startDate)}`;
}

/** `1 Feb – 5 Feb, 8 Feb`. `dates` must be ascending. */
export function formatDateList(dates: readonly LocalDate[]): string {
  const ranges: DateRange[] = [];
  for (const date of dates) {
    const lastRange = ranges.at(-1);
    if (lastRange?.endDate === addDays(date, -1)) lastRange.endDate = date;
    else ranges.push({ startDate: date, endDate: date });
  }
  return ranges
    .map((range) => formatDateRange(range, formatDayMonth))
    .join(', ');
}

/** `Expected back Mon 11 Jan` */
export function formatExpectedReturn({
  expectedReturn,
}: Pick<SicknessReport, 'expectedReturn'>): string {
  return expectedReturn
    ? `Expected back ${formatDate(expectedReturn)}`
    : 'No return date yet';
}
