import { removeDuplicates } from '../common';
import {
  BANK_HOLIDAY_RANGE,
  isDateInRange,
  listDates,
  type DateRange,
  type LocalDate,
} from '../time';
import { getAbsentDayPart } from './absence';
import {
  calculateLeaveBalance,
  getWorkingPattern,
  listLeaveYears,
  roundDays,
  type LeaveAccount,
} from './balance';
import { clipRange } from './clip-range';
import { formatLeaveYear } from './labels';
import {
  countChargedDays,
  countDaysInRange,
  listWorkingDates,
} from './leave-days';
import type {
  LeaveBalance,
  LeavePeriod,
  LeaveRequest,
  LeaveType,
} from './types';

export interface LeaveDraft extends LeavePeriod {
  type: LeaveType;
  /** The dates that a user with a variable pattern would have worked. A fixed pattern ignores them. */
  workDates?: readonly LocalDate[];
}

export type LeaveCharge = Pick<LeaveRequest, 'chargedDates' | 'days'>;
type ChargedLeave = LeaveDraft & LeaveCharge;

export type LeaveViolation =
  | {
      code:
        | 'leave_in_past'
        | 'leave_work_dates_missing'
        | 'leave_work_dates_outside_range';
      details?: undefined;
    }
  | { code: 'leave_outside_calendar'; details: DateRange }
  | {
      code: 'leave_before_employment' | 'leave_after_employment';
      details: { date: LocalDate };
    }
  | { code: 'leave_overlap'; details: LeavePeriod & { isPending: boolean } }
  | {
      code: 'leave_balance_insufficient';
      details: {
        yearLabel: string;
        days: number;
        remainingDays: number;
        pendingDays: number;
      };
    };

/** The effect of a holiday request on one leave year. */
export interface BalanceChange {
  balance: LeaveBalance;
  days: number;
}

export function calculateLeaveCharge(
  draft: LeaveDraft,
  { profile, policy }: LeaveAccount,
): LeaveCharge {
  const chargedDates = profile.hasVariablePattern
    ? removeDuplicates(draft.workDates ?? [])
        .filter((date) => isDateInRange(date, draft))
        .sort()
    : listWorkingDates(draft, getWorkingPattern(profile, policy));
  return { chargedDates, days: countChargedDays(draft, chargedDates) };
}

/** Returns one element per leave year that a holiday spans, and none for other types. */
export function listBalanceChanges(
  leave: ChargedLeave,
  account: LeaveAccount,
): BalanceChange[] {
  if (leave.type !== 'holiday') return [];
  return listLeaveYears(leave, account.policy).map((year) => {
    const balance = calculateLeaveBalance(account, year);
    return { balance, days: countDaysInRange(leave, balance) };
  });
}

function findDateViolation(
  leave: LeaveDraft,
  { profile }: LeaveAccount,
): LeaveViolation | null {
  const { startDate, endDate, workDates } = leave;
  const { employmentStartDate, employmentEndDate } = profile;
  if (
    !isDateInRange(startDate, BANK_HOLIDAY_RANGE) ||
    !isDateInRange(endDate, BANK_HOLIDAY_RANGE)
  ) {
    return { code: 'leave_outside_calendar', details: BANK_HOLIDAY_RANGE };
  }
  if (employmentStartDate !== null && startDate < employmentStartDate) {
    return {
      code: 'leave_before_employment',
      details: { date: employmentStartDate },
    };
  }
  if (employmentEndDate !== null && endDate > employmentEndDate) {
    return {
      code: 'leave_after_employment',
      details: { date: employmentEndDate },
    };
  }
  if (profile.hasVariablePattern && !workDates)
    return { code: 'leave_work_dates_missing' };
  return workDates?.some((date) => !isDateInRange(date, leave))
    ? { code: 'leave_work_dates_outside_range' }
    : null;
}

function sharesHalfDay(first: LeavePeriod, second: LeavePeriod): boolean {
  return listDates(clipRange(first, second.startDate, second.endDate)).some(
    (date) => {
      const parts = [
        getAbsentDayPart(first, date),
        getAbsentDayPart(second, date),
      ];
      return (
        !parts.includes(null) &&
        (parts.includes('full') || parts[0] === parts[1])
      );
    },
  );
}

function findOverlapViolation(
  leave: LeavePeriod,
  { requests }: LeaveAccount,
): LeaveViolation | null {
  const overlapping = requests.find(
    (request) =>
      (request.status === 'pending' || request.status === 'approved') &&
      sharesHalfDay(leave, request),
  );
  if (!overlapping) return null;
  const { startDate, endDate, halfStart, halfEnd, status } = overlapping;
  return {
    code: 'leave_overlap',
    details: {
      startDate,
      endDate,
      halfStart,
      halfEnd,
      isPending: status === 'pending',
    },
  };
}

function findBalanceViolation(
  leave: ChargedLeave,
  account: LeaveAccount,
): LeaveViolation | null {
  const overdraft = listBalanceChanges(leave, account).find(
    ({ balance, days }) =>
      days > 0 && days > roundDays(balance.remainingDays - balance.pendingDays),
  );
  if (!overdraft) return null;
  const { balance, days } = overdraft;
  const { remainingDays, pendingDays } = balance;
  return {
    code: 'leave_balance_insufficient',
    details: {
      yearLabel: formatLeaveYear(balance),
      days,
      remainingDays,
      pendingDays,
    },
  };
}

/** Checks leave that is not yet in `account`. Pending requests count against the balance. */
export function findRequestViolation(
  draft: LeaveDraft,
  account: LeaveAccount,
  { allowsPastDates = false } = {},
): LeaveViolation | null {
  if (!allowsPastDates && draft.startDate < account.today)
    return { code: 'leave_in_past' };
  return (
    findDateViolation(draft, account) ??
    findOverlapViolation(draft, account) ??
    findBalanceViolation(
      { ...draft, ...calculateLeaveCharge(draft, account) },
      account,
    )
  );
}

/** Returns the stored charge, unless the manager changed the `workDates` of a variable pattern. */
export function calculateApprovalCharge(
  request: LeaveRequest,
  account: LeaveAccount,
  workDates?: readonly LocalDate[],
): LeaveCharge {
  return workDates && account.profile.hasVariablePattern
    ? calculateLeaveCharge({ ...request, workDates }, account)
    : { chargedDates: request.chargedDates, days: request.days };
}

/** Checks the approval of a pending request. Other pending requests do not count against the balance. */
export function findApprovalViolation(
  request: LeaveRequest,
  account: LeaveAccount,
  workDates?: readonly LocalDate[],
): LeaveViolation | null {
  const requests = account.requests.filter(
    ({ status }) => status === 'approved',
  );
  return (
    findDateViolation(
      { ...request, workDates: workDates ?? request.chargedDates },
      account,
    ) ??
    findBalanceViolation(
      { ...request, ...calculateApprovalCharge(request, account, workDates) },
      { ...account, requests },
    )
  );
}
