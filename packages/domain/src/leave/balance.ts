import { sumBy } from '../common';
import { getUserRegion } from '../org';
import { addDays, type DateRange, type LocalDate } from '../time';
import { clipRange } from './clip-range';
import { calculateEntitlementDays, getYearRange } from './entitlement';
import {
  countDaysInRange,
  listWorkingBankHolidays,
  type WorkingPattern,
} from './leave-days';
import type {
  LeaveBalance,
  LeaveDates,
  LeavePolicy,
  LeaveProfile,
  LeaveRequest,
  LeaveStatus,
} from './types';

/** Everything that one user's balances are derived from. */
export interface LeaveAccount<Request extends LeaveDates = LeaveRequest> {
  profile: LeaveProfile;
  policy: LeavePolicy;
  /** At least every pending and approved request that overlaps the leave years in question. */
  requests: readonly Request[];
  today: LocalDate;
}

/** Removes the float error from a sum of day counts. */
export function roundDays(days: number): number {
  // Adding 0 converts -0 to 0.
  return Math.round(days * 1000) / 1000 + 0;
}

/** Returns the calendar year in which the leave year that contains `date` starts. */
export function getLeaveYear(
  date: LocalDate,
  { leaveYearStart }: Pick<LeavePolicy, 'leaveYearStart'>,
): number {
  return Number(date.slice(0, 4)) - (date.slice(5) < leaveYearStart ? 1 : 0);
}

export function getLeaveYearRange(
  year: number,
  { leaveYearStart }: Pick<LeavePolicy, 'leaveYearStart'>,
): DateRange {
  return getYearRange(`${year}-${leaveYearStart}`);
}

/** Returns each leave year that `range` overlaps, ascending. */
export function listLeaveYears(
  { startDate, endDate }: DateRange,
  policy: LeavePolicy,
): number[] {
  const firstYear = getLeaveYear(startDate, policy);
  return Array.from(
    { length: getLeaveYear(endDate, policy) - firstYear + 1 },
    (_, index) => firstYear + index,
  );
}

export function getWorkingPattern(
  profile: Pick<LeaveProfile, 'region' | 'workingDays'>,
  policy: Pick<LeavePolicy, 'region'>,
): WorkingPattern {
  return {
    region: getUserRegion(profile, policy),
    workingDays: profile.workingDays,
  };
}

export function calculateLeaveBalance(
  { profile, policy, requests, today }: LeaveAccount<LeaveDates>,
  year: number,
): LeaveBalance {
  const range = getLeaveYearRange(year, policy);
  const { employmentStartDate, employmentEndDate } = profile;

  const allowanceDays = calculateEntitlementDays({
    workingDaysPerWeek: profile.workingDays.length,
    leaveYearStartDate: range.startDate,
    employmentStartDate,
    employmentEndDate,
    fullTimeDays: policy.defaultEntitlementDays,
    annualDays: profile.entitlementDays,
  });
  const deductedHolidays =
    policy.entitlementIncludesBankHolidays && !profile.hasVariablePattern
      ? listWorkingBankHolidays(
          clipRange(range, employmentStartDate, employmentEndDate),
          getWorkingPattern(profile, policy),
        )
      : [];
  const bankHolidayDays = Math.min(deductedHolidays.length, allowanceDays);

  const adjustments = profile.leaveAdjustments.filter(
    (adjustment) => adjustment.year === year,
  );
  const carryOverDays = roundDays(
    sumBy(adjustments, (adjustment) => adjustment.carryOverDays),
  );
  const priorTakenDays = roundDays(
    sumBy(adjustments, (adjustment) => adjustment.takenDays),
  );

  // Holiday after the leaving date can no longer be taken.
  const sumHolidayDays = (status: LeaveStatus, countedRange: DateRange) =>
    sumBy(
      requests.filter(
        (request) => request.type === 'holiday' && request.status === status,
      ),
      (request) =>
        countDaysInRange(
          request,
          clipRange(countedRange, null, employmentEndDate),
        ),
    );

  const entitlementDays = roundDays(
    allowanceDays + carryOverDays - bankHolidayDays,
  );
  const takenDays = roundDays(
    priorTakenDays +
      sumHolidayDays('approved', clipRange(range, null, addDays(today, -1))),
  );
  const bookedDays = sumHolidayDays('approved', clipRange(range, today, null));
  return {
    ...range,
    userId: profile.id,
    year,
    allowanceDays,
    carryOverDays,
    bankHolidayDays,
    entitlementDays,
    priorTakenDays,
    takenDays,
    bookedDays,
    pendingDays: sumHolidayDays('pending', range),
    remainingDays: roundDays(entitlementDays - takenDays - bookedDays),
  };
}

export function calculateCurrentBalances(
  account: LeaveAccount,
): [current: LeaveBalance, next: LeaveBalance] {
  const year = getLeaveYear(account.today, account.policy);
  return [
    calculateLeaveBalance(account, year),
    calculateLeaveBalance(account, year + 1),
  ];
}
