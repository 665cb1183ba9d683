import { Temporal } from 'temporal-polyfill';
import { addDays, type DateRange, type LocalDate } from './date';
import { fromEpochMs, type Instant, type Interval } from './instant';

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

/** A repeated local time resolves to its first occurrence; a skipped one moves forward. */
export function toInstant({
  date,
  time,
  timezone,
}: {
  date: LocalDate;
  time: LocalTime;
  timezone: string;
}): Instant {
  return fromEpochMs(
    Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(timezone)
      .epochMilliseconds,
  );
}

function toLocalIsoString(instant: Instant, timezone: string): string {
  const epochMs = Date.parse(instant);
  const { offsetNanoseconds } =
    Temporal.Instant.fromEpochMilliseconds(epochMs).toZonedDateTimeISO(
      timezone,
    );
  return fromEpochMs(epochMs + offsetNanoseconds / 1e6);
}

export function toLocalDate(instant: Instant, timezone: string): LocalDate {
  return toLocalIsoString(instant, timezone).slice(0, 10);
}

export function toLocalTime(instant: Instant, timezone: string): LocalTime {
  return toLocalIsoString(instant, timezone).slice(11, 16);
}

/** Returns the interval from the start of `startDate` to the end of `endDate`. */
export function toInterval(range: DateRange, timezone: string): Interval {
  return {
    start: toInstant({ date: range.startDate, time: '00:00', timezone }),
    end: toInstant({
      date: addDays(range.endDate, 1),
      time: '00:00',
      timezone,
    }),
  };
}

export function isValidTimezone(timezone: string): boolean {
  try {
    toLocalIsoString(fromEpochMs(0), timezone);
    return /^[A-Za-z][\w/+-]*$/.test(timezone);
  } catch {
    return false;
  }
}
