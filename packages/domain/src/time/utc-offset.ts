import { MS_PER_DAY } from './date';

type OffsetReader = (epochMs: number) => number;

const readersByTimezone = new Map<string, OffsetReader>();

function createOffsetReader(timeZone: string): OffsetReader {
  // Hermes on iOS types each part by its position, so the format must have no part that can be empty, such as the era.
  const format = new Intl.DateTimeFormat('en-u-hc-h23', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });
  const offsetsByDay = new Map<number, number>();

  function readOffsetMs(epochMs: number): number {
    const parts = format.formatToParts(epochMs);
    const getPart = (type: string) =>
      Number(parts.find((part) => part.type === type)?.value);
    const localMs = Date.UTC(
      getPart('year'),
      getPart('month') - 1,
      getPart('day'),
      // Hermes on Android formats h23 with the symbol `k`, for which midnight is 24.
      getPart('hour') % 24,
      getPart('minute'),
      getPart('second'),
    );
    return localMs - Math.floor(epochMs / 1000) * 1000;
  }

  function getDayStartOffsetMs(epochDay: number): number {
    const offsetMs =
      offsetsByDay.get(epochDay) ?? readOffsetMs(epochDay * MS_PER_DAY);
    offsetsByDay.set(epochDay, offsetMs);
    return offsetMs;
  }

  // `formatToParts` is slow, so it runs once per UTC day unless the offset changes on that day.
  return (epochMs) => {
    const epochDay = Math.floor(epochMs / MS_PER_DAY);
    const offsetMs = getDayStartOffsetMs(epochDay);
    return offsetMs === getDayStartOffsetMs(epochDay + 1)
      ? offsetMs
      : readOffsetMs(epochMs);
  };
}

/** Returns local time minus UTC at `epochMs`. Throws a `RangeError` if `timezone` is unknown. */
export function getUtcOffsetMs(epochMs: number, timezone: string): number {
  const readOffsetMs =
    readersByTimezone.get(timezone) ?? createOffsetReader(timezone);
  readersByTimezone.set(timezone, readOffsetMs);
  return readOffsetMs(epochMs);
}
