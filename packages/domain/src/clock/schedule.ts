import { sortBy } from '../common';
import { addMinutes, diffMinutes, type Instant, type Interval } from '../time';

const MAX_OPEN_MINUTES = 16 * 60;
const MAX_OVERRUN_MINUTES = 4 * 60;
/** A shift is about to start from this many minutes before its start. */
export const EARLY_CLOCK_IN_MINUTES = 2 * 60;

export interface ScheduledShift extends Interval {
  id: string;
  siteId: string;
  breakMin: number;
}

/** One shift, or several adjacent shifts that count as one. */
export interface ShiftBlock<
  Shift extends ScheduledShift = ScheduledShift,
> extends Interval {
  breakMin: number;
  shifts: Shift[];
}

export function mergeAdjacentShifts<Shift extends ScheduledShift>(
  shifts: readonly Shift[],
): ShiftBlock<Shift>[] {
  const blocks: ShiftBlock<Shift>[] = [];
  for (const shift of sortBy(shifts, ({ start }) => Date.parse(start))) {
    const block = blocks.at(-1);
    if (block && diffMinutes(block.end, shift.start) <= 0) {
      if (diffMinutes(block.end, shift.end) > 0) block.end = shift.end;
      block.breakMin += shift.breakMin;
      block.shifts.push(shift);
    } else {
      blocks.push({
        start: shift.start,
        end: shift.end,
        breakMin: shift.breakMin,
        shifts: [shift],
      });
    }
  }
  return blocks;
}

/** Returns the block that is running, or about to start, at `instant`. */
export function findShiftBlock<Shift extends ScheduledShift>(
  shifts: readonly Shift[],
  instant: Instant,
): ShiftBlock<Shift> | null {
  return (
    mergeAdjacentShifts(shifts).find(
      ({ start, end }) =>
        diffMinutes(instant, start) <= EARLY_CLOCK_IN_MINUTES &&
        diffMinutes(instant, end) > 0,
    ) ?? null
  );
}

/** Returns when a work period that has no clock-out expires. */
export function getWorkPeriodExpiry(
  clockInAt: Instant,
  shifts: readonly ScheduledShift[],
): Instant {
  const defaultExpiry = addMinutes(clockInAt, MAX_OPEN_MINUTES);
  const block = findShiftBlock(shifts, clockInAt);
  const shiftExpiry = block
    ? addMinutes(block.end, MAX_OVERRUN_MINUTES)
    : defaultExpiry;
  return shiftExpiry > defaultExpiry ? shiftExpiry : defaultExpiry;
}
