import type { CsvCell } from '@shiftlark/domain/analytics';
import { toLocalDate, toLocalTime, type Instant } from '@shiftlark/domain/time';

/** `2027-01-11 09:00`, which spreadsheets read the same way in every locale. */
export function toDateTimeCell(
  instant: Instant | null | undefined,
  timezone: string,
): CsvCell {
  return instant
    ? {
        temporal: `${toLocalDate(instant, timezone)} ${toLocalTime(instant, timezone)}`,
      }
    : null;
}
