import type { LeaveRequest, SicknessReport } from '@shiftlark/domain/leave';
import type { User } from '@shiftlark/domain/org';
import type { Shift, SwapRequest } from '@shiftlark/domain/rota';
import type { UserScheduleRecord } from '../db/collections/derived';

/** The source records that one transaction writes. Of two with the same id, the later applies. */
export interface ScheduleChanges {
  createdUsers: User[];
  updatedUsers: User[];
  /** The stored versions of the shifts that are replaced or deleted. */
  previousShifts: Shift[];
  shifts: Shift[];
  requests: LeaveRequest[];
  reports: SicknessReport[];
  swaps: SwapRequest[];
}

/** The effect of a transaction on one user. */
export interface ScheduleUpdate {
  previous: UserScheduleRecord;
  next: UserScheduleRecord;
  changes: ScheduleChanges;
}

export function createScheduleChanges(): ScheduleChanges {
  return {
    createdUsers: [],
    updatedUsers: [],
    previousShifts: [],
    shifts: [],
    requests: [],
    reports: [],
    swaps: [],
  };
}

export function groupChangesByUser(
  changes: ScheduleChanges,
): Map<string, ScheduleChanges> {
  const changesByUserId = new Map<string, ScheduleChanges>();
  function getUserChanges(userId: string): ScheduleChanges {
    const userChanges = changesByUserId.get(userId) ?? createScheduleChanges();
    changesByUserId.set(userId, userChanges);
    return userChanges;
  }
  for (const name of ['createdUsers', 'updatedUsers'] as const) {
    for (const user of changes[name]) getUserChanges(user.id)[name].push(user);
  }
  for (const name of ['previousShifts', 'shifts'] as const) {
    for (const shift of changes[name]) {
      if (shift.userId) getUserChanges(shift.userId)[name].push(shift);
    }
  }
  for (const request of changes.requests)
    getUserChanges(request.userId).requests.push(request);
  for (const report of changes.reports)
    getUserChanges(report.userId).reports.push(report);
  for (const swap of changes.swaps) {
    for (const userId of swap.userIds) getUserChanges(userId).swaps.push(swap);
  }
  return changesByUserId;
}
