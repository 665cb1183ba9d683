import { sumBy } from '../common';
import {
  diffDays,
  getWeekday,
  listDates,
  type DateRange,
  type LocalDate,
} from '../time';
import { getWorkingPattern, type LeaveAccount } from './balance';
import { clipRange } from './clip-range';
import { countDaysInRange, listWorkingDates } from './leave-days';
import type { LeaveType, SicknessReport } from './types';

export interface AbsenceDays {
  holidayDays: number;
  unpaidDays: number;
  otherDays: number;
  sickDays: number;
}

/** One user's records that overlap `range`. Requests that are not approved are ignored. */
export interface AbsenceDaysInput extends LeaveAccount {
  sicknessReports: readonly SicknessReport[];
  range: DateRange;
}

/**
 * A variable pattern has no fixed working days, so a report counts its first
 * dates in each week, up to the user's number of days per week.
 */
function listSickDates(
  report: SicknessReport,
  { profile, policy, range, today }: AbsenceDaysInput,
): LocalDate[] {
  const employedRange = clipRange(
    range,
    profile.employmentStartDate,
    profile.employmentEndDate,
  );
  const sickRange = clipRange(
    employedRange,
    report.startDate,
    report.endDate ?? today,
  );
  if (!profile.hasVariablePattern)
    return listWorkingDates(sickRange, getWorkingPattern(profile, policy));
  return listDates(sickRange).filter(
    (date) =>
      Math.min(diffDays(report.startDate, date) + 1, getWeekday(date)) <=
      profile.workingDays.length,
  );
}

/**
 * Counts one user's working days of absence inside `range`, each date once.
 * Approved leave takes precedence over sickness until a manager restores it.
 * Open sickness is counted up to `today`.
 */
export function countAbsenceDays(input: AbsenceDaysInput): AbsenceDays {
  const approvedRequests = input.requests.filter(
    ({ status }) => status === 'approved',
  );
  const sumLeaveDays = (range: DateRange, type?: LeaveType) =>
    sumBy(approvedRequests, (request) =>
      !type || request.type === type ? countDaysInRange(request, range) : 0,
    );
  const sickDates = new Set(
    input.sicknessReports.flatMap((report) => listSickDates(report, input)),
  );
  return {
    holidayDays: sumLeaveDays(input.range, 'holiday'),
    unpaidDays: sumLeaveDays(input.range, 'unpaid'),
    otherDays: sumLeaveDays(input.range, 'other'),
    sickDays: sumBy(
      [...sickDates],
      (date) => 1 - sumLeaveDays({ startDate: date, endDate: date }),
    ),
  };
}
