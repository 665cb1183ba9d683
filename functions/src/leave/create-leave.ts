import { ApiError, assertNoViolation, type RouteInput } from '@shiftlark/api';
import {
  calculateLeaveCharge,
  findRequestViolation,
  type LeaveRequest,
} from '@shiftlark/domain/leave';
import type { User } from '@shiftlark/domain/org';
import { authorizeDecision } from '../approvals/authorize-decision';
import type { RequestContext } from '../context';
import { runScheduleTransaction } from '../derived/schedule-transaction';
import type { Handler } from '../http/handler';
import { getTeamUser } from '../org/team';
import { findCreatedRecord, hasFieldValues } from '../retries';
import { toAbsenceOwner } from './absence-access';
import { notifyManagers } from './absence-notifications';
import { getLeaveAccount } from './leave-account';
import { describeLeave, writeLeaveEvent } from './write-leave-event';

function createLeave(
  context: RequestContext,
  owner: User,
  { workDates, note = '', ...fields }: RouteInput<'requestLeave'>,
  event: { action: 'requested' | 'recorded'; isSelfDecision?: boolean },
): Promise<LeaveRequest> {
  const { db, now } = context;
  const draft = { ...fields, workDates };
  const isRecorded = event.action === 'recorded';
  return runScheduleTransaction(context, async (transaction) => {
    const account = await getLeaveAccount(
      context,
      owner,
      draft.startDate,
      transaction,
    );
    const content = {
      ...fields,
      ...calculateLeaveCharge(draft, account),
      note,
    };
    const existingRequest = await findCreatedRecord(
      db.leaveRequests.doc(fields.id),
      owner.id,
      transaction,
    );
    if (existingRequest) {
      if (hasFieldValues(existingRequest, content)) return existingRequest;
      const { startDate, endDate, halfStart, halfEnd } = existingRequest;
      throw new ApiError(
        'leave_already_sent',
        `Request ${fields.id} exists with different content`,
        { startDate, endDate, halfStart, halfEnd },
      );
    }

    assertNoViolation(
      findRequestViolation(draft, account, { allowsPastDates: isRecorded }),
    );

    const request = writeLeaveEvent(
      context,
      transaction,
      {
        ...content,
        ...toAbsenceOwner(owner),
        restoredDates: [],
        events: [],
        createdAt: now,
      },
      { ...event, note },
    );
    if (!isRecorded) {
      await notifyManagers(context, transaction, request, {
        category: 'approvals',
        title: `${owner.name} has asked for leave`,
        body: describeLeave(context, request),
      });
    }
    return request;
  });
}

export const requestLeave: Handler<'requestLeave'> = (context, input) =>
  createLeave(context, context.user, input, { action: 'requested' });

export const recordLeave: Handler<'recordLeave'> = async (
  context,
  { userId, ...input },
) =>
  createLeave(context, await getTeamUser(context, userId), input, {
    action: 'recorded',
    ...(await authorizeDecision(context, [userId])),
  });
