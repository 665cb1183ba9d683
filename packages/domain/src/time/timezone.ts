import { addDays, MS_PER_DAY, type DateRange, type LocalDate } from './date';
import { fromEpochMs, type Instant, type Interval } from './instant';
import { getUtcOffsetMs } from './utc-offset';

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
  const localText = `${date}T${time}`;
  const localMs = Date.parse(`${localText}Z`);
  if (!fromEpochMs(localMs).startsWith(localText))
    throw new RangeError(`"${localText}" is not a valid date and time`);
  const candidates = [-MS_PER_DAY, MS_PER_DAY].map(
    (deltaMs) => localMs - getUtcOffsetMs(localMs + deltaMs, timezone),
  );
  return fromEpochMs(
    candidates.find(
      (epochMs) => epochMs + getUtcOffsetMs(epochMs, timezone) === localMs,
    ) ?? Math.max(...candidates),
  );
}

function toLocalIsoString(instant: Instant, timezone: string): string {
  const epochMs = Date.parse(instant);
  return fromEpochMs(epochMs + getUtcOffsetMs(epochMs, timezone));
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
