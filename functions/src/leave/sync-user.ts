import type { LeaveRequest } from '@shiftlark/domain/leave';
import { findLastEmploymentDate, type User } from '@shiftlark/domain/org';
import type { RequestContext } from '../context';
import { listRecords } from '../db/read';
import { runScheduleTransaction } from '../derived/schedule-transaction';
import { toAbsenceOwner } from './absence-access';
import { publishAbsenceChange } from './absence-notifications';
import { writeSickness } from './write-sickness';

/** Returns whether `request` starts after the user's last date and needs no manager's decision. */
function isRequestSuspended(
  { startDate, status }: LeaveRequest,
  user: User,
  timezone: string,
): boolean {
  const lastDate = findLastEmploymentDate(user, timezone);
  return (
    lastDate !== null &&
    startDate > lastDate &&
    (user.status === 'deactivated' || status !== 'pending')
  );
}

/**
 * Copies the name and sites of `user` into their records, and closes a deactivated user's open sickness.
 * A suspended request gets no sites, which removes it from team queries until `user` changes again.
 */
export function syncLeaveUser(
  context: RequestContext,
  user: User,
): Promise<void> {
  const { db, org, today } = context;
  const owner = toAbsenceOwner(user);
  const isDeactivated = user.status === 'deactivated';
  return runScheduleTransaction(context, async (transaction) => {
    const [requests, reports] = await Promise.all([
      listRecords(db.leaveRequests.where('userId', '==', user.id), transaction),
      listRecords(
        db.sicknessReports.where('userId', '==', user.id),
        transaction,
      ),
    ]);
    for (const request of requests) {
      const fields = {
        ...owner,
        ...(isRequestSuspended(request, user, org.timezone) && { siteIds: [] }),
      };
      transaction.update(db.leaveRequests.doc(request.id), fields);
      transaction.changes.requests.push({ ...request, ...fields });
    }
    for (const report of reports) {
      if (isDeactivated && report.status === 'open') {
        writeSickness(
          context,
          transaction,
          { ...report, ...owner, status: 'closed', endDate: today },
          'closed',
        );
      } else {
        transaction.update(db.sicknessReports.doc(report.id), { ...owner });
        transaction.changes.reports.push({ ...report, ...owner });
      }
    }
    if (requests.length + reports.length > 0)
      publishAbsenceChange(context, transaction, owner);
  });
}
