import {
  formatDays,
  formatLeavePeriod,
  MAX_FIT_NOTE_COUNT,
  type LeavePeriod,
  type LeaveViolation,
  type SicknessViolation,
} from '@shiftlark/domain/leave';
import {
  formatDate,
  formatDateWithYear,
  type DateRange,
  type LocalDate,
} from '@shiftlark/domain/time';
import type { ErrorTextTable } from './types';

type Details<Code> = Extract<
  LeaveViolation | SicknessViolation,
  { code: Code }
>['details'];

export const leaveErrorTexts = {
  leave_in_past:
    'That date has passed. Ask your manager to record leave you’ve already taken.',
  leave_outside_calendar: ({ startDate, endDate }: DateRange) =>
    `We only have the bank holidays for ${startDate.slice(0, 4)} to ${endDate.slice(0, 4)}, so we can’t count these days.`,
  leave_before_employment: ({ date }: { date: LocalDate }) =>
    `Leave can’t start before the first day of employment, ${formatDateWithYear(date)}.`,
  leave_after_employment: ({ date }: { date: LocalDate }) =>
    `Leave can’t end after the last day of employment, ${formatDateWithYear(date)}.`,
  leave_work_dates_missing: 'Choose the days that would have been worked.',
  leave_work_dates_outside_range:
    'Every working day must be between the start and end dates.',
  leave_overlap: (period: Details<'leave_overlap'>) =>
    `This overlaps leave that’s already ${period.isPending ? 'requested' : 'booked'}: ${formatLeavePeriod(period)}.`,
  leave_balance_insufficient: ({
    yearLabel,
    days,
    remainingDays,
    pendingDays,
  }: Details<'leave_balance_insufficient'>) =>
    `Not enough holiday left. This needs ${formatDays(days)}, and the ${yearLabel} balance is ${formatDays(remainingDays)}${
      pendingDays > 0 ? ` with ${pendingDays} already requested` : ''
    }.`,
  leave_already_sent: (period: LeavePeriod) =>
    `Your earlier try, for ${formatLeavePeriod(period)}, did go through. Go back and cancel it if it’s wrong.`,
  leave_already_cancelled: ({ actorName }: { actorName: string }) =>
    `${actorName} has cancelled this request.`,
  leave_already_approved:
    'This has been approved. Ask your manager to cancel it.',
  fit_note_limit_reached: `One report can hold up to ${MAX_FIT_NOTE_COUNT} fit notes.`,
  sickness_already_open:
    'There’s already an open sickness report. Record the return to work first.',
  sickness_already_closed: 'The return to work has already been recorded.',
  sickness_overlap: ({ endDate }: Details<'sickness_overlap'>) =>
    `Sickness is already recorded up to ${formatDate(endDate)}. Choose a later first day.`,
  sickness_start_invalid:
    'The first day off must be within the past year, today or tomorrow.',
  sickness_expected_return_invalid:
    'The expected return must be after the first day off, and within a year.',
  sickness_return_overlap:
    'That would overlap another sickness report. Choose an earlier day.',
  sickness_return_invalid:
    'The first day back can’t be before the first day off, or later than tomorrow.',
} satisfies ErrorTextTable;
