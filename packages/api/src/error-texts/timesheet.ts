import { formatDate } from '@shiftlark/domain/time';
import {
  MAX_ENTRY_CHANGE_COUNT,
  MAX_ENTRY_HOURS,
} from '@shiftlark/domain/timesheet';
import type { ErrorTextTable } from './types';

export const timesheetErrorTexts = {
  entry_changed: 'These hours have just changed. Check them and try again.',
  entry_running:
    'They’re still clocked in. You can decide once they’ve clocked out.',
  entry_unfinished:
    'There’s no finish time, so these hours would count as zero. Open them to add one, or mark them as not worked.',
  entry_ends_before_start: 'The finish time must be after the start time.',
  entry_break_invalid:
    'Each break needs a start and an end within these hours, and can’t overlap another.',
  entry_in_future: 'You can’t enter a time that hasn’t happened yet.',
  entry_too_long: `One entry can’t be longer than ${MAX_ENTRY_HOURS} hours.`,
  entry_finish_required: 'Choose a finish time.',
  entry_overlap: ({ date }: { date: string }) =>
    `This overlaps hours already recorded for ${formatDate(date)}. Change those instead.`,
  entry_change_limit: `These hours have been changed ${MAX_ENTRY_CHANGE_COUNT} times, which is the limit. Ask your manager to edit them.`,
} satisfies ErrorTextTable;
