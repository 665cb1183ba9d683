import type { DateRange, LocalDate } from '../time';

/** Intersects `range` with optional bounds. An empty result has `startDate > endDate`. */
export function clipRange(
  { startDate, endDate }: DateRange,
  minDate: LocalDate | null | undefined,
  maxDate: LocalDate | null | undefined,
): DateRange {
  return {
    startDate: minDate && minDate > startDate ? minDate : startDate,
    endDate: maxDate && maxDate < endDate ? maxDate : endDate,
  };
}
