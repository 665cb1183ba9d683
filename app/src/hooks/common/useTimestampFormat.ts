import {
  diffDays,
  formatDate,
  formatDateTime,
  formatDateWithYear,
  toLocalDate,
  toLocalTime,
  type Instant,
} from '@shiftlark/domain/time';
import { useTimezone, useToday } from './useNow';

const RECENT_DAY_NAMES = ['Today', 'Yesterday'];

/** Formats instants relative to today, in the organisation's time zone. */
export function useTimestampFormat() {
  const timezone = useTimezone();
  const today = useToday();

  const formatTime = (instant: Instant) => toLocalTime(instant, timezone);

  /** `Today`, `Yesterday`, `Mon 11 Jan`, or `11 Jan 2026` in another year. */
  function formatDay(instant: Instant): string {
    const date = toLocalDate(instant, timezone);
    return (
      RECENT_DAY_NAMES[diffDays(date, today)] ??
      (date.startsWith(today.slice(0, 4)) ? formatDate : formatDateWithYear)(
        date,
      )
    );
  }

  const formatDayAndTime = (instant: Instant) =>
    `${formatDay(instant)}, ${formatTime(instant)}`;
  const isToday = (instant: Instant) =>
    toLocalDate(instant, timezone) === today;

  return {
    formatDay,
    formatTime,
    formatDayAndTime,
    /** `09:00` today, and the day otherwise. */
    formatDayOrTime: (instant: Instant) =>
      isToday(instant) ? formatTime(instant) : formatDay(instant),
    /** `09:00` today, and the day and time otherwise. */
    formatRecentTime: (instant: Instant) =>
      isToday(instant)
        ? formatTime(instant)
        : formatDateTime(instant, timezone),
  };
}
