import {
  diffMinutes,
  toLocalTime,
  type Instant,
  type LocalDate,
} from '../time';
import { toLocalWorkTimes, type LocalWorkTimes } from './entry-form';
import type { TimesheetEntry } from './types';

/** What the screen that opens the entry form knows about the work period. */
export interface EntryPrefill {
  date: LocalDate;
  siteId?: string;
  clockInAt?: Instant;
  clockOutAt?: Instant;
}

/** Returns the entry that contains `clockInAt` or, without it, that `clockOutAt` could end. `entries` is oldest first. */
export function findPrefilledEntry(
  entries: readonly TimesheetEntry[],
  { clockInAt, clockOutAt }: EntryPrefill,
): TimesheetEntry | undefined {
  const instant = clockInAt ?? clockOutAt;
  if (!instant) return undefined;
  const entry = entries
    .filter(({ isVoid, start }) => !isVoid && diffMinutes(start, instant) >= 0)
    .at(-1);
  return entry && instant < ((clockInAt && entry.end) ?? entry.expiresAt)
    ? entry
    : undefined;
}

export function getInitialLocalTimes(
  entry: TimesheetEntry | undefined,
  { date, clockInAt, clockOutAt }: EntryPrefill,
  timezone: string,
): Partial<LocalWorkTimes> {
  const times =
    entry?.proposedTimes ??
    entry ??
    (clockInAt ? { start: clockInAt, end: null, breaks: [] } : null);
  if (times)
    return toLocalWorkTimes(
      { ...times, end: clockOutAt ?? times.end },
      timezone,
    );
  return {
    date,
    endTime: clockOutAt ? toLocalTime(clockOutAt, timezone) : null,
    isOver24Hours: false,
    breaks: [],
  };
}
