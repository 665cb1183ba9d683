import {
  diffDays,
  diffMinutes,
  formatDate,
  formatDuration,
  toLocalDate,
  type Instant,
  type Interval,
} from '@shiftlark/domain/time';

/** A shift that starts after midnight shows a countdown, not "Tomorrow", once it is this close. */
const COUNTDOWN_THRESHOLD_MIN = 4 * 60;

/** Returns the shift card's heading and the time until the start or end of `shift`, which must end after `now`. */
export function describeShiftTiming(
  shift: Interval,
  now: Instant,
  timezone: string,
  isClockedIn: boolean,
) {
  const startDate = toLocalDate(shift.start, timezone);
  const dayCount = diffDays(toLocalDate(now, timezone), startDate);
  const minutesToStart = diffMinutes(now, shift.start);
  if (dayCount > 0 && minutesToStart > COUNTDOWN_THRESHOLD_MIN)
    return {
      heading: 'Next shift',
      timingText: dayCount === 1 ? 'Tomorrow' : formatDate(startDate),
    };

  const heading = dayCount === 0 ? 'Today’s shift' : 'Current shift';
  if (minutesToStart > 0)
    return {
      heading: dayCount > 0 ? 'Next shift' : heading,
      timingText: `Starts in ${formatDuration(minutesToStart)}`,
    };
  if (isClockedIn)
    return {
      heading,
      timingText: `${formatDuration(diffMinutes(now, shift.end))} to go`,
    };
  return {
    heading,
    timingText:
      minutesToStart === 0
        ? 'Starts now'
        : `Started ${formatDuration(-minutesToStart)} ago`,
  };
}
