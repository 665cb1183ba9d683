import { ApiError, assertNoViolation } from '@shiftlark/api';
import {
  calculateApprovalCharge,
  findApprovalViolation,
  toLeaveAbsence,
  type LeaveRequest,
} from '@shiftlark/domain/leave';
import { authorizeDecision } from '../approvals/authorize-decision';
import { createNotFoundError } from '../db/read';
import { runScheduleTransaction } from '../derived/schedule-transaction';
import type { Handler } from '../http/handler';
import { getOwnedRecord, runRecordTransaction } from './absence-access';
import { openAffectedShifts } from './affected-shifts';
import { getLeaveAccount } from './leave-account';
import { writeLeaveEvent } from './write-leave-event';

function assertPending({ status, events }: LeaveRequest): void {
  if (status === 'pending') return;
  const message = `request.status is ${status}; expected pending`;
  if (status === 'cancelled') {
    throw new ApiError('leave_already_cancelled', message, {
      actorName: events.at(-1)?.actorName,
    });
  }
  const decision = events.find(({ action }) => action !== 'requested');
  throw new ApiError('already_decided', message, {
    deciderName: decision?.actorName,
  });
}

export const decideLeaveRequest: Handler<'decideLeaveRequest'> = async (
  context,
  { requestId, decision, note, workDates, openShiftIds },
) => {
  const [{ startDate }, owner] = await getOwnedRecord(
    context,
    context.db.leaveRequests.doc(requestId),
  );
  const event = {
    action: decision,
    note,
    ...(await authorizeDecision(context, [owner.id])),
  };
  return runScheduleTransaction(context, async (transaction) => {
    // One query locks the request and the balance, so a concurrent decision never holds one lock while waiting for the other.
    const account = await getLeaveAccount(
      context,
      owner,
      startDate,
      transaction,
    );
    const request = account.requests.find(({ id }) => id === requestId);
    if (!request) throw createNotFoundError();
    assertPending(request);
    if (decision === 'rejected')
      return writeLeaveEvent(context, transaction, request, event);

    assertNoViolation(findApprovalViolation(request, account, workDates));
    const openedShiftCount = await openAffectedShifts(
      context,
      transaction,
      toLeaveAbsence(request),
      openShiftIds,
    );
    const charge = calculateApprovalCharge(request, account, workDates);
    return writeLeaveEvent(
      context,
      transaction,
      { ...request, ...charge },
      { ...event, openedShiftCount },
    );
  });
};

/** A user cancels their own pending request. Cancelling approved leave is a manager's decision. */
export const cancelLeaveRequest: Handler<'cancelLeaveRequest'> = (
  context,
  { requestId, note },
) => {
  const { db, user } = context;
  const event = { action: 'cancelled', note } as const;
  return runRecordTransaction(
    context,
    db.leaveRequests.doc(requestId),
    async (transaction, request) => {
      if (request.status === 'cancelled') return request;
      if (request.status !== 'approved') {
        assertPending(request);
        return writeLeaveEvent(context, transaction, request, event);
      }
      if (user.role !== 'manager') {
        throw new ApiError(
          'leave_already_approved',
          'Cancelling a request with status approved requires role manager',
        );
      }
      return writeLeaveEvent(context, transaction, request, {
        ...event,
        ...(await authorizeDecision(context, [request.userId])),
      });
    },
  );
};
