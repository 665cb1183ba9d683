import { isFitNoteDue, type LeaveSummary } from '@shiftlark/domain/leave';
import { countDecidableItems } from '../approvals/decidable-items';
import type { RequestContext } from '../context';
import { countRecords, listRecords } from '../db/read';

export async function getLeaveSummary({
  db,
  user,
  today,
}: RequestContext): Promise<LeaveSummary> {
  const [report] = await listRecords(
    db.sicknessReports
      .where('userId', '==', user.id)
      .where('status', '==', 'open'),
  );
  if (!report) return { openSickness: null };
  const { id: reportId, startDate, expectedReturn } = report;
  return {
    openSickness: {
      reportId,
      startDate,
      expectedReturn,
      isFitNoteDue: isFitNoteDue(report, today),
    },
  };
}

/** Counts the pending requests that the calling manager can decide. */
export async function countLeaveApprovals(
  context: RequestContext,
): Promise<number> {
  const { db, user } = context;
  if (user.siteIds.length === 0) return 0;
  const pendingRequests = db.leaveRequests.where('status', '==', 'pending');
  const [teamCount, ownCount] = await Promise.all([
    countRecords(
      pendingRequests.where('siteIds', 'array-contains-any', user.siteIds),
    ),
    countRecords(pendingRequests.where('userId', '==', user.id)),
  ]);
  return countDecidableItems(context, teamCount, ownCount);
}
