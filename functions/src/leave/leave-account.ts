import {
  calculateCurrentBalances,
  getLeaveYear,
  getLeaveYearRange,
  type LeaveAccount,
  type LeaveBalance,
} from '@shiftlark/domain/leave';
import type { User } from '@shiftlark/domain/org';
import type { LocalDate } from '@shiftlark/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { listRecords } from '../db/read';

/** Reads the requests of `user` from the start of the leave year that contains `fromDate`. */
export async function getLeaveAccount(
  { db, org, today }: OrgContext,
  user: User,
  fromDate: LocalDate,
  transaction?: Transaction,
): Promise<LeaveAccount> {
  const { startDate } = getLeaveYearRange(getLeaveYear(fromDate, org), org);
  return {
    profile: {
      id: user.id,
      name: user.name,
      region: user.region,
      workingDays: user.workingDays,
      hasVariablePattern: user.hasVariablePattern,
      employmentStartDate: user.employmentStartDate,
      employmentEndDate: user.employmentEndDate,
      entitlementDays: user.entitlementDays,
      leaveAdjustments: user.leaveAdjustments,
    },
    policy: org,
    requests: await listRecords(
      db.leaveRequests
        .where('userId', '==', user.id)
        .where('endDate', '>=', startDate),
      transaction,
    ),
    today,
  };
}

export async function getLeaveBalances(
  context: OrgContext,
  user: User,
): Promise<[current: LeaveBalance, next: LeaveBalance]> {
  return calculateCurrentBalances(
    await getLeaveAccount(context, user, context.today),
  );
}
