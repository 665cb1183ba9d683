import { formatCount, groupBy } from '../common';
import {
  formatDate,
  formatDuration,
  formatTimeRange,
  toLocalTime,
} from '../time';
import type { PayrollIssue, PayrollIssueKind } from './types';

export const PAYROLL_ISSUE_TEXTS: Record<
  PayrollIssueKind,
  { label: string; singular: string; plural: string }
> = {
  queried: {
    label: 'Queried',
    singular: 'queried entry',
    plural: 'queried entries',
  },
  missing_clock_out: {
    label: 'No clock-out',
    singular: 'entry with no clock-out',
    plural: 'entries with no clock-out',
  },
  running: {
    label: 'Still clocked in',
    singular: 'entry still clocked in',
    plural: 'entries still clocked in',
  },
  missing_entry: {
    label: 'No hours recorded',
    singular: 'shift with no hours',
    plural: 'shifts with no hours',
  },
  undecided_change: {
    label: 'Change to decide',
    singular: 'change to decide',
    plural: 'changes to decide',
  },
  pending_leave: {
    label: 'Leave to decide',
    singular: 'leave request to decide',
    plural: 'leave requests to decide',
  },
};

/** `2 queried entries, 1 shift with no hours` */
export function formatIssueCounts(issues: readonly PayrollIssue[]): string {
  return [...groupBy(issues, ({ kind }) => PAYROLL_ISSUE_TEXTS[kind])]
    .map(([{ singular, plural }, { length }]) =>
      formatCount(length, singular, plural),
    )
    .join(', ');
}

/** `Mon 11 Jan, 09:00–17:00`, `Mon 11 Jan, from 09:00` or `From Mon 11 Jan` */
export function formatIssueTime(
  { date, period }: PayrollIssue,
  timezone: string,
): string {
  if (!period) return `From ${formatDate(date)}`;
  const { start, end } = period;
  return `${formatDate(date)}, ${end ? formatTimeRange({ start, end }, timezone) : `from ${toLocalTime(start, timezone)}`}`;
}

/** `1,204h 30m`, or `0h` */
export function formatHours(totalMinutes: number): string {
  return totalMinutes === 0
    ? '0h'
    : formatDuration(totalMinutes).replace(/\B(?=(\d{3})+h)/g, ',');
}

export const UNFINISHED_RANGE_TEXT =
  'This period isn’t over, so there may be more hours to come.';
