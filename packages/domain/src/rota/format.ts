import {
  formatDate,
  formatDuration,
  formatTimeRange,
  toLocalDate,
  type Interval,
} from '../time';
import type { Shift, ShiftContent, SwapRejectReason } from './types';

/** `Mon 11 Jan, 09:00–17:00` */
export function formatShift(shift: Interval, timezone: string): string {
  return `${formatDate(toLocalDate(shift.start, timezone))}, ${formatTimeRange(shift, timezone)}`;
}

/** `30m break` or `No break` */
export function formatBreak(breakMin: number): string {
  return breakMin > 0 ? `${formatDuration(breakMin)} break` : 'No break';
}

const CONTENT_FORMATTERS: Record<
  string,
  (content: ShiftContent, timezone: string) => string
> = {
  Date: ({ start }, timezone) => formatDate(toLocalDate(start, timezone)),
  Time: formatTimeRange,
  Break: ({ breakMin }) => formatBreak(breakMin),
  Note: ({ note }) => note || 'No note',
};

/** Returns the displayed values of `shift` that differ from its `publishedContent`. */
export function listChangesSincePublication(
  shift: Shift,
  timezone: string,
): { label: string; before: string; after: string }[] {
  return Object.entries(CONTENT_FORMATTERS)
    .map(([label, formatValue]) => ({
      label,
      before: formatValue(shift.publishedContent ?? shift, timezone),
      after: formatValue(shift, timezone),
    }))
    .filter(({ before, after }) => before !== after);
}

export const SWAP_REJECT_TEXTS: Record<SwapRejectReason, string> = {
  shift_changed: 'One of the shifts was changed.',
  shift_cancelled: 'One of the shifts was cancelled.',
  shift_reassigned: 'One of the shifts no longer belongs to the same person.',
};
