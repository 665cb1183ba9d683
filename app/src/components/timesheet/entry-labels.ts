import type { ClockEventType } from '@shiftlark/domain/clock';
import {
  formatDuration,
  formatTimeRange,
  toLocalTime,
} from '@shiftlark/domain/time';
import {
  calculateMinutes,
  type EntryFlag,
  type TimesheetEntry,
  type WorkTimes,
} from '@shiftlark/domain/timesheet';
import type { Tone } from '@/theme';

const STATUS_PILLS: Record<
  TimesheetEntry['status'],
  { label: string; tone: Tone }
> = {
  running: { label: 'Clocked in', tone: 'primary' },
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  queried: { label: 'Queried', tone: 'danger' },
};

export function getStatusPill({ status, isVoid }: TimesheetEntry): {
  label: string;
  tone: Tone;
} {
  return isVoid
    ? { label: 'Not worked', tone: 'neutral' }
    : STATUS_PILLS[status];
}

const FLAG_LABELS: Record<Exclude<EntryFlag, 'schedule_difference'>, string> = {
  missing_clock_out: 'No clock-out',
  self_reported: 'Entered by hand',
  correction_proposed: 'Correction sent',
  query_answered: 'Query answered',
  late_event: 'Clock time arrived later',
  conflicting_events: 'Clock times don’t match up',
  unscheduled: 'Unscheduled',
  short_break: 'Short break',
  clock_skew: 'Phone’s time was wrong',
  mocked_position: 'Simulated location',
  late_delivery: 'Arrived over 24h late',
  unverified_clock_out: 'Clock-out not confirmed on site',
  settings_changed: 'Site checks had changed',
  user_inactive: 'Sent after leaving',
};

export function formatFlag(
  flag: EntryFlag,
  { workedMin, schedule }: TimesheetEntry,
): string {
  if (flag !== 'schedule_difference') return FLAG_LABELS[flag];
  const differenceMin = workedMin - (schedule?.workedMin ?? 0);
  return `${formatDuration(Math.abs(differenceMin))} ${differenceMin > 0 ? 'over' : 'under'} schedule`;
}

export const EVENT_LABELS: Record<ClockEventType, string> = {
  in: 'Clocked in',
  break_start: 'Break started',
  break_end: 'Break ended',
  out: 'Clocked out',
};

/** `09:00–17:00`, or `From 09:00` without an end. */
export function formatSpan(
  { start, end }: Pick<WorkTimes, 'start' | 'end'>,
  timezone: string,
): string {
  return end
    ? formatTimeRange({ start, end }, timezone)
    : `From ${toLocalTime(start, timezone)}`;
}

/** `09:00–17:00, 30m break` */
export function formatWorkTimes(times: WorkTimes, timezone: string): string {
  const { breakMin } = calculateMinutes(times);
  return (
    formatSpan(times, timezone) +
    (breakMin > 0 ? `, ${formatDuration(breakMin)} break` : '')
  );
}
