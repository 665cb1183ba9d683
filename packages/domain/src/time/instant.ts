/**
 * An ISO 8601 UTC string. Stored instants have millisecond precision
 * (`Date.toISOString`), so that string order equals chronological order.
 */
export type Instant = string;

/** A half-open interval: `start` is included and `end` is not. */
export interface Interval {
  start: Instant;
  end: Instant;
}

export const MS_PER_MINUTE = 60_000;
/** The tolerated difference between a device's clock and the server's. */
export const MAX_CLOCK_SKEW_MIN = 5;

export function fromEpochMs(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function addMinutes(instant: Instant, minuteCount: number): Instant {
  return fromEpochMs(Date.parse(instant) + minuteCount * MS_PER_MINUTE);
}

/** Returns `end - start` in minutes, after truncating each to the minute. */
export function diffMinutes(start: Instant, end: Instant): number {
  return (
    Math.floor(Date.parse(end) / MS_PER_MINUTE) -
    Math.floor(Date.parse(start) / MS_PER_MINUTE)
  );
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return (
    Date.parse(first.start) < Date.parse(second.end) &&
    Date.parse(second.start) < Date.parse(first.end)
  );
}
