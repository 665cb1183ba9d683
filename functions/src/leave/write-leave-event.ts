import {
  ABSENCE_TYPE_LABELS,
  formatDays,
  formatLeavePeriod,
  type LeaveEvent,
  type LeaveRequest,
  type LeaveStatus,
} from '@shiftlark/domain/leave';
import type { OrgContext, RequestContext } from '../context';
import type { ScheduleTransaction } from '../derived/schedule-transaction';
import { writeAuditRecord } from '../org/write-audit-record';
import {
  describeOpenedShifts,
  notifyOwner,
  publishAbsenceChange,
} from './absence-notifications';

const EVENT_DEFINITIONS: Record<
  LeaveEvent['action'],
  { status: LeaveStatus; auditPrefix: string; title: string }
> = {
  requested: {
    status: 'pending',
    auditPrefix: 'Requested leave',
    title: 'Leave requested',
  },
  recorded: {
    status: 'approved',
    auditPrefix: 'Recorded leave',
    title: 'Leave recorded for you',
  },
  approved: {
    status: 'approved',
    auditPrefix: 'Approved leave',
    title: 'Leave approved',
  },
  rejected: {
    status: 'rejected',
    auditPrefix: 'Rejected leave',
    title: 'Leave rejected',
  },
  cancelled: {
    status: 'cancelled',
    auditPrefix: 'Cancelled leave',
    title: 'Leave cancelled',
  },
  restored: {
    status: 'approved',
    auditPrefix: 'Restored holiday',
    title: 'Holiday given back',
  },
};

interface LeaveEventInput {
  action: LeaveEvent['action'];
  note?: string;
  isSelfDecision?: boolean;
  openedShiftCount?: number;
}

/** `Holiday, Mon 1 Feb – Fri 5 Feb (5 days).` */
export function describeLeave(
  { today }: OrgContext,
  request: LeaveRequest,
): string {
  return `${ABSENCE_TYPE_LABELS[request.type]}, ${formatLeavePeriod(request, today)} (${formatDays(request.days)}).`;
}

/** Stores `request` with the event appended and the status that follows from it, audits it and notifies the owner. */
export function writeLeaveEvent(
  context: RequestContext,
  transaction: ScheduleTransaction,
  request: Omit<LeaveRequest, 'status'>,
  {
    action,
    note = '',
    isSelfDecision = false,
    openedShiftCount = 0,
  }: LeaveEventInput,
): LeaveRequest {
  const { db, user, now } = context;
  const { id, userId, userName, days, chargedDates, restoredDates } = request;
  const { status, auditPrefix, title } = EVENT_DEFINITIONS[action];
  const event = {
    action,
    at: now,
    actorId: user.id,
    actorName: user.name,
    note,
    days,
  };
  const updatedRequest = {
    ...request,
    status,
    events: [...request.events, event],
  };
  const description = describeLeave(context, updatedRequest);

  transaction.set(db.leaveRequests.doc(id), updatedRequest);
  transaction.changes.requests.push(updatedRequest);
  writeAuditRecord(context, transaction, {
    action: `leave_${action}`,
    recordId: id,
    userIds: [userId],
    summary: `${auditPrefix} for ${userName}: ${description}`,
    details: { days, chargedDates, restoredDates, isSelfDecision },
  });
  notifyOwner(context, transaction, updatedRequest, {
    title,
    body:
      openedShiftCount > 0
        ? `${description} ${describeOpenedShifts(openedShiftCount)}`
        : description,
  });
  publishAbsenceChange(context, transaction, request);
  return updatedRequest;
}
