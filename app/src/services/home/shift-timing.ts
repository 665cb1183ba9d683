import {
  diffDays,
  diffMinutes,
  formatDate,
  formatDuration,
  toLocalDate,
  type Instant,
  type Interval,
} from '@shiftlark/domain/time';

/** Returns the shift card's heading and the time until the start or end of `shift`, which must end after `now`. */
export function describeShiftTiming(
  shift: Interval,
  now: Instant,
  timezone: string,
  isClockedIn: boolean,
) {
  const startDate = toLocalDate(shift.start, timezone);
  const dayCount = diffDays(toLocalDate(now, timezone), startDate);
  if (dayCount > 0)
    return {
      heading: 'Next shift',
      timingText: dayCount === 1 ? 'Tomorrow' : formatDate(startDate),
    };

  const heading = dayCount === 0 ? 'Today’s shift' : 'Current shift';
  const minutesToStart = diffMinutes(now, shift.start);
  if (minutesToStart > 0)
    return {
      heading,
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
