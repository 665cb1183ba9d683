import type { User } from '@shiftlark/domain/org';
import type { RequestContext } from '../context';
import { listRecords } from '../db/read';
import { toAbsenceOwner } from './absence-access';
import { publishAbsenceChange } from './absence-notifications';
import { writeLeaveEvent } from './write-leave-event';
import { writeSickness } from './write-sickness';

/**
 * Copies the name and sites of `user` into their records. For a deactivated user it also
 * cancels pending requests and leave that has not started, and closes open sickness.
 */
export function syncLeaveUser(
  context: RequestContext,
  user: User,
): Promise<void> {
  const { db, today } = context;
  const owner = toAbsenceOwner(user);
  const isDeactivated = user.status === 'deactivated';
  return db.runTransaction(async (transaction) => {
    const [requests, reports] = await Promise.all([
      listRecords(db.leaveRequests.where('userId', '==', user.id), transaction),
      listRecords(
        db.sicknessReports.where('userId', '==', user.id),
        transaction,
      ),
    ]);
    for (const request of requests) {
      const isOutstanding =
        request.status === 'pending' ||
        (request.status === 'approved' && request.startDate > today);
      if (isDeactivated && isOutstanding) {
        writeLeaveEvent(
          context,
          transaction,
          { ...request, ...owner },
          { action: 'cancelled', note: 'The account was deactivated.' },
        );
      } else {
        transaction.update(db.leaveRequests.doc(request.id), { ...owner });
      }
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
      }
    }
    if (requests.length + reports.length > 0)
      publishAbsenceChange(context, transaction, owner);
  });
}
