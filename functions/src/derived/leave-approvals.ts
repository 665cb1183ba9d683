import { isDeepStrictEqual } from 'node:util';
import { indexById } from '@shiftlark/domain/common';
import type { LeaveDates } from '@shiftlark/domain/leave';
import { hasOverlap, toInterval } from '@shiftlark/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import type { ScheduleCopy } from '../db/collections/derived';
import { padRange } from '../rota/schedule-ranges';
import { filterAbsenceCopies, toProfileCopy } from './copies';
import type { ScheduleUpdate } from './schedule-changes';

const MAX_YEAR_DAY_COUNT = 366;

export function listPendingRequests({ absences }: ScheduleCopy): LeaveDates[] {
  return absences.requests.filter(({ status }) => status === 'pending');
}

/** Selects the inputs of the balances and the affected shifts of `request`, for any leave year and time zone. */
function selectLeaveSchedule(
  schedule: ScheduleCopy,
  request: LeaveDates,
): ScheduleCopy {
  const interval = toInterval(padRange(request, 1), 'UTC');
  const requests = schedule.absences.requests.filter(
    ({ type, days }) => type === 'holiday' && days > 0,
  );
  return {
    ...toProfileCopy(schedule),
    absences: filterAbsenceCopies(
      { requests, reports: [] },
      padRange(request, MAX_YEAR_DAY_COUNT),
    ),
    shifts: schedule.shifts.filter(
      (shift) => shift.status === 'published' && hasOverlap(shift, interval),
    ),
  };
}

export function writeLeaveApprovals(
  { db }: OrgContext,
  transaction: Transaction,
  { previous, next, changes }: ScheduleUpdate,
): void {
  const pendingRequestsById = indexById(listPendingRequests(next));
  const changedRequestsById = indexById(changes.requests);
  for (const { id } of listPendingRequests(previous)) {
    if (!pendingRequestsById.has(id))
      transaction.delete(db.leaveApprovals.doc(id));
  }
  for (const [id, request] of pendingRequestsById) {
    const schedule = selectLeaveSchedule(next, request);
    const changedRequest = changedRequestsById.get(id);
    if (changedRequest)
      transaction.set(db.leaveApprovals.doc(id), {
        ...changedRequest,
        schedule,
      });
    else if (
      !isDeepStrictEqual(schedule, selectLeaveSchedule(previous, request))
    )
      transaction.update(db.leaveApprovals.doc(id), { schedule });
  }
}
